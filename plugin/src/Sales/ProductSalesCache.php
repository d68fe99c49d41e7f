<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

use Tillside\Connect\Database\Database;
use Tillside\Connect\Database\Schema;

/**
 * Keeps each day's product totals, because reading line items is most of a report's cost.
 *
 * A row is used only while its checksum matches the day's current orders. That misses an edit
 * that leaves the order row unchanged, so LineItemObserver deletes the rows of such days.
 */
final class ProductSalesCache {

	private const TABLE = 'product_sales_days';

	/** Longer than the longest period. */
	private const RETENTION_SECONDS = 100 * DAY_IN_SECONDS;

	private SalesQuery $query;

	public function __construct( SalesQuery $query ) {
		$this->query = $query;
	}

	public static function install_table(): void {
		Schema::install_table(
			self::TABLE,
			"starts_at bigint(20) NOT NULL,
			ends_at bigint(20) NOT NULL,
			lease char(36) NOT NULL,
			checksum varchar(100) NOT NULL DEFAULT '',
			product_totals longtext NULL,
			PRIMARY KEY  (starts_at)"
		);
	}

	public static function drop_table(): void {
		Schema::drop_table( self::TABLE );
	}

	/** Deletes the days that contain a timestamp from `$first` to `$last`, inclusive. */
	public static function delete_range( int $first, int $last ): void {
		Database::execute( 'DELETE FROM %i WHERE ends_at > %d AND starts_at <= %d', array( Schema::get_table_name( self::TABLE ), $first, $last ) );
	}

	/** @param OrderGroups $sales The current sales of the timeline's period. */
	public function get_product_sales( Timeline $timeline, OrderGroups $sales ): ProductSales {
		$elapsed = $timeline->get_elapsed();
		self::delete_range( 0, $elapsed->end - self::RETENTION_SECONDS );
		$cached_totals = self::read_days( $elapsed );

		$product_sales = new ProductSales();
		foreach ( $timeline->get_days() as $day ) {
			$day_sales = $sales->filter_by_time( $day );
			if ( $day_sales->get_order_count() > 0 ) {
				$checksum = "{$day->start}:{$day->end}:{$this->query->get_settings_key()}:{$day_sales->get_checksum()}";
				$json     = $cached_totals[ $checksum ] ?? $this->rebuild_day( $day, $checksum, $elapsed->end );
				$product_sales->add_totals( json_decode( $json, true ) );
			}
		}

		return $product_sales;
	}

	/** @return array<string|null> Product totals as JSON, by checksum. */
	private static function read_days( TimeRange $range ): array {
		$rows = Database::get_rows( 'SELECT checksum, product_totals FROM %i WHERE starts_at >= %d', array( Schema::get_table_name( self::TABLE ), $range->start ) );

		return array_column( $rows, 'product_totals', 'checksum' );
	}

	/**
	 * The row is leased before the line items are read. An edit during the read deletes the row,
	 * so the outdated totals are then not stored.
	 *
	 * @param int $cutoff Orders created at or after this timestamp are not sales yet.
	 */
	private function rebuild_day( TimeRange $day, string $checksum, int $cutoff ): string {
		$table = Schema::get_table_name( self::TABLE );
		$lease = wp_generate_uuid4();

		Database::execute( 'REPLACE INTO %i (starts_at, ends_at, lease) VALUES (%d, %d, %s)', array( $table, $day->start, $day->end, $lease ) );
		$totals = $this->query->get_product_totals( new TimeRange( $day->start, min( $day->end, $cutoff ) ) );
		$json   = (string) wp_json_encode( $totals );
		Database::execute( 'UPDATE %i SET checksum = %s, product_totals = %s WHERE starts_at = %d AND lease = %s', array( $table, $checksum, $json, $day->start, $lease ) );

		return $json;
	}
}
