<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

/**
 * WordPress sanitizes a post's whole text on every update and when it is trashed, so for a user without
 * `unfiltered_html`, such as a shop manager, a change of status removes an iframe from the description.
 * Suspending kses is not enough: other filters strip block CSS and rewrite entities.
 */
final class StoredPostText {

	private const COLUMNS = array( 'post_title', 'post_content', 'post_excerpt' );

	/**
	 * While $callback runs, unchanged text is saved as it is stored. Changed text is sanitized as in wp-admin.
	 *
	 * @template T
	 * @param callable(): T $callback
	 * @return T
	 */
	public static function preserve_during( callable $callback ) {
		$filter = array( self::class, 'restore_unchanged_columns' );
		add_filter( 'wp_insert_post_data', $filter, PHP_INT_MIN, 3 );

		try {
			return $callback();
		} finally {
			remove_filter( 'wp_insert_post_data', $filter, PHP_INT_MIN );
		}
	}

	/**
	 * @param array<string, mixed> $row             The slashed columns that WordPress is about to write.
	 * @param array<string, mixed> $sanitized_input
	 * @param array<string, mixed> $raw_input
	 * @return array<string, mixed>
	 */
	public static function restore_unchanged_columns( array $row, array $sanitized_input, array $raw_input ): array {
		$stored_post = empty( $sanitized_input['ID'] ) ? null : get_post( $sanitized_input['ID'] );
		if ( null === $stored_post ) {
			return $row;
		}

		foreach ( self::COLUMNS as $column ) {
			$slashed_text = wp_slash( $stored_post->$column );
			// Some WooCommerce releases pass the text without slashes.
			if ( in_array( $raw_input[ $column ] ?? null, array( $slashed_text, $stored_post->$column ), true ) ) {
				$row[ $column ] = $slashed_text;
			}
		}

		return $row;
	}
}
