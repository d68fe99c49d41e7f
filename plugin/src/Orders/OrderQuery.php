<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Database\Database;
use Tillside\Connect\Orders\Storage\OrderTable;
use Tillside\Connect\Store\OrderStatuses;

/** Selects and counts orders. OrderRepository loads the selected ones. */
final class OrderQuery {

	/**
	 * @param string|null $status Null for every status.
	 * @return list<array<string, string|null>> Rows for DateKeyset::create_envelope().
	 */
	public static function find_page( ?string $status, OrderSearch $search, DateKeyset $keyset ): array {
		$orders    = OrderTable::create();
		$statuses  = null === $status ? array_keys( OrderStatuses::get_labels() ) : array( $status );
		$condition = "{$orders->is_order} AND {$orders->get_status_condition( $statuses )}";

		return $search->is_empty()
			? OrderPageQuery::find_newest( $orders, $condition, $keyset )
			: OrderPageQuery::find_matches( $orders, $condition, $keyset, OrderMatchQueries::create( $orders, $search ) );
	}

	public static function count_processing(): int {
		$orders = OrderTable::create();

		return (int) Database::get_value( 'SELECT COUNT(*) ' . self::get_processing_clauses( $orders ) );
	}

	/** @return list<int> */
	public static function find_oldest_processing_ids( int $limit ): array {
		$orders  = OrderTable::create();
		$clauses = self::get_processing_clauses( $orders );
		$rows    = Database::get_rows( "SELECT {$orders->id} AS id {$clauses} ORDER BY {$orders->created_at}, {$orders->id} LIMIT {$limit}" );

		return array_map( 'intval', array_column( $rows, 'id' ) );
	}

	private static function get_processing_clauses( OrderTable $orders ): string {
		return "FROM {$orders->table} WHERE {$orders->is_order} AND {$orders->get_status_condition( array( 'processing' ) )}";
	}
}
