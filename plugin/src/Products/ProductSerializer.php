<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Format\Text;
use Tillside\Connect\Format\Thumbnails;
use Tillside\Connect\Rest\Arguments;
use WC_Product;
use WC_Product_Factory;
use WC_Product_Grouped;
use WC_Product_Variable;

/** Reads the `edit` context, because extensions translate, convert and discount the `view` context. */
final class ProductSerializer {

	/**
	 * @param list<WC_Product> $products
	 * @return list<array<string, mixed>>
	 */
	public static function serialize_summaries( array $products, int $low_stock_threshold ): array {
		$variable_ids = array();
		$image_ids    = array();
		foreach ( $products as $product ) {
			$image_ids[] = $product->get_image_id( 'edit' );
			if ( $product instanceof WC_Product_Variable ) {
				$variable_ids[] = $product->get_id();
			}
		}
		$aggregates     = VariationQuery::aggregate_by_product( $variable_ids, $low_stock_threshold );
		$thumbnail_urls = Thumbnails::get_urls( $image_ids );

		return array_map(
			static fn( WC_Product $product ): array => self::serialize_summary(
				$product,
				$aggregates[ $product->get_id() ] ?? array(),
				$thumbnail_urls[ (int) $product->get_image_id( 'edit' ) ] ?? null
			),
			$products
		);
	}

	/** @return array<string, mixed> */
	public static function serialize( WC_Product $product ): array {
		$summary     = self::serialize_summaries( array( $product ), Arguments::LOW_STOCK_THRESHOLD['default'] )[0];
		$description = $product->get_description( 'edit' );

		return $summary + ProductPrices::serialize_sale( $product ) + array(
			'sku'               => Text::decode_optional( $product->get_sku( 'edit' ) ),
			'description'       => Description::get_editable_value( $description ),
			'descriptionFormat' => Description::detect_format( $description ),
			'descriptionText'   => Description::get_display_text( $description, array_keys( $GLOBALS['shortcode_tags'] ) ),
			'categoryIds'       => array_values( $product->get_category_ids( 'edit' ) ),
			'images'            => ProductImages::serialize( ProductImages::get_ids( $product ) ),
			'permalink'         => $product->get_permalink(),
			'adminUrl'          => admin_url( "post.php?post={$product->get_id()}&action=edit" ),
		);
	}

	/**
	 * @param array<string, string|null> $aggregate A row of VariationQuery::aggregate_by_product(), or empty.
	 * @return array<string, mixed>
	 */
	private static function serialize_summary( WC_Product $product, array $aggregate, ?string $thumbnail_url ): array {
		return array(
			'id'                       => $product->get_id(),
			'name'                     => Text::decode( $product->get_name( 'edit' ) ),
			// get_type() answers `simple` for a type whose extension is inactive.
			'type'                     => WC_Product_Factory::get_product_type( $product->get_id() ),
			'status'                   => $product->get_status( 'edit' ),
			'thumbnailUrl'             => $thumbnail_url,
			'regularPrice'             => ProductPrices::format( $product->get_regular_price( 'edit' ) ),
			'manageStock'              => (bool) $product->managing_stock(),
			'variationCount'           => (int) ( $aggregate['total_count'] ?? 0 ),
			'lowStockVariationCount'   => (int) ( $aggregate['low_count'] ?? 0 ),
			'outOfStockVariationCount' => (int) ( $aggregate['out_count'] ?? 0 ),
		) + self::serialize_price_range( $product, $aggregate ) + StockLevel::serialize( $product );
	}

	/**
	 * @param array<string, string|null> $aggregate
	 * @return array<string, mixed>
	 */
	private static function serialize_price_range( WC_Product $product, array $aggregate ): array {
		if ( $product instanceof WC_Product_Variable ) {
			$prices     = array( $aggregate['min_price'] ?? null, $aggregate['max_price'] ?? null );
			$is_on_sale = (bool) ( $aggregate['is_on_sale'] ?? false );
		} else {
			$members    = $product instanceof WC_Product_Grouped ? self::load_published_children( $product ) : array( $product );
			$prices     = array_map( static fn( WC_Product $member ) => $member->get_price( 'edit' ), $members );
			$is_on_sale = array() !== array_filter( $members, static fn( WC_Product $member ): bool => $member->is_on_sale( 'edit' ) );
		}
		$prices = array_filter( $prices, 'is_numeric' );

		return array(
			'price'    => array() === $prices ? null : ProductPrices::format( min( $prices ) ),
			'maxPrice' => array() === $prices ? null : ProductPrices::format( max( $prices ) ),
			'isOnSale' => $is_on_sale,
		);
	}

	/** @return array<WC_Product> */
	private static function load_published_children( WC_Product_Grouped $product ): array {
		return array_filter(
			ProductRepository::load_products( $product->get_children( 'edit' ) ),
			static fn( WC_Product $child ): bool => 'publish' === $child->get_status( 'edit' )
		);
	}
}
