<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use WP_REST_Request;

/**
 * Adds an administrator-only route under `tillside-test/v1`.
 *
 * @param callable(WP_REST_Request): mixed $handler
 */
function add_test_route( string $method, string $pattern, callable $handler ): void {
	add_action(
		'rest_api_init',
		static function () use ( $method, $pattern, $handler ): void {
			register_rest_route(
				'tillside-test/v1',
				$pattern,
				array(
					'methods'             => $method,
					'callback'            => $handler,
					'permission_callback' => static fn(): bool => current_user_can( 'manage_options' ),
				)
			);
		}
	);
}
