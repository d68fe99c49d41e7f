<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

use Tillside\Connect\Module;
use Tillside\Connect\Plugin;
use Tillside\Connect\Rest\Arguments;
use Tillside\Connect\Rest\Route;

final class SalesModule extends Module {

	public function get_name(): string {
		return 'sales';
	}

	public function create_routes(): array {
		$controller = new SalesController();
		$arguments  = array( 'period' => Arguments::PERIOD + array( 'default' => 'today' ) );

		return array(
			Route::create_get( '/dashboard', array( $controller, 'get_dashboard' ), $arguments + array( 'lowStockThreshold' => Arguments::LOW_STOCK_THRESHOLD ) ),
			Route::create_get( '/reports/sales', array( $controller, 'get_report' ), $arguments ),
		);
	}

	public function register_hooks(): void {
		( new LineItemObserver() )->register_hooks();

		// Line item edits are not observed while the plugin is inactive.
		register_deactivation_hook( Plugin::get_file(), static fn() => ProductSalesCache::delete_range( 0, PHP_INT_MAX ) );
	}

	public function get_schema_version(): int {
		return 1;
	}

	public function install_schema(): void {
		ProductSalesCache::install_table();
	}

	public function uninstall(): void {
		ProductSalesCache::drop_table();
	}
}
