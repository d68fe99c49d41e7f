<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products\Fields;

use Tillside\Connect\Products\ProductRepository;
use Tillside\Connect\Products\StockLevel;
use Tillside\Connect\Products\StockRules;
use WC_Product;
use WC_Product_External;
use WC_Product_Grouped;
use WC_Product_Variable;
use WC_Product_Variation;

/** `manageStock`, `stockQuantity` and `stockStatus`. */
final class StockFields implements FieldGroup {

	/**
	 * Returns the change to a quantity that was already tracked. apply_input() leaves it to the caller, which applies it atomically.
	 *
	 * @param array<string, mixed> $input
	 * @return int|float|null Null when there is no such change.
	 */
	public static function get_quantity_delta( WC_Product $product, array $input ) {
		if ( ! isset( $input['stockQuantity'] ) || StockRules::OWN !== StockLevel::get_source( $product ) ) {
			return null;
		}

		$quantity = StockLevel::get_quantity( $product );

		return $quantity === $input['stockQuantity'] ? null : $input['stockQuantity'] - $quantity;
	}

	public function get_errors( WC_Product $product, array $input ): array {
		$field_names = array_intersect( array( 'manageStock', 'stockQuantity', 'stockStatus' ), array_keys( $input ) );
		if ( array() === $field_names ) {
			return array();
		}
		if ( $product instanceof WC_Product_External || $product instanceof WC_Product_Grouped ) {
			return array( reset( $field_names ) => __( 'This type of product has no stock of its own.', 'tillside-connect' ) );
		}
		if ( ! empty( $input['manageStock'] ) && ! StockLevel::is_tracking_enabled() ) {
			return array( 'manageStock' => __( 'Stock management is off for this store. Turn it on in WooCommerce → Settings → Products → Inventory.', 'tillside-connect' ) );
		}
		if ( isset( $input['stockStatus'] ) && $product instanceof WC_Product_Variable ) {
			return array( 'stockStatus' => __( 'The variations decide whether this product is in stock.', 'tillside-connect' ) );
		}

		return StockRules::get_update_errors( $input, StockLevel::get_source( $product ), self::get_resulting_source( $product, $input ) );
	}

	public function apply_input( WC_Product $product, array $input ): void {
		if ( isset( $input['stockQuantity'] ) && StockRules::OWN !== StockLevel::get_source( $product ) ) {
			$product->set_stock_quantity( $input['stockQuantity'] );
		}
		if ( isset( $input['manageStock'] ) ) {
			$product->set_manage_stock( $input['manageStock'] );
		}
		if ( isset( $input['stockStatus'] ) ) {
			// The flag survives turning off stock management for the store, and WooCommerce would then derive the status from the old quantity.
			$product->set_manage_stock( false );
			$product->set_stock_status( $input['stockStatus'] );
		}
	}

	/** @param array<string, mixed> $input */
	private static function get_resulting_source( WC_Product $product, array $input ): string {
		if ( ! isset( $input['manageStock'] ) ) {
			return StockLevel::get_source( $product );
		}
		if ( $input['manageStock'] ) {
			return StockRules::OWN;
		}

		$has_tracked_parent = $product instanceof WC_Product_Variation && ProductRepository::get_product( $product->get_parent_id() )->managing_stock();

		return $has_tracked_parent ? StockRules::PARENT : StockRules::UNTRACKED;
	}
}
