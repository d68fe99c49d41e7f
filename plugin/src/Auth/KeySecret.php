<?php

declare( strict_types=1 );

namespace Tillside\Connect\Auth;

/** The text that the owner copies into the app. */
final class KeySecret {

	private const PREFIX            = 'tsk_';
	private const RANDOM_BYTE_COUNT = 24;

	public static function generate(): string {
		return self::PREFIX . bin2hex( random_bytes( self::RANDOM_BYTE_COUNT ) );
	}

	/**
	 * 192 random bits cannot be guessed, so a fast unsalted hash is safe and can be indexed.
	 * It does not use the site's salts, whose rotation would disconnect every phone.
	 */
	public static function compute_hash( string $secret ): string {
		return hash( 'sha256', $secret );
	}

	/** The app shows the same characters in Settings. */
	public static function get_suffix( string $secret ): string {
		return substr( $secret, -4 );
	}
}
