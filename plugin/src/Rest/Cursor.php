<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

/** A keyset cursor: the sort values of the last row of a page, encoded for a URL. */
final class Cursor {

	public const INTEGER  = '/^-?\d{1,18}$/D';
	public const DATETIME = '/^\d{4}-(0\d|1[0-2])-([0-2]\d|3[01]) ([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/D';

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

		if ( count( $sort_values ) !== count( $formats ) || in_array( 0, array_map( 'preg_match', $formats, $sort_values ), true ) ) {
			throw ApiException::for_invalid_field( 'cursor', __( 'cursor is not a nextCursor of this list.', 'tillside-connect' ) );
		}

		return $sort_values;
	}
}
