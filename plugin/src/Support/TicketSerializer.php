<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use DateTimeImmutable;
use Tillside\Connect\Format\Time;

final class TicketSerializer {

	/** @return array<string, mixed> */
	public static function serialize_summary( Ticket $ticket ): array {
		return array(
			'id'                 => $ticket->id,
			'subject'            => $ticket->subject,
			'customerName'       => $ticket->requester->name,
			'customerEmail'      => $ticket->requester->email,
			'status'             => $ticket->status,
			'updatedAt'          => self::format_time( $ticket->last_message ),
			'unread'             => $ticket->is_unread,
			'lastMessagePreview' => TicketText::create_preview( $ticket->last_message->body ),
			'lastMessageAuthor'  => $ticket->last_message->author,
		);
	}

	/** @return array<string, mixed> */
	public static function serialize_message( Message $message ): array {
		return array(
			'id'        => $message->id,
			'author'    => $message->author,
			'body'      => $message->body,
			'createdAt' => self::format_time( $message ),
		);
	}

	private static function format_time( Message $message ): string {
		return Time::format( new DateTimeImmutable( "@{$message->created_at}" ) );
	}
}
