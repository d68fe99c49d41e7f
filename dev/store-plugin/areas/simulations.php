<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use Tillside\Connect\Rest\Api;
use WC_Order;
use WP_Error;
use WP_REST_Request;

const SIMULATIONS_OPTION = 'tillside_test_simulations';

/** Imitations of the plugins and databases of real stores, by switch name. */
const SIMULATIONS = array(
	'customStatus'   => __NAMESPACE__ . '\simulate_custom_status',
	'orderNumbering' => __NAMESPACE__ . '\simulate_order_numbering',
	'securityPlugin' => __NAMESPACE__ . '\simulate_security_plugin',
	'printedNotice'  => __NAMESPACE__ . '\simulate_printed_notice',
	'crashingSave'   => __NAMESPACE__ . '\simulate_crashing_save',
	'multiCurrency'  => __NAMESPACE__ . '\simulate_multi_currency',
	'utf8mb3Tables'  => __NAMESPACE__ . '\simulate_utf8mb3_tables',
);

function simulate_custom_status(): void {
	$label = 'Ready to collect';

	add_filter( 'wc_order_statuses', static fn( array $statuses ): array => $statuses + array( 'wc-awaiting-pickup' => $label ) );
	add_action(
		'init',
		static function () use ( $label ): void {
			register_post_status( 'wc-awaiting-pickup', array( 'label' => $label ) );
		}
	);
}

function simulate_order_numbering(): void {
	add_filter(
		'woocommerce_order_number',
		static fn( $number, WC_Order $order ) => $order->meta_exists( '_order_number' ) ? $order->get_meta( '_order_number' ) : $number,
		10,
		2
	);
}

function simulate_security_plugin(): void {
	add_filter(
		'rest_authentication_errors',
		static fn( $result ) => null !== $result || is_user_logged_in()
			? $result
			: new WP_Error( 'rest_login_required', 'The REST API is restricted to logged-in users.', array( 'status' => 401 ) )
	);
}

/** Prints only in Tillside's requests, so the routes that switch it off stay readable. */
function simulate_printed_notice(): void {
	$print_notice = static function (): void {
		// phpcs:ignore WordPress.Security -- Only compared with the namespace.
		if ( Api::is_own_route( $_GET['rest_route'] ?? null ) ) {
			echo "<br />\n<b>Notice</b>: Undefined index: id in <b>another-plugin.php</b> on line <b>12</b><br />\n";
		}
	};

	foreach ( array( 'plugins_loaded', 'init', 'rest_api_init', 'set_current_user', 'shutdown' ) as $hook_name ) {
		add_action( $hook_name, $print_notice );
	}
}

/** Like a fatal error, wp_die() runs no `catch` or `finally` block. */
function simulate_crashing_save(): void {
	add_action( 'woocommerce_before_product_object_save', static fn() => wp_die( 'Simulated crash.', '', 500 ) );
}

/** A multi-currency plugin treats a REST request as a shopper's, and applies the currency that its user last chose. */
function simulate_multi_currency(): void {
	add_filter( 'woocommerce_currency', static fn(): string => 'JPY' );
	add_filter( 'wc_get_price_decimals', '__return_zero' );
}

/** Makes wpdb refuse emoji, as it does in tables that predate utf8mb4. The plugin's own tables are newer. */
function simulate_utf8mb3_tables(): void {
	$get_charset = static fn( $charset, string $table ) => false === strpos( $table, 'tillside' ) ? 'utf8mb3' : $charset;

	add_filter( 'pre_get_table_charset', $get_charset, 10, 2 );
	add_filter( 'pre_get_col_charset', $get_charset, 10, 2 );
}

/** @return array<string, bool> */
function get_simulation_switches(): array {
	return (array) get_option( SIMULATIONS_OPTION, array() ) + array_fill_keys( array_keys( SIMULATIONS ), false );
}

function start_simulations(): void {
	// An autoloaded option spares each request a query, which the benchmark would count.
	add_option( SIMULATIONS_OPTION, array(), '', true );

	foreach ( array_intersect_key( SIMULATIONS, array_filter( get_simulation_switches() ) ) as $simulate ) {
		$simulate();
	}
}

// Changes the switches in the body, from the next request on. The response holds their previous values.
add_test_route(
	'POST',
	'/simulations',
	static function ( WP_REST_Request $request ): array {
		$previous_switches = get_simulation_switches();
		update_option( SIMULATIONS_OPTION, $request->get_json_params() + $previous_switches );

		return $previous_switches;
	}
);

start_simulations();
