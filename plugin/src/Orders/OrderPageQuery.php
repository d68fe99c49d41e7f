<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Database\Database;
use Tillside\Connect\Orders\Storage\OrderTable;
use Tillside\Connect\Rest\Page;

/** Selects one page of the orders that meet a condition, as rows for DateKeyset::create_envelope(). */
final class OrderPageQuery {

	/** Consecutive date windows, from the cursor backward. The last one reaches back to the Unix epoch. */
	private const WINDOW_DAY_COUNTS = array( 2, 6, 18, 54, 162, 36500 );

	/**
	 * Posts storage has no index on the GMT date, so the database tests every order in range before it sorts. Reading one
	 * window at a time until the page is full makes the cost depend on the page instead of on the size of the store.
	 *
	 * @return list<array<string, string|null>>
	 */
	public static function find_newest( OrderTable $orders, string $condition, DateKeyset $keyset ): array {
		$last_timestamp = $keyset->get_last_timestamp();
		$window_end     = null === $last_timestamp ? null : $last_timestamp + 1;

		$rows = array();
		foreach ( self::WINDOW_DAY_COUNTS as $day_count ) {
			$window_start = max( 0, ( $window_end ?? time() ) - $day_count * DAY_IN_SECONDS );
			$is_in_window = $orders->get_created_range_condition( $window_start, $window_end );
			$rows         = array( ...$rows, ...self::find_rows( $orders, $orders->table, "{$is_in_window} AND {$condition}", $keyset ) );
			if ( count( $rows ) >= Page::QUERY_LIMIT ) {
				break;
			}
			$window_end = $window_start;
		}

		return array_slice( $rows, 0, Page::QUERY_LIMIT );
	}

	/**
	 * @param list<string> $match_queries The first one with a result supplies the page.
	 * @return list<array<string, string|null>>
	 */
	public static function find_matches( OrderTable $orders, string $condition, DateKeyset $keyset, array $match_queries ): array {
		foreach ( $match_queries as $match_query ) {
			// Without STRAIGHT_JOIN, the optimizer reads the orders by date and tests each one, which is slow for a rare name.
			$table = "(SELECT DISTINCT order_id FROM ({$match_query}) AS all_matches) AS matches
				STRAIGHT_JOIN {$orders->table} ON {$orders->id} = matches.order_id";
			$rows  = self::find_rows( $orders, $table, $condition, $keyset );
			if ( array() !== $rows ) {
				return $rows;
			}
		}

		return array();
	}

	/** @return list<array<string, string|null>> */
	private static function find_rows( OrderTable $orders, string $table, string $condition, DateKeyset $keyset ): array {
		return Database::get_rows( $keyset->get_query( $table, $orders->created_at, $orders->id, $condition ) );
	}
}
