<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Emails;

use Tillside\Connect\Support\Ticket;

/** Tells the store that a customer wrote. It omits the thread link, which would let its reader write as the customer. */
final class CustomerMessageEmail extends TicketEmail {

	public function __construct() {
		$this->id          = 'tillside_customer_message';
		$this->title       = __( 'New support message', 'tillside-connect' );
		$this->description = __( 'Sent to you when a customer opens or answers a support request.', 'tillside-connect' );
		$this->subject     = __( '[{site_title}] Message from {customer_name}: {ticket_subject}', 'tillside-connect' );
		$this->heading     = __( 'New support message', 'tillside-connect' );

		parent::__construct();

		$this->recipient = $this->get_option( 'recipient', get_option( 'admin_email' ) );
	}

	public function init_form_fields(): void {
		parent::init_form_fields();

		$this->form_fields = array(
			'enabled'   => $this->form_fields['enabled'],
			'recipient' => array(
				'title'       => __( 'Recipient(s)', 'tillside-connect' ),
				'type'        => 'text',
				'description' => __( 'Separate several addresses with commas. The default is the site’s administration address.', 'tillside-connect' ),
				'placeholder' => get_option( 'admin_email' ),
				'default'     => '',
				'desc_tip'    => true,
			),
		) + $this->form_fields;
	}

	protected function get_text_parts( Ticket $ticket ): array {
		return array(
			/* translators: %s: the customer's name or email address */
			'introduction' => sprintf( __( '%s sent you a message.', 'tillside-connect' ), self::get_customer_label( $ticket ) ),
			'closing'      => __( 'To reply, open Support in the Tillside app.', 'tillside-connect' ),
			'link_url'     => null,
		);
	}
}
