<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Rest\ApiException;
use WC_Product;

/** Reads the stock of a product or a variation as the API reports it. */
final class StockLevel {

	public const STATUSES = array( 'instock', 'outofstock', 'onbackorder' );

	public static function is_tracking_enabled(): bool {
		return 'yes' === get_option( 'woocommerce_manage_stock' );
	}

	/** @return StockRules::OWN|StockRules::PARENT|StockRules::UNTRACKED */
	public static function get_source( WC_Product $product ): string {
		if ( ! $product->managing_stock() ) {
			return StockRules::UNTRACKED;
		}

		return $product->get_stock_managed_by_id() === $product->get_id() ? StockRules::OWN : StockRules::PARENT;
	}

	/** @return int|float|null */
	public static function get_quantity( WC_Product $product ) {
		$source = self::get_source( $product );
		// Only the `view` context has the parent's quantity.
		$quantity = $product->get_stock_quantity( StockRules::PARENT === $source ? 'view' : 'edit' );

		return StockRules::UNTRACKED === $source || null === $quantity ? null : wc_stock_amount( $quantity );
	}

	/** @return array<string, mixed> */
	public static function serialize( WC_Product $product ): array {
		$status = $product->get_stock_status( 'edit' );

		return array(
			'stockQuantity' => self::get_quantity( $product ),
			// WooCommerce sells a product whose status is an extension's own, such as `preorder`.
			'stockStatus'   => in_array( $status, self::STATUSES, true ) ? $status : 'instock',
		);
	}

	/**
	 * @param array<string, mixed>                       $input
	 * @param callable(WC_Product): array<string, mixed> $serialize Builds the conflict's `currentRecord`.
	 * @throws ApiException When $input sets the quantity and `expectedStockQuantity` is absent or out of date.
	 */
	public static function assert_expected_quantity( WC_Product $product, array $input, callable $serialize ): void {
		if ( ! isset( $input['stockQuantity'] ) ) {
			return;
		}
		if ( ! array_key_exists( 'expectedStockQuantity', $input ) ) {
			throw ApiException::for_invalid_field( 'expectedStockQuantity', __( 'expectedStockQuantity is required with stockQuantity.', 'tillside-connect' ) );
		}

		$quantity = self::get_quantity( $product );
		if ( ( null === $quantity ? null : (float) $quantity ) !== $input['expectedStockQuantity'] ) {
			throw ApiException::for_conflict( __( 'The stock changed while you were editing.', 'tillside-connect' ), $serialize( $product ) );
		}
	}
}
