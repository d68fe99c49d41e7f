<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Emails;

use Tillside\Connect\Support\Storefront\ThreadLink;
use Tillside\Connect\Support\Ticket;

/** Gives the customer the link to a new ticket. */
final class RequestReceivedEmail extends TicketEmail {

	public function __construct() {
		$this->id             = 'tillside_request_received';
		$this->customer_email = true;
		$this->title          = __( 'Support request received', 'tillside-connect' );
		$this->description    = __( 'Sent to a customer who opens a support request, with the private link to the conversation.', 'tillside-connect' );
		$this->subject        = __( 'We received your request: {ticket_subject}', 'tillside-connect' );
		$this->heading        = __( 'We received your request', 'tillside-connect' );

		parent::__construct();
	}

	protected function get_text_parts( Ticket $ticket ): array {
		return array(
			'introduction' => __( 'Thank you for writing to us. We will email you as soon as we reply.', 'tillside-connect' ),
			'closing'      => __( 'Anyone with this link can read the conversation, so please keep it to yourself.', 'tillside-connect' ),
			'link_url'     => ThreadLink::create_permanent_url( $ticket ),
		);
	}
}
