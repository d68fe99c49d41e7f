<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use Tillside\Connect\Format\Text;

/** Adds tickets to WordPress's personal-data export and erasure tools. */
final class TicketPrivacy {

	private const GROUP_ID   = 'tillside-tickets';
	private const BATCH_SIZE = 20;

	public function register_hooks(): void {
		add_filter( 'wp_privacy_personal_data_exporters', array( $this, 'add_exporter' ) );
		add_filter( 'wp_privacy_personal_data_erasers', array( $this, 'add_eraser' ) );
		add_action( 'admin_init', array( $this, 'suggest_policy_text' ) );
	}

	/**
	 * @param array<string, mixed> $exporters Exporters by id.
	 * @return array<string, mixed>
	 */
	public function add_exporter( array $exporters ): array {
		$exporters[ self::GROUP_ID ] = array(
			'exporter_friendly_name' => __( 'Support requests', 'tillside-connect' ),
			'callback'               => array( $this, 'export_tickets' ),
		);

		return $exporters;
	}

	/**
	 * @param array<string, mixed> $erasers Erasers by id.
	 * @return array<string, mixed>
	 */
	public function add_eraser( array $erasers ): array {
		$erasers[ self::GROUP_ID ] = array(
			'eraser_friendly_name' => __( 'Support requests', 'tillside-connect' ),
			'callback'             => array( $this, 'erase_tickets' ),
		);

		return $erasers;
	}

	public function suggest_policy_text(): void {
		wp_add_privacy_policy_content(
			'Tillside Connect',
			esc_html__( 'When you send us a support request, we store your name, your email address, the order it is about and the messages of the conversation on this site, so that we can answer you. You can ask us to export or erase them.', 'tillside-connect' )
		);
	}

	/** @return array{data: list<array<string, mixed>>, done: bool} */
	public function export_tickets( string $email, int $page ): array {
		$repository = new TicketRepository();
		$tickets    = $repository->find_by_email( $email, self::BATCH_SIZE, ( $page - 1 ) * self::BATCH_SIZE );

		return array(
			'data' => array_map( fn( Ticket $ticket ): array => $this->create_export_item( $ticket, $repository->get_messages( $ticket->id ) ), $tickets ),
			'done' => count( $tickets ) < self::BATCH_SIZE,
		);
	}

	/**
	 * Ignores the page number that WordPress passes: each batch is deleted, so the next one starts at offset 0.
	 *
	 * @return array{items_removed: bool, items_retained: bool, messages: list<string>, done: bool}
	 */
	public function erase_tickets( string $email ): array {
		$repository = new TicketRepository();
		$tickets    = $repository->find_by_email( $email, self::BATCH_SIZE );
		foreach ( $tickets as $ticket ) {
			$repository->delete( $ticket->id );
		}

		return array(
			'items_removed'  => array() !== $tickets,
			'items_retained' => false,
			'messages'       => array(),
			'done'           => count( $tickets ) < self::BATCH_SIZE,
		);
	}

	/**
	 * @param list<Message> $messages The ticket's messages.
	 * @return array<string, mixed>
	 */
	private function create_export_item( Ticket $ticket, array $messages ): array {
		$fields = array(
			self::create_export_field( __( 'Subject', 'tillside-connect' ), $ticket->subject ),
			self::create_export_field( __( 'Name', 'tillside-connect' ), $ticket->requester->name ),
			self::create_export_field( __( 'Email', 'tillside-connect' ), $ticket->requester->email ),
			self::create_export_field( __( 'Order number', 'tillside-connect' ), $ticket->requester->find_order_number() ?? '' ),
		);
		foreach ( $messages as $message ) {
			$label = Message::AUTHOR_CUSTOMER === $message->author
				/* translators: %s: date and time */
				? __( 'Your message, %s', 'tillside-connect' )
				/* translators: %s: date and time */
				: __( 'Our reply, %s', 'tillside-connect' );
			$fields[] = self::create_export_field( sprintf( $label, wp_date( 'Y-m-d H:i', $message->created_at ) ), $message->body );
		}

		return array(
			'group_id'    => self::GROUP_ID,
			'group_label' => __( 'Support requests', 'tillside-connect' ),
			'item_id'     => 'tillside-ticket-' . $ticket->id,
			'data'        => $fields,
		);
	}

	/**
	 * The export report renders values as HTML.
	 *
	 * @return array{name: string, value: string}
	 */
	private static function create_export_field( string $name, string $text ): array {
		return array(
			'name'  => $name,
			'value' => Text::encode( $text ),
		);
	}
}
