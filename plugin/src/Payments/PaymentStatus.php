<?php

declare( strict_types=1 );

namespace Tillside\Connect\Payments;

/**
 * WooCommerce has no payment ledger, so a payment's status follows from five facts about its order. `RULES` is the only definition:
 * the list, the count and the detail all evaluate it through get_case_expression().
 *
 * @phpstan-type Facts array{order_status: string, is_free: bool, is_fully_refunded: bool, has_paid_date: bool, is_cash_on_delivery: bool}
 */
final class PaymentStatus {

	public const PAID     = 'paid';
	public const PENDING  = 'pending';
	public const FAILED   = 'failed';
	public const REFUNDED = 'refunded';
	public const ALL      = array( self::PAID, self::PENDING, self::FAILED, self::REFUNDED );

	/** Pairs of required facts and status, where null means no payment. The first match wins; without one, the status is pending. */
	private const RULES = array(
		array( array( 'is_free' => true ), null ),
		array( array( 'order_status' => 'refunded' ), self::REFUNDED ),
		array( array( 'is_fully_refunded' => true ), self::REFUNDED ),
		array( array( 'order_status' => 'failed' ), self::FAILED ),
		array( array( 'has_paid_date' => true ), self::PAID ),
		array( array( 'order_status' => 'completed' ), self::PAID ),
		array(
			array(
				'order_status'        => 'processing',
				'is_cash_on_delivery' => false,
			),
			self::PAID,
		),
		array( array( 'order_status' => 'cancelled' ), null ),
	);

	/**
	 * Returns the status of an order's payment, or null if the order has no payment.
	 *
	 * @param Facts $facts
	 */
	public static function resolve( array $facts ): ?string {
		foreach ( self::RULES as list( $required_facts, $status ) ) {
			if ( array() === array_diff_assoc( $required_facts, $facts ) ) {
				return $status;
			}
		}

		return self::PENDING;
	}

	/**
	 * Returns an SQL expression with the value of `resolve()`.
	 *
	 * @param callable(string, string|bool): string $get_condition Returns the SQL condition that a fact has a value.
	 */
	public static function get_case_expression( callable $get_condition ): string {
		$expression = 'CASE';
		foreach ( self::RULES as list( $required_facts, $status ) ) {
			$conditions  = array_map( $get_condition, array_keys( $required_facts ), $required_facts );
			$expression .= ' WHEN ' . implode( ' AND ', $conditions ) . ' THEN ' . ( null === $status ? 'NULL' : "'{$status}'" );
		}

		return $expression . " ELSE '" . self::PENDING . "' END";
	}

	/**
	 * Returns whether an order with $order_status can have the payment status. A query skips the order statuses that cannot,
	 * which lets it use the status index.
	 */
	public static function is_possible( string $status, string $order_status ): bool {
		for ( $combination = 0; $combination < 2 ** 4; $combination++ ) {
			$facts = array(
				'order_status'        => $order_status,
				'is_free'             => (bool) ( $combination & 1 ),
				'is_fully_refunded'   => (bool) ( $combination & 2 ),
				'has_paid_date'       => (bool) ( $combination & 4 ),
				'is_cash_on_delivery' => (bool) ( $combination & 8 ),
			);
			if ( self::resolve( $facts ) === $status ) {
				return true;
			}
		}

		return false;
	}
}
