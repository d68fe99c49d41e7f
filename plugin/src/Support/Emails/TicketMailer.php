<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Emails;

use Throwable;
use Tillside\Connect\Support\Message;
use Tillside\Connect\Support\Requester;
use Tillside\Connect\Support\Ticket;
use WC_Email;

/** Registers the ticket emails with WooCommerce and sends them. */
final class TicketMailer {

	public function register_hooks(): void {
		add_filter( 'woocommerce_email_classes', array( $this, 'add_emails' ) );
		add_filter( 'woocommerce_prepare_email_for_preview', array( $this, 'prepare_preview' ) );
	}

	/**
	 * @param array<string, WC_Email> $emails Emails by settings key.
	 * @return array<string, WC_Email>
	 */
	public function add_emails( array $emails ): array {
		foreach ( array( new CustomerMessageEmail(), new RequestReceivedEmail(), new StoreReplyEmail() ) as $email ) {
			$emails[ $email->id ] = $email;
		}

		return $emails;
	}

	/** The preview on WooCommerce's email settings page supplies a sample order but no ticket. */
	public function prepare_preview( WC_Email $email ): WC_Email {
		if ( $email instanceof TicketEmail ) {
			$ticket               = new Ticket();
			$ticket->id           = 0;
			$ticket->access_token = '';
			$ticket->subject      = __( 'Where is my parcel?', 'tillside-connect' );
			$ticket->requester    = new Requester( 'John Doe', 'john@example.com', 0, 0 );
			$ticket->last_message = new Message( 0, Message::AUTHOR_CUSTOMER, __( 'The text of the message appears here.', 'tillside-connect' ), time() );
			$email->set_ticket( $ticket );
		}

		return $email;
	}

	/**
	 * A mail failure is logged and not thrown: the message is already saved, so its request must succeed.
	 *
	 * @param class-string<TicketEmail> $email_class The email to send.
	 */
	public static function send( string $email_class, Ticket $ticket ): void {
		try {
			foreach ( WC()->mailer()->get_emails() as $email ) {
				if ( $email instanceof $email_class ) {
					$email->trigger( $ticket );
				}
			}
		} catch ( Throwable $error ) {
			wc_get_logger()->error( "{$email_class} failed for ticket {$ticket->id}: {$error->getMessage()}", array( 'source' => 'tillside-connect' ) );
		}
	}
}
