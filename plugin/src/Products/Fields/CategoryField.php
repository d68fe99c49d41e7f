<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products\Fields;

use WC_Product;
use WP_Term;

/** `categoryIds`. WooCommerce gives a product without categories the store's default one. */
final class CategoryField implements FieldGroup {

	public function get_errors( WC_Product $product, array $input ): array {
		foreach ( $input['categoryIds'] ?? array() as $category_id ) {
			if ( ! get_term( $category_id, 'product_cat' ) instanceof WP_Term ) {
				return array( 'categoryIds' => __( 'One of these categories is no longer in the store. Choose the categories again.', 'tillside-connect' ) );
			}
		}

		return array();
	}

	public function apply_input( WC_Product $product, array $input ): void {
		if ( isset( $input['categoryIds'] ) ) {
			$product->set_category_ids( $input['categoryIds'] );
		}
	}
}
