<?php

declare( strict_types=1 );

namespace Tillside\Connect\Store;

use Tillside\Connect\Format\Text;

/**
 * The currency in WooCommerce's settings. Multi-currency plugins filter get_woocommerce_currency() and
 * wc_get_price_decimals() to a shopper's choice, in REST requests too, so the options are read instead.
 */
final class Currency {

	public static function get_code(): string {
		return (string) get_option( 'woocommerce_currency' );
	}

	public static function get_decimals(): int {
		return absint( get_option( 'woocommerce_price_num_decimals', 2 ) );
	}

	/** @return array<string, int|string> */
	public static function serialize(): array {
		$position = get_option( 'woocommerce_currency_pos' );

		return array(
			'code'              => self::get_code(),
			'symbol'            => Text::decode( get_woocommerce_currency_symbol( self::get_code() ) ),
			'position'          => in_array( $position, array( 'right', 'left_space', 'right_space' ), true ) ? $position : 'left',
			'decimals'          => self::get_decimals(),
			'decimalSeparator'  => self::find_separator( 'woocommerce_price_decimal_sep' ) ?? '.',
			'thousandSeparator' => self::find_separator( 'woocommerce_price_thousand_sep' ) ?? '',
		);
	}

	/** WooCommerce stores the apostrophe of 1'000 with a backslash. */
	private static function find_separator( string $option_name ): ?string {
		return Text::decode_optional( stripslashes( (string) get_option( $option_name ) ) );
	}
}
