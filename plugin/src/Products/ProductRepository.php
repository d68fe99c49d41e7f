<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Rest\ApiException;
use WC_Product;

/** Loads WooCommerce's product objects. wc_get_product() alone also returns trash and placeholders. */
final class ProductRepository {

	/** Every other status is listed, a store's own included. */
	public const HIDDEN_STATUSES = array( 'trash', 'auto-draft', 'importing' );

	/** @throws ApiException When $product_id is not a listed product. */
	public static function get_product( int $product_id ): WC_Product {
		$product = self::find_listed( $product_id, 'product' );
		if ( null === $product ) {
			throw ApiException::for_not_found( __( 'This product is no longer in the store.', 'tillside-connect' ) );
		}

		return $product;
	}

	/** @throws ApiException When $variation_id is not a variation of $product_id. */
	public static function get_variation( int $product_id, int $variation_id ): WC_Product {
		$variation = self::find_listed( $variation_id, 'product_variation' );
		if ( null === $variation || $variation->get_parent_id() !== $product_id ) {
			throw ApiException::for_not_found( __( 'This variation is no longer in the store.', 'tillside-connect' ) );
		}

		return $variation;
	}

	public static function get_product_or_variation( int $id ): WC_Product {
		return self::find_listed( $id, 'product_variation' ) ?? self::get_product( $id );
	}

	public static function is_trashed( int $product_id ): bool {
		return 'product' === get_post_type( $product_id ) && 'trash' === get_post_status( $product_id );
	}

	/**
	 * Loads the posts, meta and terms of all the ids with three queries.
	 *
	 * @param array<int> $ids Products or variations.
	 * @return list<WC_Product>
	 */
	public static function load_products( array $ids ): array {
		_prime_post_caches( $ids );

		return array_values( array_filter( array_map( 'wc_get_product', $ids ) ) );
	}

	private static function find_listed( int $id, string $post_type ): ?WC_Product {
		if ( get_post_type( $id ) !== $post_type || in_array( get_post_status( $id ), self::HIDDEN_STATUSES, true ) ) {
			return null;
		}

		$product = wc_get_product( $id );

		return $product instanceof WC_Product ? $product : null;
	}
}
