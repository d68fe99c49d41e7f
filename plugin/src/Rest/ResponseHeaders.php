<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use WP_REST_Request;

final class ResponseHeaders {

	/**
	 * Runs last before the body, because WordPress sends its own Cache-Control after a response's headers.
	 *
	 * @param mixed $is_served Returned unchanged.
	 * @param mixed $response  Unused.
	 * @return mixed
	 */
	public static function send_for_own_route( $is_served, $response, WP_REST_Request $request ) {
		if ( Api::is_own_route( $request->get_route() ) ) {
			header( 'Cache-Control: no-store, private' );
			// Page-cache plugins read this constant instead of the header.
			if ( ! defined( 'DONOTCACHEPAGE' ) ) {
				define( 'DONOTCACHEPAGE', true );
			}
		}

		return $is_served;
	}
}
