<?php

declare( strict_types=1 );

namespace Tillside\Connect\Payments;

use Tillside\Connect\Database\Database;
use Tillside\Connect\Orders\DateKeyset;
use Tillside\Connect\Orders\OrderPageQuery;
use Tillside\Connect\Orders\Storage\OrderTable;
use Tillside\Connect\Store\Period;

/** Selects and counts the orders that have a payment. */
final class PaymentQuery {

	/**
	 * @param string|null $status Null for every status.
	 * @param Period|null $period Null for all time.
	 * @return list<array<string, string|null>> Rows for DateKeyset::create_envelope().
	 */
	public static function find_page( ?string $status, ?Period $period, DateKeyset $keyset ): array {
		$orders    = OrderTable::create();
		$condition = "{$orders->is_order} AND " . PaymentStatusSql::get_condition( $orders, $status );
		if ( null !== $period ) {
			$condition .= ' AND ' . $orders->get_created_range_condition( $period->get_start()->getTimestamp(), $period->get_end()->getTimestamp() );
		}

		return OrderPageQuery::find_newest( $orders, $condition, $keyset );
	}

	public static function count_pending(): int {
		$orders    = OrderTable::create();
		$condition = PaymentStatusSql::get_condition( $orders, PaymentStatus::PENDING );

		return (int) Database::get_value( "SELECT COUNT(*) FROM {$orders->table} WHERE {$orders->is_order} AND {$condition}" );
	}
}
