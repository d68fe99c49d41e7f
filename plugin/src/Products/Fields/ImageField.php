<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products\Fields;

use Tillside\Connect\Products\ProductImages;
use WC_Product;

/** `imageIds`. A product that already has more images than the limit can still reorder and remove them. */
final class ImageField implements FieldGroup {

	private const MAX_IMAGE_COUNT = 10;

	public function get_errors( WC_Product $product, array $input ): array {
		$image_ids = array_unique( $input['imageIds'] ?? array() );
		$added_ids = array_diff( $image_ids, ProductImages::get_ids( $product ) );

		if ( array() !== $added_ids && count( $image_ids ) > self::MAX_IMAGE_COUNT ) {
			/* translators: %d: a number of photos */
			return array( 'imageIds' => sprintf( __( 'A product can have up to %d photos.', 'tillside-connect' ), self::MAX_IMAGE_COUNT ) );
		}
		foreach ( $added_ids as $image_id ) {
			if ( ! wp_attachment_is_image( $image_id ) ) {
				return array( 'imageIds' => __( 'One of these photos is no longer in the store. Remove it and add it again.', 'tillside-connect' ) );
			}
		}

		return array();
	}

	public function apply_input( WC_Product $product, array $input ): void {
		if ( isset( $input['imageIds'] ) ) {
			$image_ids = array_values( array_unique( $input['imageIds'] ) );
			$product->set_image_id( $image_ids[0] ?? '' );
			$product->set_gallery_image_ids( array_slice( $image_ids, 1 ) );
		}
	}
}
