<?php

declare( strict_types=1 );

namespace Tillside\Connect\Format;

use Tillside\Connect\Store\Currency;

final class Money {

	/**
	 * Returns a decimal string with a dot, rounded to the store's decimals.
	 *
	 * @param float|int|string|null $amount Null and an empty string are zero.
	 */
	public static function format( $amount ): string {
		return number_format( (float) $amount, Currency::get_decimals(), '.', '' );
	}
}
