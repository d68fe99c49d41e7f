<?php

declare( strict_types=1 );

namespace Tillside\Connect;

use Automattic\WooCommerce\Utilities\FeaturesUtil;
use Tillside\Connect\Admin\AdminPage;
use Tillside\Connect\Database\Schema;
use Tillside\Connect\Rest\Api;

final class Plugin {

	public const VERSION = '1.0.0';

	public static function register_hooks(): void {
		$modules = self::create_modules();

		( new Api( $modules ) )->register_hooks();
		register_activation_hook( self::get_file(), array( Schema::class, 'reset_versions' ) );
		add_action( 'init', static fn() => Schema::upgrade( $modules ), -1 );
		add_action( 'before_woocommerce_init', array( self::class, 'declare_compatibility' ) );
		add_action(
			'woocommerce_loaded',
			static function () use ( $modules ): void {
				foreach ( $modules as $module ) {
					$module->register_hooks();
				}
				if ( is_admin() ) {
					( new AdminPage( $modules ) )->register_hooks();
				}
			}
		);
	}

	/** A declaration makes WooCommerce build its feature list, with a query, and no shop page reads it. */
	public static function declare_compatibility(): void {
		if ( is_admin() || wp_doing_cron() || defined( 'WP_CLI' ) || WC()->is_rest_api_request() ) {
			FeaturesUtil::declare_compatibility( 'custom_order_tables', self::get_file() );
		}
	}

	public static function uninstall(): void {
		if ( ! is_multisite() ) {
			Schema::uninstall( self::create_modules() );
			return;
		}

		$site_query = array(
			'fields' => 'ids',
			'number' => 0,
		);
		foreach ( get_sites( $site_query ) as $site_id ) {
			switch_to_blog( $site_id );
			Schema::uninstall( self::create_modules() );
			restore_current_blog();
		}
	}

	public static function get_file(): string {
		return dirname( __DIR__ ) . '/tillside-connect.php';
	}

	/** @return list<Module> */
	private static function create_modules(): array {
		return array(
			new Auth\AuthModule(),
			new Rest\RestModule(),
			new Store\StoreModule(),
			new Sales\SalesModule(),
			new Products\ProductsModule(),
			new Orders\OrdersModule(),
			new Payments\PaymentsModule(),
			new Support\SupportModule(),
		);
	}
}
