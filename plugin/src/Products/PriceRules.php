<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

final class PriceRules {

	private const MIN_ACCEPTED_DECIMALS = 2;

	/** With its decimals, a price of this length is still exact as a float, which is how WooCommerce compares prices. */
	private const MAX_INTEGER_DIGITS = 11;

	/** Pads to the store's decimals and never rounds: a price entered without tax can be 8.3333. */
	public static function format( string $price, int $store_decimals ): string {
		return number_format( (float) $price, max( $store_decimals, self::count_decimals( $price ) ), '.', '' );
	}

	/**
	 * @param array<string, mixed> $input                Carries `regularPrice`, `salePrice` or both.
	 * @param string               $stored_regular_price Empty when the product has none.
	 * @param string               $stored_sale_price    Empty when the product has none.
	 * @return array<string, string> Messages by field name.
	 */
	public static function get_errors( array $input, string $stored_regular_price, string $stored_sale_price, int $store_decimals ): array {
		$errors = array();
		foreach ( array( 'regularPrice', 'salePrice' ) as $field_name ) {
			if ( isset( $input[ $field_name ] ) ) {
				$errors[ $field_name ] = self::get_format_error( $input[ $field_name ], max( $store_decimals, self::MIN_ACCEPTED_DECIMALS ) );
			}
		}

		if ( array() === array_filter( $errors ) ) {
			$errors['salePrice'] = self::get_pair_error(
				$input['regularPrice'] ?? $stored_regular_price,
				array_key_exists( 'salePrice', $input ) ? (string) $input['salePrice'] : $stored_sale_price
			);
		}

		return array_filter( $errors );
	}

	private static function get_format_error( string $price, int $max_decimals ): ?string {
		if ( 1 !== preg_match( '/^(\d+)(\.\d+)?$/D', $price, $matches ) ) {
			return __( 'Enter a price of 0 or more, such as 24.00.', 'tillside-connect' );
		}
		if ( strlen( $matches[1] ) > self::MAX_INTEGER_DIGITS ) {
			/* translators: %d: a number of digits */
			return sprintf( __( 'A price can have up to %d digits before the decimals.', 'tillside-connect' ), self::MAX_INTEGER_DIGITS );
		}
		if ( self::count_decimals( $price ) > $max_decimals ) {
			/* translators: %d: a number of decimals */
			return sprintf( __( 'A price can have up to %d decimals.', 'tillside-connect' ), $max_decimals );
		}

		return null;
	}

	/** WooCommerce would save an invalid pair by silently clearing the sale price. */
	private static function get_pair_error( string $regular_price, string $sale_price ): ?string {
		if ( '' === $sale_price ) {
			return null;
		}
		if ( '' === $regular_price ) {
			return __( 'Enter a regular price before a sale price.', 'tillside-connect' );
		}

		return (float) $sale_price < (float) $regular_price ? null : __( 'The sale price must be less than the regular price.', 'tillside-connect' );
	}

	/** Trailing zeros do not count. */
	private static function count_decimals( string $price ): int {
		return strlen( rtrim( explode( '.', $price )[1] ?? '', '0' ) );
	}
}
