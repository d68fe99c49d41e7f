<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

/** One row of the tickets table. */
final class Ticket {

	public const STATUS_OPEN   = 'open';
	public const STATUS_CLOSED = 'closed';
	public const STATUSES      = array( self::STATUS_OPEN, self::STATUS_CLOSED );

	public const MAX_SUBJECT_LENGTH = 150;

	public int $id;
	public string $subject;
	public string $status;
	public bool $is_unread;
	public string $access_token;
	public Requester $requester;
	public Message $last_message;

	/** @param array<string, mixed> $row A ticket row joined to its last message's `author`, `body` and `created_at_gmt`. */
	public static function create_from_row( array $row ): self {
		$ticket               = new self();
		$ticket->id           = (int) $row['id'];
		$ticket->subject      = $row['subject'];
		$ticket->status       = $row['status'];
		$ticket->is_unread    = (bool) $row['is_unread'];
		$ticket->access_token = $row['access_token'];
		$ticket->requester    = new Requester( $row['customer_name'], $row['customer_email'], (int) $row['customer_id'], (int) $row['order_id'] );
		$ticket->last_message = Message::create_from_row( array( 'id' => $row['last_message_id'] ) + $row );

		return $ticket;
	}
}
