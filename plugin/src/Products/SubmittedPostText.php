<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use WC_Product;

/**
 * WordPress removes one level of backslashes from a post's text. WooCommerce adds that level only since 11.4,
 * and not to text that looks slashed, so a save could corrupt the `\u003c` escapes in block markup.
 */
final class SubmittedPostText {

	/** Runs $callback with the name and the description slashed wherever WooCommerce has not slashed them. */
	public static function slash_during( WC_Product $product, callable $callback ): void {
		$texts  = array( $product->get_name( 'edit' ), $product->get_description( 'edit' ) );
		$filter = static fn( $text ) => in_array( $text, $texts, true ) ? wp_slash( $text ) : $text;
		add_filter( 'pre_post_title', $filter, PHP_INT_MIN );
		add_filter( 'pre_post_content', $filter, PHP_INT_MIN );

		try {
			$callback();
		} finally {
			remove_filter( 'pre_post_title', $filter, PHP_INT_MIN );
			remove_filter( 'pre_post_content', $filter, PHP_INT_MIN );
		}
	}
}
