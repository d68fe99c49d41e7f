<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

use Tillside\Connect\Support\Templates;
use WC_Order;

/** The "Get help" link under an order's details, in My account and on the order confirmation page. */
final class HelpLink {

	private const ORDER_ID_PARAMETER     = 'tillside_order_id';
	private const ORDER_NUMBER_PARAMETER = 'tillside_order_number';

	public function register_hooks(): void {
		add_action( 'woocommerce_order_details_after_order_table', array( $this, 'output_link' ) );
	}

	/** @param mixed $order Themes override the template that passes it, and a TypeError would break the order confirmation. */
	public function output_link( $order ): void {
		$page_url = SupportPage::find_url();
		if ( null === $page_url || ! $order instanceof WC_Order ) {
			return;
		}

		$link_url = is_user_logged_in()
			? add_query_arg( self::ORDER_ID_PARAMETER, $order->get_id(), $page_url )
			: add_query_arg( self::ORDER_NUMBER_PARAMETER, rawurlencode( (string) $order->get_order_number() ), $page_url );
		Templates::output( 'help-link.php', array( 'link_url' => $link_url ) );
	}

	/** Returns an empty form that holds the order of the link, when the customer followed one. */
	public static function create_initial_input(): FormInput {
		$query = wp_unslash( $_GET ); // phpcs:ignore WordPress.Security.NonceVerification.Recommended -- Only prefills the form.

		return new FormInput( wp_array_slice_assoc( $query, array( self::ORDER_ID_PARAMETER, self::ORDER_NUMBER_PARAMETER ) ) );
	}
}
