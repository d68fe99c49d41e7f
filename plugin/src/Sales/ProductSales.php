<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

/**
 * Accumulates quantity and revenue by product.
 *
 * ProductTotals maps a product id, or `name:` and the name of a line without a product, to its
 * quantity, its revenue and the id of its latest line item. It is a tuple because it is cached as JSON.
 *
 * @phpstan-type ProductTotals array<int|string, array{float, float, int}>
 * @phpstan-type TopProduct array{product_id: int, quantity: float, revenue: float, item_id: int}
 */
final class ProductSales {

	/** Above the precision of any stored amount or quantity, and below that of float rounding errors. */
	private const PRECISION = 6;

	/** @var ProductTotals */
	private array $totals = array();

	/** @param ProductTotals $totals */
	public function add_totals( array $totals ): void {
		foreach ( $totals as $key => [ $quantity, $revenue, $item_id ] ) {
			$sum                  = $this->totals[ $key ] ?? array( 0.0, 0.0, 0 );
			$this->totals[ $key ] = array( $sum[0] + $quantity, $sum[1] + $revenue, max( $sum[2], $item_id ) );
		}
	}

	/** @return ProductTotals */
	public function get_totals(): array {
		return $this->totals;
	}

	/** Fractional in a store that sells by weight or length. */
	public function get_total_quantity(): float {
		return round( array_sum( array_column( $this->totals, 0 ) ), self::PRECISION );
	}

	/** @return list<TopProduct> By descending revenue, then by ascending product id. */
	public function get_top_products( int $limit ): array {
		$products = array();
		foreach ( $this->totals as $key => [ $quantity, $revenue, $item_id ] ) {
			$products[] = array(
				'product_id' => is_int( $key ) ? $key : 0,
				'quantity'   => round( $quantity, self::PRECISION ),
				'revenue'    => round( $revenue, self::PRECISION ),
				'item_id'    => $item_id,
			);
		}
		$revenues    = array_column( $products, 'revenue' );
		$product_ids = array_column( $products, 'product_id' );
		array_multisort( $revenues, SORT_DESC, $product_ids, SORT_ASC, $products );

		return array_slice( $products, 0, $limit );
	}
}
