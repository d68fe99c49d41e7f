<?php
/**
 * The plain-text body of every ticket email. WC_Email strips tags from it and then decodes the entities.
 *
 * @var WC_Email                        $email
 * @var Tillside\Connect\Support\Ticket $ticket
 * @var string|null                     $order_number
 * @var string                          $introduction
 * @var string                          $closing
 * @var string|null                     $link_url
 */

use Tillside\Connect\Format\Text;

defined( 'ABSPATH' ) || exit;

$paragraphs = array(
	$introduction,
	/* translators: 1: the subject of a support request, 2: order number */
	null === $order_number ? $ticket->subject : sprintf( __( '%1$s (order #%2$s)', 'tillside-connect' ), $ticket->subject, $order_number ),
	$ticket->last_message->body,
	null === $link_url ? '' : __( 'View the conversation', 'tillside-connect' ) . "\n" . $link_url,
	$closing,
	wp_strip_all_tags( $email->get_additional_content() ),
);

echo Text::encode( implode( "\n\n", array_filter( $paragraphs, static fn( string $text ): bool => '' !== $text ) ) ); // phpcs:ignore WordPress.Security.EscapeOutput.OutputNotEscaped -- Text::encode() escapes.
