<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use Tillside\Connect\Support\Requester;
use Tillside\Connect\Support\Storefront\SupportPage;
use Tillside\Connect\Support\Storefront\ThreadLink;
use Tillside\Connect\Support\SupportAdmin;
use Tillside\Connect\Support\TicketRepository;
use WP_REST_Request;

// All tests connect from one address. This header gives each its own rate limit, as a reverse proxy would.
if ( isset( $_SERVER['HTTP_X_TEST_CLIENT_ADDRESS'] ) ) {
	$_SERVER['REMOTE_ADDR'] = sanitize_text_field( wp_unslash( $_SERVER['HTTP_X_TEST_CLIENT_ADDRESS'] ) );
}

add_test_route(
	'POST',
	'/support-page',
	static function (): array {
		SupportAdmin::create_support_page();

		return array( 'url' => SupportPage::find_url() );
	}
);

add_test_route(
	'POST',
	'/tickets',
	static function ( WP_REST_Request $request ): array {
		$requester = new Requester( $request['customerName'], $request['customerEmail'], 0, $request['orderId'] ?? 0 );
		$ticket    = ( new TicketRepository() )->create( $requester, $request['subject'], $request['body'] );

		return array(
			'id'        => $ticket->id,
			'threadUrl' => ThreadLink::create_permanent_url( $ticket ),
		);
	}
);

add_test_route(
	'POST',
	'/tickets/(?P<id>\d+)/customer-messages',
	static function ( WP_REST_Request $request ): array {
		$ticket = ( new TicketRepository() )->add_message( (int) $request['id'], 'customer', $request['body'] );

		return array( 'id' => $ticket->last_message->id );
	}
);

// Runs every registered exporter or eraser, page by page, as WordPress's privacy tools do.
add_test_route(
	'POST',
	'/privacy/(?P<tool>exporters|erasers)',
	static function ( WP_REST_Request $request ): array {
		$items = array();
		foreach ( apply_filters( "wp_privacy_personal_data_{$request['tool']}", array() ) as $tool ) {
			$page = 1;
			do {
				$result = $tool['callback']( $request['email'], $page++ );
				$items  = array_merge( $items, $result['data'] ?? array() );
			} while ( ! $result['done'] );
		}

		return array( 'items' => $items );
	}
);
