<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use RuntimeException;
use Tillside\Connect\Auth\Authenticator;
use Tillside\Connect\Database\Lock;
use Tillside\Connect\Orders\Notes\NoteContent;
use Tillside\Connect\Orders\Tracking\Tracking;
use Tillside\Connect\Rest\ApiException;
use WC_Order;

/** Changes a status as wp-admin does, so WooCommerce sends its emails and moves stock. */
final class OrderStatusUpdater {

	public const SELECTABLE_STATUSES = array( 'processing', 'completed', 'on-hold', 'cancelled' );

	/** Below the app's 15-second timeout, so a request that waits in vain still gets its error. */
	private const LOCK_TIMEOUT_SECONDS = 10;

	/** @throws ApiException When the order is missing or locked, or its status is neither $status nor $expected_status. */
	public static function update( int $order_id, string $status, string $expected_status, ?Tracking $tracking ): void {
		Lock::run_exclusively(
			"order_{$order_id}",
			self::LOCK_TIMEOUT_SECONDS,
			static function () use ( $order_id, $status, $expected_status, $tracking ): void {
				$record    = OrderRepository::get_record( $order_id );
				$is_repeat = $record->status === $status;
				if ( ! $is_repeat ) {
					OrderGuard::assert_unlocked( $record );
					OrderGuard::assert_status( $record, $expected_status );
				}

				// Gateways add their hooks when they load: cash on delivery keeps a processing order unpaid, and others capture on completion.
				WC()->payment_gateways();

				$order = OrderRepository::get_order( $record );
				if ( null !== $tracking && ! $tracking->is_saved_on( $order ) ) {
					OrderGuard::assert_unlocked( $record );
					self::save_tracking( $order, $tracking );
				}
				if ( ! $is_repeat ) {
					self::save_status( $order, $status );
				}
			}
		);
	}

	private static function save_tracking( WC_Order $order, Tracking $tracking ): void {
		$tracking->save_on( $order );

		// A private note: a customer note would send a second email.
		$order->add_order_note( NoteContent::encode( $tracking->format_text() ), 0, true );
	}

	private static function save_status( WC_Order $order, string $status ): void {
		/* translators: %s: the name of a connection key */
		$note = sprintf( __( 'Changed in Tillside with the key “%s”.', 'tillside-connect' ), Authenticator::get_current_key()->name );

		if ( ! $order->update_status( $status, NoteContent::encode( $note ), true ) ) {
			throw new RuntimeException( "WC_Order::update_status('{$status}') failed for order {$order->get_id()}." );
		}
	}
}
