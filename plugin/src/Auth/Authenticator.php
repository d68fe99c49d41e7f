<?php

declare( strict_types=1 );

namespace Tillside\Connect\Auth;

use LogicException;
use Tillside\Connect\Rest\Api;
use WP_Error;

final class Authenticator {

	private static ?ConnectionKey $current_key = null;

	/**
	 * Runs first in `rest_authentication_errors`, so a security plugin that refuses anonymous
	 * requests sees the key's user. Returning true would override that plugin's other checks.
	 *
	 * @param mixed $result The result of earlier authentication filters.
	 * @return mixed
	 */
	public static function authenticate_request( $result ) {
		global $wp;

		// WordPress dispatches this variable. The request URI can name one route while another is served.
		if ( ! Api::is_own_route( $wp->query_vars['rest_route'] ?? null ) ) {
			return $result;
		}

		// phpcs:ignore WordPress.Security.ValidatedSanitizedInput -- The value is only hashed.
		$secret = trim( (string) ( $_SERVER['HTTP_X_TILLSIDE_KEY'] ?? '' ) );
		if ( '' === $secret ) {
			return self::create_missing_key_error();
		}

		$key = KeyRepository::find_by_secret( $secret );
		if ( null === $key || ! $key->is_usable() ) {
			return new WP_Error(
				'tillside_key_invalid',
				__( 'This connection key is not valid. Create a new one under WooCommerce → Tillside.', 'tillside-connect' ),
				array( 'status' => 401 )
			);
		}

		self::$current_key = $key;
		wp_set_current_user( $key->user_id );
		KeyRepository::record_use( $key );

		return $result;
	}

	/**
	 * The permission callback of every route. A cookie or an application password is not enough.
	 *
	 * @return true|WP_Error
	 */
	public static function authorize_request() {
		if ( null === self::$current_key ) {
			return self::create_missing_key_error();
		}

		// WordPress resets the user to 0 when a request has a login cookie but no nonce.
		wp_set_current_user( self::$current_key->user_id );

		return true;
	}

	/** @throws LogicException Outside a route handler. */
	public static function get_current_key(): ConnectionKey {
		if ( null === self::$current_key ) {
			throw new LogicException( 'get_current_key() was called in a request without an authenticated key.' );
		}

		return self::$current_key;
	}

	private static function create_missing_key_error(): WP_Error {
		return new WP_Error(
			'tillside_key_missing',
			__( 'The request has no X-Tillside-Key header.', 'tillside-connect' ),
			array( 'status' => 401 )
		);
	}
}
