<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Payments;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Payments\PaymentStatus;

final class PaymentStatusTest extends TestCase {

	private const ORDER_STATUSES = array( 'pending', 'processing', 'on-hold', 'completed', 'cancelled', 'refunded', 'failed', 'awaiting-pickup' );
	private const BOOLEAN_FACTS  = array( 'is_free', 'is_fully_refunded', 'has_paid_date', 'is_cash_on_delivery' );

	/**
	 * @dataProvider provide_orders
	 */
	public function test_resolves_the_status( $order_status, $true_facts, $expected_status ) {
		$this->assertSame( $expected_status, PaymentStatus::resolve( $this->create_facts( $order_status, $true_facts ) ) );
	}

	public function provide_orders() {
		return array(
			'a free order has no payment'               => array( 'completed', array( 'is_free', 'has_paid_date' ), null ),
			'a refunded order is refunded'              => array( 'refunded', array( 'has_paid_date' ), 'refunded' ),
			'a refund of the whole total is refunded'   => array( 'completed', array( 'is_fully_refunded', 'has_paid_date' ), 'refunded' ),
			'a failed order is failed despite its date' => array( 'failed', array( 'has_paid_date' ), 'failed' ),
			'a paid date is paid'                       => array( 'on-hold', array( 'has_paid_date' ), 'paid' ),
			'a paid order stays paid when cancelled'    => array( 'cancelled', array( 'has_paid_date' ), 'paid' ),
			'a processing order is paid'                => array( 'processing', array(), 'paid' ),
			'undelivered cash on delivery is pending'   => array( 'processing', array( 'is_cash_on_delivery' ), 'pending' ),
			'completed cash on delivery is paid'        => array( 'completed', array( 'is_cash_on_delivery' ), 'paid' ),
			'an unpaid cancelled order has no payment'  => array( 'cancelled', array(), null ),
			'an unpaid order on hold is pending'        => array( 'on-hold', array(), 'pending' ),
			'an unpaid custom status is pending'        => array( 'awaiting-pickup', array(), 'pending' ),
		);
	}

	/**
	 * @testWith ["pending", ["pending", "processing", "on-hold", "awaiting-pickup"]]
	 *           ["failed", ["failed"]]
	 *           ["paid", ["pending", "processing", "on-hold", "completed", "cancelled", "awaiting-pickup"]]
	 *           ["refunded", ["pending", "processing", "on-hold", "completed", "cancelled", "refunded", "failed", "awaiting-pickup"]]
	 */
	public function test_reports_the_order_statuses_in_which_a_status_is_possible( $status, $expected_order_statuses ) {
		$order_statuses = array_filter( self::ORDER_STATUSES, static fn( $order_status ) => PaymentStatus::is_possible( $status, $order_status ) );

		$this->assertSame( $expected_order_statuses, array_values( $order_statuses ) );
	}

	public function test_requires_every_fact_of_a_rule_in_sql() {
		$expression = PaymentStatus::get_case_expression( static fn( $fact, $value ) => $fact . ' = ' . ( false === $value ? 'false' : $value ) );

		$this->assertStringContainsString( "WHEN order_status = processing AND is_cash_on_delivery = false THEN 'paid'", $expression );
	}

	private function create_facts( $order_status, $true_facts ) {
		return array( 'order_status' => $order_status ) + array_fill_keys( $true_facts, true ) + array_fill_keys( self::BOOLEAN_FACTS, false );
	}
}
