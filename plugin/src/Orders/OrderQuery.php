<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Database\Database;
use Tillside\Connect\Database\Sql;
use Tillside\Connect\Orders\Storage\OrderTable;
use Tillside\Connect\Store\OrderStatuses;

/** Selects and counts orders. OrderRepository loads the selected ones. */
final class OrderQuery {

	/** The keys under which numbering plugins store an order's sequence value or its whole number. */
	private const NUMBER_META_KEYS = array( '_order_number', '_order_number_formatted' );

	/**
	 * @param string|null $status Null for every status.
	 * @return list<array<string, string|null>> Rows for DateKeyset::create_envelope().
	 */
	public static function find_page( ?string $status, OrderSearch $search, DateKeyset $keyset ): array {
		$orders    = OrderTable::create();
		$statuses  = null === $status ? array_keys( OrderStatuses::get_labels() ) : array( $status );
		$condition = "{$orders->is_order} AND {$orders->get_status_condition( $statuses )}";
		if ( ! $search->is_empty() ) {
			$condition .= ' AND ' . self::get_search_condition( $orders, $search );
		}

		return Database::get_rows( $keyset->get_query( $orders->table, $orders->created_at, $orders->id, $condition ) );
	}

	public static function count_processing(): int {
		$orders = OrderTable::create();

		return (int) Database::get_value( 'SELECT COUNT(*) ' . self::get_processing_clauses( $orders ) );
	}

	/** @return list<int> */
	public static function find_oldest_processing_ids( int $limit ): array {
		$orders  = OrderTable::create();
		$clauses = self::get_processing_clauses( $orders );

		return self::find_ids( "SELECT {$orders->id} AS order_id {$clauses} ORDER BY {$orders->created_at}, {$orders->id} LIMIT {$limit}" );
	}

	private static function get_processing_clauses( OrderTable $orders ): string {
		return "FROM {$orders->table} WHERE {$orders->is_order} AND {$orders->get_status_condition( array( 'processing' ) )}";
	}

	/** Text that is an order's number finds that order alone; any other text finds customers. */
	private static function get_search_condition( OrderTable $orders, OrderSearch $search ): string {
		$order_ids = self::find_ids_by_number( $orders, $search );

		return array() === $order_ids
			? "{$orders->id} IN (SELECT order_id FROM ({$orders->get_customer_match_query( $search->get_terms() )}) AS matches)"
			: "{$orders->id} IN (" . Sql::quote_list( $order_ids ) . ')';
	}

	/**
	 * An order's number is the result of a filter, which SQL cannot evaluate. The indexes supply the orders from which a
	 * numbering plugin could have built it, and each candidate's real number decides.
	 *
	 * @return list<int>
	 */
	private static function find_ids_by_number( OrderTable $orders, OrderSearch $search ): array {
		$serial_number = $search->get_serial_number();
		if ( null === $serial_number ) {
			return array();
		}

		$candidate_ids = self::find_ids( $orders->get_meta_match_query( self::NUMBER_META_KEYS, array( $search->get_number(), (string) $serial_number ) ) );
		$matches       = array_filter(
			OrderRepository::find_records( array( $serial_number, ...$candidate_ids ) ),
			static fn( OrderRecord $record ): bool => $search->matches_order( $record->id, $record->number )
		);

		return array_column( $matches, 'id' );
	}

	/** @return list<int> */
	private static function find_ids( string $query ): array {
		return array_map( 'intval', array_column( Database::get_rows( $query ), 'order_id' ) );
	}
}
