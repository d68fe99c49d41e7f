<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Format\Text;
use Tillside\Connect\Format\Thumbnails;
use WC_Product;
use WC_Product_Attribute;
use WP_Term;

final class VariationSerializer {

	/**
	 * @param list<WC_Product> $variations
	 * @param WC_Product       $product    Their parent.
	 * @return list<array<string, mixed>>
	 */
	public static function serialize_all( array $variations, WC_Product $product ): array {
		// In the `view` context a variation without an image has its parent's.
		$thumbnail_urls = Thumbnails::get_urls( array_map( static fn( WC_Product $variation ) => $variation->get_image_id(), $variations ) );

		return array_map(
			static fn( WC_Product $variation ): array => array(
				'id'           => $variation->get_id(),
				'attributes'   => self::serialize_attributes( $variation, $product ),
				'isEnabled'    => VariationQuery::ENABLED_STATUS === $variation->get_status( 'edit' ),
				'sku'          => Text::decode_optional( $variation->get_sku( 'edit' ) ),
				'regularPrice' => ProductPrices::format( $variation->get_regular_price( 'edit' ) ),
				'isOnSale'     => $variation->is_on_sale( 'edit' ),
				'stockSource'  => StockLevel::get_source( $variation ),
				'thumbnailUrl' => $thumbnail_urls[ (int) $variation->get_image_id() ] ?? null,
			) + ProductPrices::serialize_sale( $variation ) + StockLevel::serialize( $variation ),
			$variations
		);
	}

	/** @return list<array{label: string, value: string}> In the parent's order. */
	private static function serialize_attributes( WC_Product $variation, WC_Product $product ): array {
		$attributes = array();
		foreach ( $product->get_attributes( 'edit' ) as $attribute ) {
			if ( ! $attribute->get_variation() ) {
				continue;
			}

			$value        = self::get_option_name( $variation, $attribute );
			$attributes[] = array(
				'label' => Text::decode( wc_attribute_label( $attribute->get_name(), $product ) ),
				'value' => '' === $value ? __( 'Any', 'tillside-connect' ) : Text::decode( $value ),
			);
		}

		return $attributes;
	}

	/** WC_Product_Variation::get_attribute() returns the term's percent-encoded slug when the attribute's own slug is not Latin. */
	private static function get_option_name( WC_Product $variation, WC_Product_Attribute $attribute ): string {
		$stored_value = (string) ( $variation->get_attributes()[ sanitize_title( $attribute->get_name() ) ] ?? '' );
		$term         = $attribute->is_taxonomy() ? get_term_by( 'slug', $stored_value, $attribute->get_taxonomy() ) : false;

		return $term instanceof WP_Term ? $term->name : $stored_value;
	}
}
