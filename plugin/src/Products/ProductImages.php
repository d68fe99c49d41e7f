<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Format\Thumbnails;
use WC_Product;

final class ProductImages {

	/**
	 * Returns the main image and then the gallery, which often repeats the main image.
	 *
	 * @return list<int>
	 */
	public static function get_ids( WC_Product $product ): array {
		$ids = wp_parse_id_list( array_merge( array( $product->get_image_id( 'edit' ) ), $product->get_gallery_image_ids( 'edit' ) ) );

		return array_values( array_filter( $ids ) );
	}

	/**
	 * @param list<int> $attachment_ids Deleted attachments are omitted.
	 * @return list<array<string, mixed>>
	 */
	public static function serialize( array $attachment_ids ): array {
		$images = array();
		foreach ( Thumbnails::get_urls( $attachment_ids ) as $id => $thumbnail_url ) {
			$images[] = array(
				'id'           => $id,
				'url'          => (string) wp_get_attachment_image_url( $id, 'large' ),
				'thumbnailUrl' => $thumbnail_url,
			);
		}

		return $images;
	}
}
