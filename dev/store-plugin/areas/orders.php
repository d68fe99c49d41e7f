<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use WP_REST_Request;

// wc/v3 treats an order's creation date as read-only. The body maps order ids to ISO 8601 dates.
add_test_route(
	'POST',
	'/orders/creation-dates',
	static function ( WP_REST_Request $request ): array {
		foreach ( $request->get_json_params() as $order_id => $created_at ) {
			$order = wc_get_order( $order_id );
			$order->set_date_created( strtotime( $created_at ) );
			$order->save();
		}

		return array();
	}
);

// While this option is set, sending mail ends the request, as a fatal error in a mail plugin would.
add_filter(
	'wp_mail',
	static function ( array $mail ): array {
		if ( get_option( 'tillside_test_is_mailer_crashing' ) ) {
			status_header( 500 );
			exit;
		}

		return $mail;
	}
);
