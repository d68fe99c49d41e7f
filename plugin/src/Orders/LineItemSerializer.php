<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Format\Money;
use Tillside\Connect\Format\Text;
use Tillside\Connect\Format\Thumbnails;
use WC_Order;
use WC_Order_Item_Product;
use WC_Product;
use WC_Product_Variation;

/**
 * @phpstan-type Attribute array{label: string, value: string}
 */
final class LineItemSerializer {

	/** @return list<array<string, mixed>> */
	public static function serialize_line_items( WC_Order $order ): array {
		$items               = self::get_items( $order );
		$products            = self::serialize_products( $items, self::get_products( $items ) );
		$refunded_quantities = self::get_refunded_quantities( $order );

		$line_items = array();
		foreach ( $items as $item_id => $item ) {
			$line_items[] = array( 'id' => $item_id ) + $products[ $item_id ] + array(
				'attributes'       => self::serialize_attributes( $item ),
				'quantity'         => (float) $item->get_quantity(),
				'refundedQuantity' => $refunded_quantities[ $item_id ] ?? 0,
				'unitPrice'        => Money::format( $order->get_item_subtotal( $item, false, false ) ),
				'total'            => Money::format( $item->get_subtotal() ),
			);
		}

		return $line_items;
	}

	/** @return array<int, WC_Order_Item_Product> By item id. */
	public static function get_items( WC_Order $order ): array {
		return array_filter( $order->get_items(), static fn( $item ): bool => $item instanceof WC_Order_Item_Product );
	}

	/**
	 * WC_Order::get_qty_refunded_for_item() would query the refunds again for each item.
	 *
	 * @return array<int, float> Positive quantities, by the id of the order's item.
	 */
	public static function get_refunded_quantities( WC_Order $order ): array {
		$quantities = array();
		foreach ( $order->get_refunds() as $refund ) {
			foreach ( $refund->get_items() as $refund_item ) {
				$item_id                = (int) $refund_item->get_meta( '_refunded_item_id' );
				$quantities[ $item_id ] = ( $quantities[ $item_id ] ?? 0 ) + abs( (float) $refund_item->get_quantity() );
			}
		}

		return $quantities;
	}

	/**
	 * @template Key of array-key
	 * @param array<Key, WC_Order_Item_Product> $items
	 * @return array<Key, WC_Product> Without the keys of the items whose product has been deleted.
	 */
	public static function get_products( array $items ): array {
		$products = array_map( static fn( WC_Order_Item_Product $item ) => $item->get_product(), $items );

		return array_filter( $products, static fn( $product ): bool => $product instanceof WC_Product );
	}

	/**
	 * @template Key of array-key
	 * @param array<Key, WC_Order_Item_Product> $items
	 * @param array<Key, WC_Product>            $products The result of get_products().
	 * @return array<Key, array{productId: int, variationId: int|null, name: string, sku: string|null, thumbnailUrl: string|null}>
	 */
	public static function serialize_products( array $items, array $products ): array {
		$thumbnail_urls = Thumbnails::get_urls( array_map( static fn( WC_Product $product ) => $product->get_image_id(), $products ) );

		$serialized_products = array();
		foreach ( $items as $key => $item ) {
			$product = $products[ $key ] ?? null;

			$serialized_products[ $key ] = array(
				'productId'    => $item->get_product_id(),
				'variationId'  => $item->get_variation_id() > 0 ? $item->get_variation_id() : null,
				'name'         => Text::decode( self::get_name( $item, $product ) ),
				'sku'          => null === $product ? null : Text::decode_optional( $product->get_sku() ),
				'thumbnailUrl' => null === $product ? null : $thumbnail_urls[ (int) $product->get_image_id() ] ?? null,
			);
		}

		return $serialized_products;
	}

	/** @return list<Attribute> The variation's options and the visible item meta, as in wp-admin. */
	public static function serialize_attributes( WC_Order_Item_Product $item ): array {
		$hidden_keys = (array) apply_filters( 'woocommerce_hidden_order_itemmeta', array() );

		$attributes = array();
		foreach ( $item->get_all_formatted_meta_data() as $meta ) {
			if ( ! in_array( $meta->key, $hidden_keys, true ) ) {
				$attributes[] = array(
					'label' => Text::convert_html( (string) $meta->display_key ),
					'value' => Text::convert_html( (string) $meta->display_value ),
				);
			}
		}

		return $attributes;
	}

	/** A variation's generated name, "Linen Shirt - Navy, M", repeats its attributes. */
	private static function get_name( WC_Order_Item_Product $item, ?WC_Product $product ): string {
		return $product instanceof WC_Product_Variation && $product->get_name() === $item->get_name() ? $product->get_title() : $item->get_name();
	}
}
