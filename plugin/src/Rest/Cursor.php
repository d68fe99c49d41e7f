<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

/** A keyset cursor: the sort values of the last row of a page, encoded for a URL. */
final class Cursor {

	public const INTEGER  = '/^-?\d{1,18}$/D';
	public const DATETIME = '/^[12]\d{3}-\d\d-\d\d \d\d:\d\d:\d\d$/D';

	private const SEPARATOR = '|';

	/** @param list<int|string|null> $sort_values */
	public static function encode( array $sort_values ): string {
		return bin2hex( implode( self::SEPARATOR, $sort_values ) );
	}

	/**
	 * @param list<self::INTEGER|self::DATETIME> $formats One for each sort value.
	 * @return list<string>|null Null for the first page.
	 * @throws ApiException When $cursor does not hold values in those formats.
	 */
	public static function decode( ?string $cursor, array $formats ): ?array {
		if ( null === $cursor || '' === $cursor ) {
			return null;
		}

		$is_hexadecimal = 1 === preg_match( '/^(?:[0-9a-f]{2})+$/D', $cursor );
		$sort_values    = $is_hexadecimal ? explode( self::SEPARATOR, (string) hex2bin( $cursor ) ) : array();

		if ( count( $sort_values ) !== count( $formats ) || in_array( false, array_map( array( self::class, 'has_format' ), $sort_values, $formats ), true ) ) {
			throw ApiException::for_invalid_field( 'cursor', __( 'cursor is not a nextCursor of this list.', 'tillside-connect' ) );
		}

		return $sort_values;
	}

	private static function has_format( string $value, string $format ): bool {
		// MySQL 8 fails a query that compares with a date such as 31 February, which does not survive this round trip.
		if ( self::DATETIME === $format && gmdate( 'Y-m-d H:i:s', (int) strtotime( "{$value} UTC" ) ) !== $value ) {
			return false;
		}

		return 1 === preg_match( $format, $value );
	}
}
