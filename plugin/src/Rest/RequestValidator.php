<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use WP_Error;
use WP_REST_Request;

/** The checks that every route shares. They run after authentication and before the handler. */
final class RequestValidator {

	private const MAX_BODY_BYTES = MB_IN_BYTES;

	public static function register_hooks(): void {
		add_filter( 'rest_pre_dispatch', array( self::class, 'validate_request' ), 10, 3 );
		add_filter( 'rest_request_parameter_order', array( self::class, 'prioritize_path_parameters' ), 10, 2 );
		add_filter( 'rest_request_before_callbacks', array( self::class, 'convert_argument_error' ), 10, 3 );
	}

	/**
	 * @param mixed $response Null unless another plugin has answered the request.
	 * @param mixed $server   Unused.
	 * @return mixed
	 */
	public static function validate_request( $response, $server, WP_REST_Request $request ) {
		if ( null !== $response || ! Api::is_own_route( $request->get_route() ) ) {
			return $response;
		}

		try {
			self::assert_woocommerce_active();
			self::assert_size_within_limit( $request );
			self::assert_body_is_object( $request );
			self::assert_query_is_utf8( $request );
		} catch ( ApiException $exception ) {
			return $exception->to_wp_error();
		}

		return null;
	}

	/**
	 * By default an `id` in the query or the body would replace the one in the path.
	 *
	 * @param list<string> $order
	 * @return list<string>
	 */
	public static function prioritize_path_parameters( array $order, WP_REST_Request $request ): array {
		return Api::is_own_route( $request->get_route() )
			? array( 'URL', ...array_values( array_diff( $order, array( 'URL' ) ) ) )
			: $order;
	}

	/**
	 * @param mixed $error   The result of WordPress's argument validation.
	 * @param mixed $handler Unused.
	 * @return mixed
	 */
	public static function convert_argument_error( $error, $handler, WP_REST_Request $request ) {
		if ( ! $error instanceof WP_Error || ! Api::is_own_route( $request->get_route() ) ) {
			return $error;
		}

		switch ( $error->get_error_code() ) {
			case 'rest_invalid_param':
				return self::convert_invalid_arguments( $error->get_error_data() )->to_wp_error();
			case 'rest_missing_callback_param':
				$field_errors = array();
				foreach ( $error->get_error_data()['params'] as $name ) {
					/* translators: %s: a parameter name */
					$field_errors[ (string) $name ] = sprintf( __( '%s is required.', 'tillside-connect' ), $name );
				}
				return ApiException::for_invalid_fields( $field_errors )->to_wp_error();
			default:
				return $error;
		}
	}

	/** @param array{params: array<string, string>, details: array<string, array{code: string}>} $error_data */
	private static function convert_invalid_arguments( array $error_data ): ApiException {
		foreach ( Arguments::MAX_LENGTHS as $name => $max_length ) {
			if ( 'rest_too_long' === ( $error_data['details'][ $name ]['code'] ?? null ) ) {
				return ApiException::for_text_too_long( $max_length );
			}
		}

		return ApiException::for_invalid_fields( $error_data['params'] );
	}

	private static function assert_woocommerce_active(): void {
		if ( ! Api::is_woocommerce_active() ) {
			throw new ApiException(
				503,
				'tillside_woocommerce_inactive',
				__( 'WooCommerce is not active on this site. Activate it under Plugins in WordPress.', 'tillside-connect' )
			);
		}
	}

	private static function assert_size_within_limit( WP_REST_Request $request ): void {
		// PHP drops a body over `post_max_size`, and then only the header has its length.
		$body_bytes = max( (int) $request->get_header( 'Content-Length' ), strlen( (string) $request->get_body() ) );

		if ( 'multipart/form-data' !== ( $request->get_content_type()['value'] ?? null ) ) {
			if ( $body_bytes > self::MAX_BODY_BYTES ) {
				throw ApiException::for_payload_too_large( self::MAX_BODY_BYTES );
			}
			return;
		}

		$post_max_bytes = wp_convert_hr_to_bytes( (string) ini_get( 'post_max_size' ) );
		$upload_errors  = array_column( $request->get_file_params(), 'error' );
		if ( ( $post_max_bytes > 0 && $body_bytes > $post_max_bytes ) || in_array( UPLOAD_ERR_INI_SIZE, $upload_errors, true ) ) {
			throw ApiException::for_payload_too_large( wp_max_upload_size() );
		}
	}

	private static function assert_body_is_object( WP_REST_Request $request ): void {
		$body = (string) $request->get_body();
		if ( '' === $body ) {
			return;
		}

		if ( ! $request->is_json_content_type() || ! is_object( json_decode( $body ) ) ) {
			throw ApiException::for_invalid_field(
				'requestBody',
				__( 'The request body must be a JSON object, sent as application/json.', 'tillside-connect' )
			);
		}
	}

	/** wpdb refuses a statement that holds invalid UTF-8. JSON bodies are valid by definition. */
	private static function assert_query_is_utf8( WP_REST_Request $request ): void {
		foreach ( $request->get_query_params() + $request->get_body_params() as $name => $value ) {
			if ( is_string( $value ) && 1 !== preg_match( '//u', $value ) ) {
				/* translators: %s: a parameter name */
				throw ApiException::for_invalid_field( (string) $name, sprintf( __( '%s is not valid UTF-8.', 'tillside-connect' ), $name ) );
			}
		}
	}
}
