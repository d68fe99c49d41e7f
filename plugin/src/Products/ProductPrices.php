<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Format\Time;
use Tillside\Connect\Store\Currency;
use WC_Product;

/** Serializes the price fields that products and variations share. */
final class ProductPrices {

	/** @param mixed $stored_price */
	public static function format( $stored_price ): ?string {
		return is_numeric( $stored_price ) ? PriceRules::format( (string) $stored_price, Currency::get_decimals() ) : null;
	}

	/** @return array<string, string|null> */
	public static function serialize_sale( WC_Product $product ): array {
		return array(
			'salePrice'    => self::format( $product->get_sale_price( 'edit' ) ),
			'saleStartsAt' => Time::format_optional( $product->get_date_on_sale_from( 'edit' ) ),
			'saleEndsAt'   => Time::format_optional( $product->get_date_on_sale_to( 'edit' ) ),
		);
	}
}
