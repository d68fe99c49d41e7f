<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders\Tracking;

use Tillside\Connect\Format\Text;
use WC_Order;

/** Shows an order's tracking to its customer. Themes override the templates that call these hooks, so the arguments are untyped. */
final class TrackingView {

	/**
	 * @param mixed $order
	 * @param mixed $is_sent_to_admin
	 * @param mixed $is_plain_text
	 */
	public static function render_in_email( $order, $is_sent_to_admin = false, $is_plain_text = false ): void {
		$tracking = $order instanceof WC_Order && ! $is_sent_to_admin ? Tracking::find( $order ) : null;
		if ( null === $tracking ) {
			return;
		}

		if ( $is_plain_text ) {
			// phpcs:ignore WordPress.Security.EscapeOutput.OutputNotEscaped -- WC_Email decodes Text::encode()'s entities, but deletes esc_html()'s `&#039;`.
			echo "\n" . Text::encode( $tracking->format_text() ) . "\n\n";
		} else {
			self::render_html( $tracking );
		}
	}

	/** @param mixed $order */
	public static function render_on_order_page( $order ): void {
		$tracking = $order instanceof WC_Order ? Tracking::find( $order ) : null;
		if ( null !== $tracking ) {
			self::render_html( $tracking );
		}
	}

	private static function render_html( Tracking $tracking ): void {
		printf(
			'<div class="tillside-tracking"><h2>%s</h2><p>%s</p></div>',
			esc_html__( 'Tracking', 'tillside-connect' ),
			wp_kses_post( $tracking->format_html() )
		);
	}
}
