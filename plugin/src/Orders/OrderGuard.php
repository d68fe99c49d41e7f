<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Rest\ApiException;
use Tillside\Connect\Store\OrderStatuses;

/** The preconditions of a write. Each refusal carries the current order, so the app can show it. */
final class OrderGuard {

	public static function assert_unlocked( OrderRecord $record ): void {
		if ( $record->is_locked() ) {
			throw new ApiException(
				409,
				'tillside_order_locked',
				/* translators: %s: an order status, such as "Cancelled" */
				sprintf( __( 'This order is marked %s and can no longer be changed.', 'tillside-connect' ), OrderStatuses::get_labels()[ $record->status ] ),
				array( 'currentRecord' => OrderSerializer::serialize_detail( $record ) )
			);
		}
	}

	public static function assert_status( OrderRecord $record, string $expected_status ): void {
		if ( $record->status !== $expected_status ) {
			throw ApiException::for_conflict(
				/* translators: %s: an order status, such as "On hold" */
				sprintf( __( 'This order was changed in the store and is now marked %s.', 'tillside-connect' ), OrderStatuses::get_labels()[ $record->status ] ),
				OrderSerializer::serialize_detail( $record )
			);
		}
	}
}
