<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use WC_Order_Item_Product;
use WC_Product;

/** The quantities still to pack for the oldest processing orders, summed by product and options. */
final class PickList {

	private const MAX_ORDER_COUNT = 200;

	/** @return array<string, mixed> */
	public static function serialize(): array {
		$orders      = OrderRepository::find_orders( OrderQuery::find_oldest_processing_ids( self::MAX_ORDER_COUNT ) );
		$rows        = array();
		$first_items = array();

		foreach ( $orders as $order ) {
			$refunded_quantities = LineItemSerializer::get_refunded_quantities( $order );
			foreach ( LineItemSerializer::get_items( $order ) as $item_id => $item ) {
				$quantity = $item->get_quantity() - ( $refunded_quantities[ $item_id ] ?? 0 );
				if ( $quantity <= 0 || self::is_virtual( $item ) ) {
					continue;
				}

				$attributes = LineItemSerializer::serialize_attributes( $item );
				$key        = self::get_group_key( $item, $attributes );

				$first_items[ $key ]      ??= $item;
				$rows[ $key ]['attributes'] = $attributes;

				$rows[ $key ]['orders'][ $order->get_id() ] = array(
					'id'       => $order->get_id(),
					'number'   => $order->get_order_number(),
					'quantity' => $quantity + ( $rows[ $key ]['orders'][ $order->get_id() ]['quantity'] ?? 0 ),
				);
			}
		}

		$items = array();
		foreach ( LineItemSerializer::serialize_products( $first_items ) as $key => $product ) {
			$items[] = $product + array(
				'attributes' => $rows[ $key ]['attributes'],
				'quantity'   => array_sum( array_column( $rows[ $key ]['orders'], 'quantity' ) ),
				'orders'     => array_values( $rows[ $key ]['orders'] ),
			);
		}
		usort( $items, static fn( array $first, array $second ): int => strnatcasecmp( self::get_sort_text( $first ), self::get_sort_text( $second ) ) );

		return array(
			'orderCount'      => count( $orders ),
			'totalOrderCount' => OrderQuery::count_processing(),
			'items'           => $items,
		);
	}

	/** A deleted product counts as physical: omitting it would lose part of a parcel. */
	private static function is_virtual( WC_Order_Item_Product $item ): bool {
		$product = $item->get_product();

		return $product instanceof WC_Product && $product->is_virtual();
	}

	/** @param list<array{label: string, value: string}> $attributes */
	private static function get_group_key( WC_Order_Item_Product $item, array $attributes ): string {
		// Every deleted product has the id 0, so only the name tells them apart.
		$product_key = $item->get_product_id() > 0 ? $item->get_product_id() : $item->get_name();
		sort( $attributes );

		return (string) wp_json_encode( array( $product_key, $item->get_variation_id(), $attributes ) );
	}

	/** @param array{name: string, attributes: list<array{label: string, value: string}>} $item */
	private static function get_sort_text( array $item ): string {
		return remove_accents( implode( ',', array( $item['name'], ...array_column( $item['attributes'], 'value' ) ) ) );
	}
}
