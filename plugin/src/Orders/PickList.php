<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use WC_Order;
use WC_Order_Item_Product;

/**
 * The quantities still to pack for the oldest processing orders, summed by product and options.
 *
 * @phpstan-import-type Attribute from LineItemSerializer
 * @phpstan-type Group array{item: WC_Order_Item_Product, attributes: list<Attribute>, orders: array<int, array{id: int, number: string, quantity: float|int}>}
 */
final class PickList {

	private const MAX_ORDER_COUNT = 200;

	/** @return array<string, mixed> */
	public static function serialize(): array {
		$orders = OrderRepository::find_orders( OrderQuery::find_oldest_processing_ids( self::MAX_ORDER_COUNT ) );

		return array(
			'orderCount'      => count( $orders ),
			'totalOrderCount' => OrderQuery::count_processing(),
			'items'           => self::serialize_groups( self::group_items( $orders ) ),
		);
	}

	/**
	 * @param WC_Order[] $orders
	 * @return list<Group>
	 */
	private static function group_items( array $orders ): array {
		$groups = array();
		foreach ( $orders as $order ) {
			$refunded_quantities = LineItemSerializer::get_refunded_quantities( $order );
			foreach ( LineItemSerializer::get_items( $order ) as $item_id => $item ) {
				$quantity = $item->get_quantity() - ( $refunded_quantities[ $item_id ] ?? 0 );
				if ( $quantity <= 0 ) {
					continue;
				}

				$attributes = LineItemSerializer::serialize_attributes( $item );
				$key        = self::get_group_key( $item, $attributes );

				$groups[ $key ] ??= array(
					'item'       => $item,
					'attributes' => $attributes,
					'orders'     => array(),
				);

				$groups[ $key ]['orders'][ $order->get_id() ] = array(
					'id'       => $order->get_id(),
					'number'   => $order->get_order_number(),
					'quantity' => $quantity + ( $groups[ $key ]['orders'][ $order->get_id() ]['quantity'] ?? 0 ),
				);
			}
		}

		return array_values( $groups );
	}

	/**
	 * @param list<Group> $groups
	 * @return list<array<string, mixed>>
	 */
	private static function serialize_groups( array $groups ): array {
		$items    = array_column( $groups, 'item' );
		$products = LineItemSerializer::get_products( $items );

		$rows = array();
		foreach ( LineItemSerializer::serialize_products( $items, $products ) as $index => $product_fields ) {
			// A deleted product counts as physical: omitting it would lose part of a parcel.
			if ( isset( $products[ $index ] ) && $products[ $index ]->is_virtual() ) {
				continue;
			}

			$rows[] = $product_fields + array(
				'attributes' => $groups[ $index ]['attributes'],
				'quantity'   => array_sum( array_column( $groups[ $index ]['orders'], 'quantity' ) ),
				'orders'     => array_values( $groups[ $index ]['orders'] ),
			);
		}
		usort( $rows, static fn( array $first, array $second ): int => strnatcasecmp( self::get_sort_text( $first ), self::get_sort_text( $second ) ) );

		return $rows;
	}

	/** @param list<Attribute> $attributes */
	private static function get_group_key( WC_Order_Item_Product $item, array $attributes ): string {
		// Every deleted product has the id 0, so only the name tells them apart.
		$product_key = $item->get_product_id() > 0 ? $item->get_product_id() : $item->get_name();
		sort( $attributes );

		return (string) wp_json_encode( array( $product_key, $item->get_variation_id(), $attributes ) );
	}

	/** @param array{name: string, attributes: list<Attribute>} $item */
	private static function get_sort_text( array $item ): string {
		return remove_accents( implode( ',', array( $item['name'], ...array_column( $item['attributes'], 'value' ) ) ) );
	}
}
