<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Emails;

use Tillside\Connect\Format\Text;
use Tillside\Connect\Support\Templates;
use Tillside\Connect\Support\Ticket;
use WC_Email;

/** An email about a ticket's last message. Each subclass has its own page in WooCommerce's email settings. */
abstract class TicketEmail extends WC_Email {

	private Ticket $ticket;

	public function __construct() {
		$this->placeholders = array(
			'{customer_name}'  => '',
			'{ticket_subject}' => '',
		);

		// WooCommerce's defaults delete any text that resembles an entity. These only reverse Text::encode().
		$this->plain_search  = array( '/&lt;/', '/&gt;/', '/&amp;/' );
		$this->plain_replace = array( '<', '>', '&' );

		parent::__construct();
	}

	/**
	 * Returns the plain text around the quoted message. `link_url` is null for an email without a link.
	 *
	 * @return array{introduction: string, closing: string, link_url: ?string}
	 */
	abstract protected function get_text_parts( Ticket $ticket ): array;

	public function set_ticket( Ticket $ticket ): void {
		$this->ticket = $ticket;
		if ( $this->is_customer_email() ) {
			$this->recipient = $ticket->requester->email;
		}

		// WC_Email::send() decodes entities in the subject.
		$this->placeholders['{customer_name}']  = Text::encode( self::get_customer_label( $ticket ) );
		$this->placeholders['{ticket_subject}'] = Text::encode( $ticket->subject );
	}

	public function trigger( Ticket $ticket ): void {
		$this->setup_locale();
		$this->set_ticket( $ticket );
		if ( $this->is_enabled() && '' !== $this->get_recipient() ) {
			$this->send( $this->get_recipient(), $this->get_subject(), $this->get_content(), $this->get_headers(), $this->get_attachments() );
		}
		$this->restore_locale();
	}

	public function get_content_html(): string {
		return Templates::render( 'emails/message.php', $this->get_template_variables() );
	}

	public function get_content_plain(): string {
		return Templates::render( 'emails/message-plain.php', $this->get_template_variables() );
	}

	protected static function get_customer_label( Ticket $ticket ): string {
		return '' !== $ticket->requester->name ? $ticket->requester->name : $ticket->requester->email;
	}

	/** @return array<string, mixed> */
	private function get_template_variables(): array {
		return $this->get_text_parts( $this->ticket ) + array(
			'email'        => $this,
			'ticket'       => $this->ticket,
			'order_number' => $this->ticket->requester->find_order_number(),
		);
	}
}
