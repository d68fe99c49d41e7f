<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use Throwable;
use Tillside\Connect\Auth\Authenticator;
use Tillside\Connect\Module;
use WP_Error;
use WP_REST_Request;

/** Registers the modules' routes with WordPress. */
final class Api {

	public const VERSION   = 1;
	public const NAMESPACE = 'tillside/v1';

	/** @var list<Module> */
	private array $modules;

	/** @param list<Module> $modules */
	public function __construct( array $modules ) {
		$this->modules = $modules;
	}

	/** @param mixed $route A REST route such as `/tillside/v1/status`, from an untrusted source. */
	public static function is_own_route( $route ): bool {
		return is_string( $route ) && 0 === strpos( $route, '/' . self::NAMESPACE . '/' );
	}

	public static function is_woocommerce_active(): bool {
		return did_action( 'woocommerce_loaded' ) > 0;
	}

	public function register_hooks(): void {
		// WordPress parses the request after `init`, too late to buffer output or skip start-up work.
		// phpcs:ignore WordPress.Security -- Only compared with the namespace.
		if ( self::is_own_route( $_GET['rest_route'] ?? null ) ) {
			RequestBootstrap::start();
		}
		add_action( 'rest_api_init', array( $this, 'register_routes' ) );
	}

	public function register_routes(): void {
		add_filter( 'rest_authentication_errors', array( Authenticator::class, 'authenticate_request' ), PHP_INT_MIN );
		RequestValidator::register_hooks();
		add_filter( 'rest_pre_serve_request', array( ResponseHeaders::class, 'send_for_own_route' ), PHP_INT_MAX, 3 );

		if ( ! self::is_woocommerce_active() ) {
			return;
		}

		foreach ( $this->modules as $module ) {
			foreach ( $module->create_routes() as $route ) {
				register_rest_route(
					self::NAMESPACE,
					$route->pattern,
					array(
						'methods'             => $route->method,
						'args'                => $route->arguments,
						'permission_callback' => array( Authenticator::class, 'authorize_request' ),
						'callback'            => static fn( WP_REST_Request $request ) => self::run_handler( $route, $request ),
					)
				);
			}
		}
	}

	/** @return array<mixed>|WP_Error */
	private static function run_handler( Route $route, WP_REST_Request $request ) {
		try {
			return ( $route->handler )( $request );
		} catch ( ApiException $exception ) {
			return $exception->to_wp_error();
		} catch ( Throwable $exception ) {
			wc_get_logger()->error( "{$route->method} {$request->get_route()} failed: {$exception}", array( 'source' => 'tillside-connect' ) );

			return new WP_Error(
				'tillside_internal_error',
				__( 'The store could not finish this request. The cause is in WooCommerce → Status → Logs.', 'tillside-connect' ),
				array( 'status' => 500 )
			);
		}
	}
}
