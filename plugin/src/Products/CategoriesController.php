<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use RuntimeException;
use Tillside\Connect\Format\Text;
use WP_Term;

final class CategoriesController {

	/** @return array{items: list<array<string, mixed>>} */
	public function list_categories(): array {
		$terms = get_terms(
			array(
				'taxonomy'               => 'product_cat',
				'hide_empty'             => false,
				'orderby'                => 'name',
				'update_term_meta_cache' => false,
			)
		);
		if ( is_wp_error( $terms ) ) {
			throw new RuntimeException( "get_terms() failed for product_cat: {$terms->get_error_message()}" );
		}

		return array( 'items' => array_map( array( self::class, 'serialize_category' ), array_values( $terms ) ) );
	}

	/** @return array<string, mixed> */
	private static function serialize_category( WP_Term $term ): array {
		return array(
			'id'       => $term->term_id,
			'name'     => Text::decode( $term->name ),
			'parentId' => 0 === $term->parent ? null : $term->parent,
		);
	}
}
