<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products\Fields;

use Tillside\Connect\Products\PriceRules;
use Tillside\Connect\Store\Currency;
use WC_Product;
use WC_Product_Grouped;
use WC_Product_Variable;

/** `regularPrice` and `salePrice`. */
final class PriceFields implements FieldGroup {

	public function get_errors( WC_Product $product, array $input ): array {
		$field_names = array_intersect( array( 'regularPrice', 'salePrice' ), array_keys( $input ) );
		if ( array() === $field_names ) {
			return array();
		}
		if ( $product instanceof WC_Product_Variable || $product instanceof WC_Product_Grouped ) {
			return array( reset( $field_names ) => __( 'This type of product has no price of its own.', 'tillside-connect' ) );
		}

		return PriceRules::get_errors( $input, $product->get_regular_price( 'edit' ), $product->get_sale_price( 'edit' ), Currency::get_decimals() );
	}

	public function apply_input( WC_Product $product, array $input ): void {
		if ( isset( $input['regularPrice'] ) ) {
			$product->set_regular_price( $input['regularPrice'] );
		}
		if ( array_key_exists( 'salePrice', $input ) ) {
			self::apply_sale_price( $product, $input['salePrice'] );
		}
	}

	private static function apply_sale_price( WC_Product $product, ?string $sale_price ): void {
		$product->set_sale_price( $sale_price ?? '' );

		// A past end date would keep the new sale price from applying.
		$ends_at = $product->get_date_on_sale_to( 'edit' );
		if ( null === $sale_price || ( null !== $ends_at && $ends_at->getTimestamp() < time() ) ) {
			$product->set_date_on_sale_from();
			$product->set_date_on_sale_to();
		}
	}
}
