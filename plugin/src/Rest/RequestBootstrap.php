<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

/** Runs while plugins load, for a request to one of this plugin's routes. */
final class RequestBootstrap {

	public static function start(): void {
		self::discard_foreign_output();

		if ( self::is_read_request() ) {
			// Webhook payloads are built from WooCommerce's REST controllers, so a write keeps them.
			add_filter( 'woocommerce_rest_api_get_rest_namespaces', '__return_empty_array', PHP_INT_MAX );
			add_filter( 'woocommerce_should_register_blocks', '__return_false' );
			add_action( 'rest_api_init', array( self::class, 'skip_unused_routes' ), PHP_INT_MIN );
		}
	}

	/** These two only prepare the `wp/v2` and `wc/v3/settings` routes, at a fifth of an empty request's CPU time. */
	public static function skip_unused_routes(): void {
		remove_action( 'rest_api_init', 'create_initial_rest_routes', 99 );
		if ( Api::is_woocommerce_active() ) {
			remove_action( 'rest_api_init', array( WC(), 'register_wp_admin_settings' ) );
		}
	}

	/** WordPress lets a parameter or a header turn a GET request into a POST. */
	private static function is_read_request(): bool {
		// phpcs:disable WordPress.Security -- The values are only compared.
		return 'GET' === ( $_SERVER['REQUEST_METHOD'] ?? null )
			&& ! isset( $_GET['_method'] )
			&& ! isset( $_SERVER['HTTP_X_HTTP_METHOD_OVERRIDE'] );
		// phpcs:enable
	}

	/** Text that another plugin prints before or after the JSON body would make it unparsable. */
	private static function discard_foreign_output(): void {
		$outer_level = ob_get_level();
		ob_start();

		add_filter(
			'rest_pre_echo_response',
			static function ( $body ) use ( $outer_level ) {
				self::discard_buffers_above( $outer_level );
				self::discard_shutdown_output();

				return $body;
			},
			PHP_INT_MAX
		);
	}

	private static function discard_buffers_above( int $outer_level ): void {
		for ( $level = ob_get_level(); $level > $outer_level; $level-- ) {
			ob_end_clean();
		}

		// With `output_buffering` on, PHP's own buffer holds what plugins printed before this one loaded.
		if ( ob_get_length() > 0 ) {
			ob_clean();
		}
	}

	private static function discard_shutdown_output(): void {
		$start_discarding = static function (): void {
			ob_start( '__return_empty_string' );
		};

		add_action( 'shutdown', $start_discarding, PHP_INT_MIN );
		// WordPress closes every buffer at priority 1.
		add_action( 'shutdown', $start_discarding, 1 );
	}
}
