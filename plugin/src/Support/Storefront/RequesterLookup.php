<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

use Tillside\Connect\Format\Text;
use Tillside\Connect\Support\Requester;
use WC_Order;
use WP_User;

/** Verifies that the sender of the form may write about an order, and supplies the address that receives the mail. */
final class RequesterLookup {

	private const MAX_ORDER_COUNT = 50;

	/** @throws FormRefusal When no order has both values. The refusal does not say which one is wrong. */
	public static function find_guest( string $order_number, string $email ): Requester {
		$order_number = ltrim( $order_number, '# ' );

		// An order number is a filtered string. Numbering plugins map it to an id in the filter of WooCommerce's order-tracking form.
		$order_id = apply_filters( 'woocommerce_shortcode_order_tracking_order_id', $order_number );
		$orders   = array_merge( array( wc_get_order( absint( $order_id ) ) ), self::find_recent_orders( array( 'billing_email' => $email ) ) );

		foreach ( $orders as $order ) {
			if (
				$order instanceof WC_Order
				&& self::is_placed( $order )
				&& 0 === strcasecmp( ltrim( (string) $order->get_order_number(), '#' ), $order_number )
				&& 0 === strcasecmp( $order->get_billing_email(), $email )
			) {
				return new Requester( self::format_name( $order->get_formatted_billing_full_name() ), $order->get_billing_email(), 0, $order->get_id() );
			}
		}

		throw FormRefusal::for_form( __( 'We could not find an order with that number and email address. You can find both in your order confirmation email.', 'tillside-connect' ), 400 );
	}

	/**
	 * @param int $order_id 0 for a request about no order.
	 * @throws FormRefusal When `$order_id` is not an order of `$user`.
	 */
	public static function find_account_holder( WP_User $user, int $order_id ): Requester {
		if ( 0 !== $order_id && null === self::find_own_order( $user->ID, $order_id ) ) {
			throw FormRefusal::for_fields( array( 'order_id' => __( 'Choose one of your orders.', 'tillside-connect' ) ) );
		}

		$names = array( "{$user->first_name} {$user->last_name}", "{$user->get( 'billing_first_name' )} {$user->get( 'billing_last_name' )}", $user->display_name );
		$names = array_filter( array_map( array( self::class, 'format_name' ), $names ) );

		return new Requester( (string) reset( $names ), $user->user_email, $user->ID, $order_id );
	}

	/**
	 * Returns the user's recent orders, and `$selected_order_id` when it is an older one of theirs.
	 *
	 * @return array<int, WC_Order> Orders by id.
	 */
	public static function find_selectable_orders( int $user_id, int $selected_order_id ): array {
		$orders       = self::find_recent_orders( array( 'customer_id' => $user_id ) );
		$orders[]     = self::find_own_order( $user_id, $selected_order_id );
		$orders_by_id = array();
		foreach ( array_filter( $orders ) as $order ) {
			$orders_by_id[ $order->get_id() ] = $order;
		}

		return $orders_by_id;
	}

	private static function find_own_order( int $user_id, int $order_id ): ?WC_Order {
		$order = $order_id > 0 ? wc_get_order( $order_id ) : false;

		return $order instanceof WC_Order && self::is_placed( $order ) && $order->get_customer_id() === $user_id ? $order : null;
	}

	/**
	 * @param array<string, int|string> $filter Arguments of wc_get_orders().
	 * @return WC_Order[]
	 */
	private static function find_recent_orders( array $filter ): array {
		$arguments = array(
			'type'  => 'shop_order',
			'limit' => self::MAX_ORDER_COUNT,
		);

		return array_filter( (array) wc_get_orders( $filter + $arguments ), array( self::class, 'is_placed' ) );
	}

	private static function is_placed( WC_Order $order ): bool {
		return ! $order->has_status( array( 'trash', 'auto-draft', 'checkout-draft' ) );
	}

	private static function format_name( string $stored_name ): string {
		return Text::normalize_line( Text::decode( $stored_name ) );
	}
}
