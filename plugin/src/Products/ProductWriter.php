<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Exception;
use RuntimeException;
use Tillside\Connect\Database\Lock;
use Tillside\Connect\Rest\ApiException;
use WC_Post_Data;
use WC_Product;
use WC_Product_Factory;

/** Writes products and variations through WooCommerce's objects. Load and write them inside run_exclusively(). */
final class ProductWriter {

	private const LOCK_TIMEOUT_SECONDS = 10;

	/**
	 * One lock covers the catalog, because a SKU is unique across products and a variation can share its parent's stock.
	 *
	 * @template T
	 * @param callable(): T $callback
	 * @return T
	 */
	public static function run_exclusively( callable $callback ) {
		return Lock::run_exclusively( 'catalog', self::LOCK_TIMEOUT_SECONDS, static fn() => StoredPostText::preserve_during( $callback ) );
	}

	/**
	 * Validates all of $input before it changes anything.
	 *
	 * @param array<string, mixed> $input The fields to change.
	 * @return WC_Product The product as it is now stored.
	 */
	public static function save( WC_Product $product, array $input ): WC_Product {
		self::assert_type_is_available( $product );

		$field_groups = array(
			new Fields\ContentFields(),
			new Fields\CategoryField(),
			new Fields\ImageField(),
			new Fields\PriceFields(),
			new Fields\SkuField(),
			new Fields\StockFields(),
		);

		$errors = array();
		foreach ( $field_groups as $field_group ) {
			$errors += $field_group->get_errors( $product, $input );
		}
		if ( array() !== $errors ) {
			throw ApiException::for_invalid_fields( $errors );
		}

		$quantity_delta = Fields\StockFields::get_quantity_delta( $product, $input );
		foreach ( $field_groups as $field_group ) {
			$field_group->apply_input( $product, $input );
		}

		SubmittedPostText::slash_during( $product, static fn() => self::persist( $product, $quantity_delta ) );

		return self::reload( $product );
	}

	/** @return WC_Product The product or variation as it is now stored. */
	public static function adjust_stock( WC_Product $product, int $quantity_delta ): WC_Product {
		$error = StockRules::get_adjustment_error( StockLevel::get_source( $product ), StockLevel::get_quantity( $product ), $quantity_delta );
		if ( null !== $error ) {
			throw ApiException::for_invalid_field( 'quantityDelta', $error );
		}

		$stock_owner = ProductRepository::get_product_or_variation( $product->get_stock_managed_by_id() );
		self::assert_type_is_available( $stock_owner );
		self::save_with_quantity_delta( $stock_owner, $quantity_delta );

		return self::reload( $product );
	}

	public static function trash( WC_Product $product ): void {
		// Without a trash, wp_trash_post() deletes permanently.
		if ( ! EMPTY_TRASH_DAYS ) {
			throw ApiException::for_invalid_field( 'id', __( 'This site has no trash, so the product could not be restored. Delete it in WordPress instead.', 'tillside-connect' ) );
		}

		$product_id = $product->get_id();
		$product->delete();
		if ( ! ProductRepository::is_trashed( $product_id ) ) {
			throw ApiException::for_invalid_field( 'id', __( 'Another plugin on the store does not allow this product to be deleted.', 'tillside-connect' ) );
		}
	}

	/** WooCommerce loads a product of an unknown type as a simple one, and saving it would make that permanent. */
	private static function assert_type_is_available( WC_Product $product ): void {
		$stored_type = 0 === $product->get_id() ? 'simple' : WC_Product_Factory::get_product_type( $product->get_id() );
		if ( 'simple' === $product->get_type() && 'simple' !== $stored_type ) {
			throw ApiException::for_invalid_field(
				'type',
				/* translators: %s: a product type such as "bundle" */
				sprintf( __( 'This is a “%s” product, and the plugin for that type is not active. Activate it in WordPress to edit the product.', 'tillside-connect' ), $stored_type )
			);
		}
	}

	/** @param int|float|null $quantity_delta */
	private static function persist( WC_Product $product, $quantity_delta ): void {
		if ( 0 === $product->get_id() ) {
			self::insert( $product );
		} elseif ( null === $quantity_delta ) {
			$product->save();
		} else {
			self::save_with_quantity_delta( $product, $quantity_delta );
		}
	}

	private static function insert( WC_Product $product ): void {
		// WooCommerce's guard against concurrent inserts also counts the SKUs of trashed products, which wp-admin lets an owner reuse.
		$skip_guard = static fn( $is_locked ) => Fields\SkuField::is_in_trash( $product->get_sku( 'edit' ) ) ? true : $is_locked;
		add_filter( 'wc_product_pre_lock_on_sku', $skip_guard );

		try {
			$product->save();
		} catch ( Exception $exception ) {
			// The guard deletes the new post and throws a plain Exception.
			$lost_sku_race = 0 === $product->get_id() && '' !== $product->get_sku( 'edit' );
			throw $lost_sku_race ? ApiException::for_invalid_field( 'sku', Fields\SkuField::get_duplicate_message() ) : $exception;
		} finally {
			remove_filter( 'wc_product_pre_lock_on_sku', $skip_guard );
		}

		if ( 0 === $product->get_id() ) {
			throw new RuntimeException( 'WC_Product::save() did not insert the product.' );
		}
	}

	/**
	 * Checkout does not take the catalog lock. A relative SQL update keeps a sale that lands after the quantity was read.
	 *
	 * @param int|float $quantity_delta
	 */
	private static function save_with_quantity_delta( WC_Product $product, $quantity_delta ): void {
		$operation = $quantity_delta < 0 ? 'decrease' : 'increase';
		// SQL arithmetic leaves a NULL quantity NULL. The rules allow no removal from one.
		if ( null === $product->get_stock_quantity( 'edit' ) ) {
			$operation = 'set';
		}

		// @phpstan-ignore argument.type (WooCommerce documents an integer and supports fractional stock.)
		wc_update_product_stock( $product, abs( $quantity_delta ), $operation );
	}

	private static function reload( WC_Product $product ): WC_Product {
		// WooCommerce defers a parent's price and stock status to shutdown, which is outside the lock and after the response.
		WC_Post_Data::do_deferred_product_sync();

		return ProductRepository::get_product_or_variation( $product->get_id() );
	}
}
