<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

use Tillside\Connect\Support\Ticket;
use Tillside\Connect\Support\TicketRepository;

/** The URL that grants access to one ticket. Its parameter is `{ticket id}-{access token}`. */
final class ThreadLink {

	public const QUERY_PARAMETER = 'tillside_ticket';

	public static function create_url( Ticket $ticket, string $page_url ): string {
		return add_query_arg( self::QUERY_PARAMETER, "{$ticket->id}-{$ticket->access_token}", $page_url );
	}

	/** Emails link to the home page, which redirects, so they survive a renamed or replaced support page. */
	public static function create_permanent_url( Ticket $ticket ): string {
		return self::create_url( $ticket, home_url( '/' ) );
	}

	public static function find_ticket( string $parameter_value ): ?Ticket {
		if ( 1 !== preg_match( '/^(\d{1,18})-([0-9a-f]{40})/', $parameter_value, $matches ) ) {
			return null;
		}
		$ticket = ( new TicketRepository() )->find( (int) $matches[1] );

		return null !== $ticket && hash_equals( $ticket->access_token, $matches[2] ) ? $ticket : null;
	}
}
