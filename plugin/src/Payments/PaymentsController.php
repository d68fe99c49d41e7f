<?php

declare( strict_types=1 );

namespace Tillside\Connect\Payments;

use Tillside\Connect\Format\Money;
use Tillside\Connect\Format\Time;
use Tillside\Connect\Orders\DateKeyset;
use Tillside\Connect\Orders\OrderRecord;
use Tillside\Connect\Orders\OrderRepository;
use Tillside\Connect\Rest\ApiException;
use Tillside\Connect\Rest\Arguments;
use Tillside\Connect\Rest\Route;
use Tillside\Connect\Store\Period;
use WP_REST_Request;

/** A payment is a view of its order, and has the order's id. */
final class PaymentsController {

	/** @return list<Route> */
	public function create_routes(): array {
		return array(
			Route::create_get(
				'/payments',
				array( $this, 'list_payments' ),
				array(
					'status' => array(
						'type' => 'string',
						'enum' => PaymentStatus::ALL,
					),
					'period' => Arguments::PERIOD,
					'cursor' => Arguments::CURSOR,
				)
			),
			Route::create_get( '/payments/{id}', array( $this, 'get_payment' ) ),
		);
	}

	/** @return array<string, mixed> */
	public function list_payments( WP_REST_Request $request ): array {
		$period = null === $request['period'] ? null : Period::create_current( $request['period'] );

		return DateKeyset::create_envelope(
			PaymentQuery::find_page( $request['status'], $period, new DateKeyset( $request['cursor'] ) ),
			static fn( array $order_ids ): array => array_map( array( self::class, 'serialize_payment' ), self::find_records( $order_ids ) )
		);
	}

	/** @return array<string, mixed> */
	public function get_payment( WP_REST_Request $request ): array {
		$records = self::find_records( array( $request['id'] ) );
		if ( array() === $records ) {
			throw ApiException::for_not_found( __( 'This payment no longer exists in the store.', 'tillside-connect' ) );
		}

		return self::serialize_payment( $records[0] );
	}

	/**
	 * @param list<int> $order_ids
	 * @return list<OrderRecord> The orders among $order_ids that have a payment.
	 */
	private static function find_records( array $order_ids ): array {
		return array_values( array_filter( OrderRepository::find_records( $order_ids ), static fn( OrderRecord $record ): bool => null !== $record->payment_status ) );
	}

	/** @return array<string, mixed> */
	private static function serialize_payment( OrderRecord $record ): array {
		return array(
			'id'            => (string) $record->id,
			'orderId'       => $record->id,
			'orderNumber'   => $record->number,
			'transactionId' => $record->transaction_id,
			'amount'        => Money::format( $record->total ),
			'refundedTotal' => Money::format( $record->refunded_total ),
			'currency'      => $record->currency,
			'method'        => $record->payment_method_title,
			'methodId'      => $record->payment_method_id,
			'status'        => $record->payment_status,
			'createdAt'     => Time::format_gmt( $record->created_at_gmt ),
			'customerName'  => $record->get_customer_name(),
			'customerEmail' => $record->customer_email,
		);
	}
}
