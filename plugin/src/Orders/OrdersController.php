<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Orders\Tracking\Tracking;
use Tillside\Connect\Rest\ApiException;
use Tillside\Connect\Rest\Arguments;
use Tillside\Connect\Rest\Route;
use Tillside\Connect\Store\OrderStatuses;
use WP_REST_Request;

final class OrdersController {

	/** @return list<Route> */
	public function create_routes(): array {
		return array(
			Route::create_get(
				'/orders',
				array( $this, 'list_orders' ),
				array(
					'status' => array( 'type' => 'string' ),
					'search' => Arguments::SEARCH,
					'cursor' => Arguments::CURSOR,
				)
			),
			Route::create_get( '/orders/{id}', array( $this, 'get_order' ) ),
			Route::create_post(
				'/orders/{id}/status',
				array( $this, 'update_status' ),
				array(
					'status'         => array(
						'type'     => 'string',
						'required' => true,
						'enum'     => OrderStatusUpdater::SELECTABLE_STATUSES,
					),
					'expectedStatus' => array(
						'type'     => 'string',
						'required' => true,
					),
					'tracking'       => Tracking::ARGUMENT,
				)
			),
			Route::create_get( '/pick-list', static fn(): array => PickList::serialize() ),
		);
	}

	/** @return array<string, mixed> */
	public function list_orders( WP_REST_Request $request ): array {
		// Not an `enum`: routes are declared on every REST request, and other plugins can register their statuses later.
		if ( null !== $request['status'] && ! isset( OrderStatuses::get_labels()[ $request['status'] ] ) ) {
			throw ApiException::for_invalid_field( 'status', __( 'The store has no such order status.', 'tillside-connect' ) );
		}

		return DateKeyset::create_envelope(
			OrderQuery::find_page( $request['status'], new OrderSearch( $request['search'] ), new DateKeyset( $request['cursor'] ) ),
			static fn( array $order_ids ): array => array_map( array( OrderSerializer::class, 'serialize_summary' ), OrderRepository::find_records( $order_ids ) )
		);
	}

	/** @return array<string, mixed> */
	public function get_order( WP_REST_Request $request ): array {
		return OrderSerializer::serialize_detail( OrderRepository::get_record( $request['id'] ) );
	}

	/** @return array<string, mixed> */
	public function update_status( WP_REST_Request $request ): array {
		OrderStatusUpdater::update( $request['id'], $request['status'], $request['expectedStatus'], Tracking::parse( $request['tracking'] ) );

		// Read again, because another plugin's hook can change the order further.
		return $this->get_order( $request );
	}
}
