<?php

declare( strict_types=1 );

namespace Tillside\Connect\Payments;

use Tillside\Connect\Orders\Storage\OrderTable;
use Tillside\Connect\Store\OrderStatuses;

/** Lets the database apply PaymentStatus to the rows of an order table. */
final class PaymentStatusSql {

	/** The expression is NULL for an order without a payment. */
	public static function get_expression( OrderTable $orders ): string {
		$fact_conditions = array(
			'is_free'             => "{$orders->total} = 0",
			'is_fully_refunded'   => "NULLIF({$orders->refunded_total}, 0) >= {$orders->total}",
			'has_paid_date'       => $orders->has_paid_date,
			'is_cash_on_delivery' => "{$orders->payment_method_id} = 'cod'",
		);

		return PaymentStatus::get_case_expression(
			static fn( string $fact, $value ): string => is_string( $value )
				? $orders->get_status_condition( array( $value ) )
				: ( $value ? "({$fact_conditions[ $fact ]})" : "NOT ({$fact_conditions[ $fact ]})" )
		);
	}

	/** @param string|null $status Null for any payment. */
	public static function get_condition( OrderTable $orders, ?string $status ): string {
		$order_statuses = array_keys( OrderStatuses::get_labels() );
		$expression     = self::get_expression( $orders );
		if ( null === $status ) {
			return "{$orders->get_status_condition( $order_statuses )} AND {$expression} IS NOT NULL";
		}

		$possible_statuses = array_filter( $order_statuses, static fn( string $order_status ): bool => PaymentStatus::is_possible( $status, $order_status ) );
		$condition         = $orders->get_status_condition( $possible_statuses );
		if ( PaymentStatus::REFUNDED === $status ) {
			// Any order status can be refunded, but few orders are. This test spares the others the subqueries of the rule.
			$condition .= " AND ({$orders->get_status_condition( array( 'refunded' ) )} OR {$orders->refunded_total} > 0)";
		}

		return "{$condition} AND {$expression} = '{$status}'";
	}
}
