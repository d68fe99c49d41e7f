<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Rest\Cursor;
use Tillside\Connect\Rest\Page;
use WC_Product;
use WP_REST_Request;

final class VariationsController {

	/** @return array<string, mixed> */
	public function list_variations( WP_REST_Request $request ): array {
		$after   = Cursor::decode( $request['cursor'], array( Cursor::INTEGER, Cursor::INTEGER ) );
		$product = ProductRepository::get_product( $request['id'] );

		return Page::create_envelope(
			VariationQuery::find_page_rows( $product->get_id(), $after ),
			static fn( array $row ): array => array( $row['menu_order'], $row['id'] ),
			static fn( array $rows ): array => VariationSerializer::serialize_all(
				ProductRepository::load_products( array_map( 'intval', array_column( $rows, 'id' ) ) ),
				$product
			)
		);
	}

	/** @return array<string, mixed> */
	public function update_variation( WP_REST_Request $request ): array {
		return ProductWriter::run_exclusively(
			static function () use ( $request ): array {
				$product   = ProductRepository::get_product( $request['id'] );
				$variation = ProductRepository::get_variation( $product->get_id(), $request['variationId'] );
				$input     = ProductArguments::get_input( $request );
				$serialize = static fn( WC_Product $record ): array => VariationSerializer::serialize_all( array( $record ), $product )[0];
				StockLevel::assert_expected_quantity( $variation, $input, $serialize );

				return $serialize( ProductWriter::save( $variation, $input ) );
			}
		);
	}
}
