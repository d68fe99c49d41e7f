<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use Closure;
use WP_REST_Request;

/**
 * A handler returns the response body or throws ApiException. Arguments use the schema of
 * register_rest_route(), and WordPress validates and casts them before the handler runs.
 *
 * @phpstan-type ArgumentSchemas array<string, array<string, mixed>>
 */
final class Route {

	public string $method;

	/** @var non-falsy-string The path as a regular expression. */
	public string $pattern;

	public Closure $handler;

	/** @var ArgumentSchemas */
	public array $arguments;

	/**
	 * @param string          $path      A `{name}` segment declares an integer argument.
	 * @param ArgumentSchemas $arguments
	 */
	private function __construct( string $method, string $path, callable $handler, array $arguments ) {
		preg_match_all( '/\{(\w+)\}/', $path, $matches );

		$this->method    = $method;
		$this->pattern   = '/' . preg_replace( '/\{(\w+)\}/', '(?P<$1>\d+)', ltrim( $path, '/' ) );
		$this->handler   = Closure::fromCallable( $handler );
		$this->arguments = $arguments + array_fill_keys( $matches[1], array( 'type' => 'integer' ) );
	}

	/**
	 * @param callable(WP_REST_Request): array<mixed> $handler
	 * @param ArgumentSchemas                         $arguments
	 */
	public static function create_get( string $path, callable $handler, array $arguments = array() ): self {
		return new self( 'GET', $path, $handler, $arguments );
	}

	/**
	 * @param callable(WP_REST_Request): array<mixed> $handler
	 * @param ArgumentSchemas                         $arguments
	 */
	public static function create_post( string $path, callable $handler, array $arguments = array() ): self {
		return new self( 'POST', $path, $handler, $arguments );
	}

	/**
	 * A POST route that requires an `Idempotency-Key` header and runs its handler once a key.
	 *
	 * @param callable(WP_REST_Request, Idempotency): array<mixed> $handler
	 * @param ArgumentSchemas                                      $arguments
	 */
	public static function create_idempotent_post( string $path, callable $handler, array $arguments = array() ): self {
		return self::create_post(
			$path,
			static fn( WP_REST_Request $request ): array => ( new Idempotency( $request ) )->run_once( $handler ),
			$arguments
		);
	}
}
