<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

use Tillside\Connect\Format\Money;
use Tillside\Connect\Format\Text;
use Tillside\Connect\Format\Thumbnails;
use WC_Order_Factory;
use WP_Post;

/** @phpstan-import-type TopProduct from ProductSales */
final class TopProductSerializer {

	/**
	 * A trashed or deleted product cannot be opened, so it has the id 0 and the name on its latest order.
	 *
	 * @param list<TopProduct> $products
	 * @return list<array<string, mixed>>
	 */
	public static function serialize( array $products ): array {
		$posts          = self::get_product_posts( array_column( $products, 'product_id' ) );
		$image_ids      = array_map( static fn( WP_Post $post ): int => (int) get_post_meta( $post->ID, '_thumbnail_id', true ), $posts );
		$thumbnail_urls = Thumbnails::get_urls( $image_ids );

		return array_map(
			static function ( array $product ) use ( $posts, $image_ids, $thumbnail_urls ): array {
				$post = $posts[ $product['product_id'] ] ?? null;

				return array(
					'productId'    => $post->ID ?? 0,
					'name'         => Text::decode( $post->post_title ?? self::get_item_name( $product['item_id'] ) ),
					'thumbnailUrl' => null === $post ? null : $thumbnail_urls[ $image_ids[ $post->ID ] ] ?? null,
					'quantity'     => $product['quantity'],
					'revenue'      => Money::format( $product['revenue'] ),
				);
			},
			$products
		);
	}

	/**
	 * @param list<int> $product_ids
	 * @return array<int, WP_Post> The existing products, by id.
	 */
	private static function get_product_posts( array $product_ids ): array {
		$product_ids = array_filter( $product_ids );
		_prime_post_caches( $product_ids, false, true );

		$posts = array();
		foreach ( $product_ids as $product_id ) {
			$post = get_post( $product_id );
			if ( null !== $post && 'product' === $post->post_type && 'trash' !== $post->post_status ) {
				$posts[ $product_id ] = $post;
			}
		}

		return $posts;
	}

	private static function get_item_name( int $item_id ): string {
		$item = WC_Order_Factory::get_order_item( $item_id );

		return false === $item ? '' : $item->get_name();
	}
}
