<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use WC_Order_Item_Product;
use WP_REST_Request;

// Sales figures cover the whole store, so their tests reserve some currencies and empty them first.
add_test_route(
	'POST',
	'/orders/delete-by-currency',
	static function ( WP_REST_Request $request ): array {
		foreach ( $request['currencies'] as $currency ) {
			$query = array(
				'type'     => 'shop_order',
				'currency' => $currency,
				'limit'    => -1,
			);
			foreach ( wc_get_orders( $query ) as $order ) {
				$order->delete( true );
			}
		}

		return array();
	}
);

// Edits an order's first line item as other plugins do: without saving the order.
add_test_route(
	'POST',
	'/orders/(?P<id>\d+)/line-item-edits',
	static function ( WP_REST_Request $request ): array {
		$order = wc_get_order( (int) $request['id'] );
		$item  = current( $order->get_items() );

		switch ( $request['action'] ) {
			case 'add':
				$item = new WC_Order_Item_Product();
				$item->set_order_id( $order->get_id() );
				// Falls through to set the properties.
			case 'update':
				$item->set_props( $request['properties'] );
				$item->save();
				break;
			case 'updateMeta':
				wc_update_order_item_meta( $item->get_id(), $request['key'], $request['value'] );
				break;
			case 'delete':
				wc_delete_order_item( $item->get_id() );
				break;
			case 'removeAll':
				$order->remove_order_items( 'line_item' );
				// WooCommerce defers the removal until the next save, which here changes no order field.
				$order->save();
				break;
		}

		return array();
	}
);
