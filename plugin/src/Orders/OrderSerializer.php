<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Format\Money;
use Tillside\Connect\Format\Text;
use Tillside\Connect\Format\Time;
use Tillside\Connect\Orders\Tracking\Tracking;
use Tillside\Connect\Store\OrderStatuses;
use WC_Order;
use WC_Order_Item_Coupon;
use WC_Order_Item_Fee;

final class OrderSerializer {

	/** @return array<string, mixed> */
	public static function serialize_summary( OrderRecord $record ): array {
		return array(
			'id'           => $record->id,
			'number'       => $record->number,
			'status'       => $record->status,
			'statusLabel'  => OrderStatuses::get_labels()[ $record->status ],
			'createdAt'    => Time::format_gmt( $record->created_at_gmt ),
			'customerName' => $record->get_customer_name(),
			'itemCount'    => $record->item_count,
			'total'        => Money::format( $record->total ),
			'currency'     => $record->currency,
		);
	}

	/** @return array<string, mixed> */
	public static function serialize_detail( OrderRecord $record ): array {
		$order      = OrderRepository::get_order( $record );
		$line_items = LineItemSerializer::serialize_line_items( $order );
		$tracking   = Tracking::find( $order );
		$phone      = Text::decode_optional( $order->get_billing_phone() ) ?? Text::decode_optional( $order->get_shipping_phone() );

		return self::serialize_summary( $record ) + self::serialize_totals( $order, $record->total, array_column( $line_items, 'total' ) ) + self::serialize_addresses( $order ) + array(
			'customer'       => array(
				'id'    => $order->get_customer_id() > 0 ? $order->get_customer_id() : null,
				'name'  => $record->get_customer_name(),
				'email' => $record->customer_email,
				'phone' => $phone,
			),
			'lineItems'      => $line_items,
			'couponCodes'    => array_map( static fn( WC_Order_Item_Coupon $coupon ): string => Text::decode( $coupon->get_code() ), array_values( $order->get_coupons() ) ),
			'shippingMethod' => Text::decode_optional( $order->get_shipping_method() ),
			'refundedTotal'  => Money::format( $record->refunded_total ),
			'customerNote'   => Text::decode_optional( $order->get_customer_note() ),
			'paymentMethod'  => $record->payment_method_title,
			'transactionId'  => $record->transaction_id,
			'paymentId'      => null === $record->payment_status ? null : (string) $record->id,
			'paymentStatus'  => $record->payment_status,
			'tracking'       => null === $tracking ? null : $tracking->serialize(),
			'adminUrl'       => $order->get_edit_order_url(),
		);
	}

	/**
	 * Each sum is over rounded amounts, so the rows that the app shows add up to WooCommerce's total.
	 *
	 * @param list<string> $line_totals
	 * @return array<string, mixed>
	 */
	private static function serialize_totals( WC_Order $order, float $total, array $line_totals ): array {
		$fees = array_map(
			static fn( WC_Order_Item_Fee $fee ): array => array(
				'name'  => Text::decode( $fee->get_name() ),
				'total' => Money::format( $fee->get_total() ),
			),
			array_values( $order->get_fees() )
		);

		$discount_total = Money::format( $order->get_discount_total() );
		$shipping_total = Money::format( $order->get_shipping_total() );
		$tax_total      = Money::format( $order->get_total_tax() );
		$charges        = array( ...$line_totals, ...array_column( $fees, 'total' ), $shipping_total, $tax_total );

		return array(
			'subtotal'           => Money::format( array_sum( $line_totals ) ),
			'discountTotal'      => $discount_total,
			'fees'               => $fees,
			'shippingTotal'      => $shipping_total,
			'taxTotal'           => $tax_total,
			'roundingAdjustment' => Money::format( (float) Money::format( $total ) - array_sum( $charges ) + (float) $discount_total ),
		);
	}

	/** @return array<string, mixed> */
	private static function serialize_addresses( WC_Order $order ): array {
		// WooCommerce 9.9 leaves this filter on after it sends an email, which would add the store's own country after a status change.
		add_filter( 'woocommerce_formatted_address_force_country_display', '__return_false', PHP_INT_MAX );
		$addresses = array(
			'billing'  => self::serialize_address( $order->get_address( 'billing' ), $order->get_formatted_billing_address() ),
			'shipping' => self::serialize_address( $order->get_address( 'shipping' ), $order->get_formatted_shipping_address() ),
		);
		remove_filter( 'woocommerce_formatted_address_force_country_display', '__return_false', PHP_INT_MAX );

		return $addresses;
	}

	/**
	 * @param array<string, string> $address        The result of WC_Order::get_address().
	 * @param string                $formatted_html The address in its country's format.
	 * @return array<string, mixed>|null Null when the order has no postal address, as for a download.
	 */
	private static function serialize_address( array $address, string $formatted_html ): ?array {
		if ( '' === $address['address_1'] . $address['address_2'] . $address['city'] . $address['postcode'] ) {
			return null;
		}

		return array(
			'name'           => Text::decode( trim( "{$address['first_name']} {$address['last_name']}" ) ),
			'company'        => Text::decode_optional( $address['company'] ),
			'line1'          => Text::decode( $address['address_1'] ),
			'line2'          => Text::decode_optional( $address['address_2'] ),
			'city'           => Text::decode( $address['city'] ),
			'region'         => Text::decode( $address['state'] ),
			'postcode'       => Text::decode( $address['postcode'] ),
			'country'        => $address['country'],
			'formattedLines' => explode( "\n", Text::convert_html( $formatted_html ) ),
		);
	}
}
