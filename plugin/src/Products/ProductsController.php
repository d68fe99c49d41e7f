<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Rest\Cursor;
use Tillside\Connect\Rest\Page;
use WC_Product_Simple;
use WP_REST_Request;

final class ProductsController {

	/** @return array<string, mixed> */
	public function list_products( WP_REST_Request $request ): array {
		$after     = Cursor::decode( $request['cursor'], array( Cursor::INTEGER ) );
		$threshold = $request['lowStockThreshold'];

		$product_ids = ( new ProductListQuery() )->find_page_ids(
			$request['search'],
			$request['categoryId'],
			$request['stock'],
			$threshold,
			null === $after ? null : (int) $after[0]
		);

		return Page::create_envelope(
			$product_ids,
			static fn( int $product_id ): array => array( $product_id ),
			static fn( array $page_ids ): array => ProductSerializer::serialize_summaries( ProductRepository::load_products( $page_ids ), $threshold )
		);
	}

	/** @return array<string, mixed> */
	public function get_product( WP_REST_Request $request ): array {
		return ProductSerializer::serialize( ProductRepository::get_product( $request['id'] ) );
	}

	/** @return array<string, mixed> */
	public function create_product( WP_REST_Request $request ): array {
		return ProductWriter::run_exclusively(
			static function () use ( $request ): array {
				$product = ProductWriter::save( new WC_Product_Simple(), ProductArguments::get_input( $request ) );

				return ProductSerializer::serialize( $product );
			}
		);
	}

	/** @return array<string, mixed> */
	public function update_product( WP_REST_Request $request ): array {
		return ProductWriter::run_exclusively(
			static function () use ( $request ): array {
				$product = ProductRepository::get_product( $request['id'] );
				$input   = ProductArguments::get_input( $request );
				StockLevel::assert_expected_quantity( $product, $input, array( ProductSerializer::class, 'serialize' ) );

				return ProductSerializer::serialize( ProductWriter::save( $product, $input ) );
			}
		);
	}

	/** @return array{id: int} */
	public function trash_product( WP_REST_Request $request ): array {
		ProductWriter::run_exclusively(
			static function () use ( $request ): void {
				if ( ! ProductRepository::is_trashed( $request['id'] ) ) {
					ProductWriter::trash( ProductRepository::get_product( $request['id'] ) );
				}
			}
		);

		return array( 'id' => $request['id'] );
	}

	/** @return array<string, mixed> */
	public function adjust_stock( WP_REST_Request $request ): array {
		return ProductWriter::run_exclusively(
			static function () use ( $request ): array {
				$product = ProductRepository::get_product_or_variation( $request['id'] );

				return StockLevel::serialize( ProductWriter::adjust_stock( $product, $request['quantityDelta'] ) );
			}
		);
	}
}
