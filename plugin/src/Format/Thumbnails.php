<?php

declare( strict_types=1 );

namespace Tillside\Connect\Format;

final class Thumbnails {

	/**
	 * Loads all the attachments with two queries.
	 *
	 * @param array<int|string|null> $attachment_ids Empty and repeated ids are ignored.
	 * @return array<int, string> URLs by attachment id, without the ids that are not images.
	 */
	public static function get_urls( array $attachment_ids ): array {
		$ids = array_unique( array_filter( array_map( 'intval', $attachment_ids ) ) );
		_prime_post_caches( $ids, false, true );

		$urls = array();
		foreach ( $ids as $id ) {
			$urls[ $id ] = wp_get_attachment_image_url( $id, 'woocommerce_thumbnail' );
		}

		return array_filter( $urls );
	}
}
