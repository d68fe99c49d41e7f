<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use Tillside\Connect\Auth\KeyRepository;
use WP_REST_Request;

add_test_route(
	'POST',
	'/keys',
	static function ( WP_REST_Request $request ): array {
		$secret = KeyRepository::create_key( (int) ( $request['userId'] ?? get_current_user_id() ), $request['name'] ?? 'Test phone' );

		return array(
			'id'  => KeyRepository::find_by_secret( $secret )->id,
			'key' => $secret,
		);
	}
);

add_test_route(
	'POST',
	'/keys/(?P<id>\d+)/revoke',
	static function ( WP_REST_Request $request ): array {
		KeyRepository::delete_key( (int) $request['id'] );

		return array( 'id' => (int) $request['id'] );
	}
);
