<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders\Storage;

use Automattic\WooCommerce\Utilities\OrderUtil;
use Tillside\Connect\Database\Sql;

/**
 * Holds an SQL expression for each order field, so that a query is written once for HPOS and posts storage:
 *
 *     "SELECT {$orders->id}, {$orders->total} FROM {$orders->table} WHERE {$orders->is_order}"
 *
 * A match query has the one column `order_id`, in which an id can repeat.
 *
 * The table also holds refunds, drafts and trash. No expression contains a `%`, so each can be part of a prepared query.
 */
abstract class OrderTable {

	/** The table name and its alias, for a FROM or JOIN clause. */
	public string $table;

	/** Condition: the row is an order. It does not restrict the status. */
	public string $is_order;

	/** Condition: the row is a refund of the order `parent_id`. */
	public string $is_refund;

	public string $id;

	public string $parent_id;

	/** The stored status, with the `wc-` prefix. */
	public string $status;

	/** A GMT datetime. Use `get_created_range_condition()` to filter by it. */
	public string $created_at;

	/** A GMT datetime. */
	public string $modified_at;

	public string $currency;

	/** A decimal. */
	public string $total;

	/** The sum of the order's refunds: a positive decimal, or 0. */
	public string $refunded_total;

	/** Condition: WooCommerce has marked the order as paid. */
	public string $has_paid_date;

	public string $payment_method_id;

	public string $payment_method_title;

	public string $transaction_id;

	public string $billing_email;

	/** The first and last name, separated by a space. */
	public string $billing_name;

	/** The first and last name, separated by a space. */
	public string $shipping_name;

	/**
	 * Returns the table that is authoritative in this store.
	 *
	 * @param string $alias The table's alias in the query.
	 */
	public static function create( string $alias = 'orders' ): self {
		return OrderUtil::custom_orders_table_usage_is_enabled() ? new HposOrderTable( $alias ) : new PostsOrderTable( $alias );
	}

	/**
	 * Returns the condition that the row has one of the statuses.
	 *
	 * @param string[] $statuses Status slugs without the `wc-` prefix.
	 */
	public function get_status_condition( array $statuses ): string {
		$stored_statuses = array_map( static fn( string $status ): string => 'wc-' . $status, $statuses );

		return "{$this->status} IN (" . Sql::quote_list( $stored_statuses ) . ')';
	}

	/**
	 * Returns the condition `$start <= created_at < $end`, in a form that can use the table's date index.
	 *
	 * @param int      $start A Unix timestamp.
	 * @param int|null $end   A Unix timestamp, or null for no upper bound.
	 */
	public function get_created_range_condition( int $start, ?int $end = null ): string {
		return Sql::get_datetime_range_condition( $this->created_at, $start, $end );
	}

	/**
	 * Returns a query for the `id`, `status`, `created_at`, `modified_at`, `currency` and `total` of
	 * thousands of rows, for use as a derived table.
	 *
	 * @param string $condition Selects the rows.
	 */
	abstract public function get_amount_query( string $condition ): string;

	/**
	 * Returns a query for the ids of the orders that hold one of the values under one of the meta keys.
	 *
	 * @param string[] $keys   Meta keys.
	 * @param string[] $values Meta values.
	 */
	abstract public function get_meta_match_query( array $keys, array $values ): string;

	/**
	 * Returns a query for the ids of the orders whose billing name, or whose shipping name, contains every term.
	 *
	 * @param string[][] $terms For each term, its alternative spellings.
	 */
	abstract public function get_name_match_query( array $terms ): string;

	/**
	 * Returns a query for the ids of the orders whose billing email matches a pattern.
	 *
	 * @param string $pattern A LIKE pattern, which this method quotes.
	 */
	abstract public function get_email_match_query( string $pattern ): string;
}
