<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Emails;

use Tillside\Connect\Support\Storefront\ThreadLink;
use Tillside\Connect\Support\Ticket;

/** Gives the customer the store's reply. */
final class StoreReplyEmail extends TicketEmail {

	public function __construct() {
		$this->id             = 'tillside_store_reply';
		$this->customer_email = true;
		$this->title          = __( 'Support reply', 'tillside-connect' );
		$this->description    = __( 'Sent to a customer when you reply to their support request in the Tillside app.', 'tillside-connect' );
		$this->subject        = __( '{site_title} replied: {ticket_subject}', 'tillside-connect' );
		$this->heading        = __( 'You have a reply', 'tillside-connect' );

		parent::__construct();
	}

	protected function get_text_parts( Ticket $ticket ): array {
		return array(
			'introduction' => __( 'We have replied to your support request.', 'tillside-connect' ),
			'closing'      => __( 'To answer, use the link above: a reply to this email is not added to the conversation. Anyone with the link can read the conversation, so please keep it to yourself.', 'tillside-connect' ),
			'link_url'     => ThreadLink::create_permanent_url( $ticket ),
		);
	}
}
