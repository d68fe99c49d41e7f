<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

/** The stock filters as SQL conditions on one row of WooCommerce's `wc_product_meta_lookup` table. */
final class StockConditions {

	public static function create_unavailable( string $alias ): string {
		return "{$alias}.stock_status IN ('outofstock', 'onbackorder')";
	}

	/** `stock_quantity` is NULL unless the row tracks its own stock. */
	public static function create_low( string $alias, int $threshold ): string {
		return StockLevel::is_tracking_enabled() ? "({$alias}.stock_quantity > 0 AND {$alias}.stock_quantity <= {$threshold})" : 'FALSE';
	}

	public static function create_out( string $alias ): string {
		$status_condition = self::create_unavailable( $alias );

		return StockLevel::is_tracking_enabled() ? "({$status_condition} OR {$alias}.stock_quantity <= 0)" : $status_condition;
	}
}
