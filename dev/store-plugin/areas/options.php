<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use WP_REST_Request;

// Null deletes an option. The response holds the previous values, so posting it restores them.
add_test_route(
	'POST',
	'/options',
	static function ( WP_REST_Request $request ): array {
		// While a named time zone is set, WordPress reports its offset instead of the stored `gmt_offset`.
		remove_filter( 'pre_option_gmt_offset', 'wp_timezone_override_offset' );

		$previous_values = array();
		foreach ( $request->get_json_params() as $name => $value ) {
			$previous_values[ $name ] = get_option( $name, null );
			if ( null === $value ) {
				delete_option( $name );
			} else {
				update_option( $name, $value );
			}
		}

		return $previous_values;
	}
);
