<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Module;
use Tillside\Connect\Orders\Notes\NotesController;
use Tillside\Connect\Orders\Tracking\TrackingView;

final class OrdersModule extends Module {

	public function get_name(): string {
		return 'orders';
	}

	public function create_routes(): array {
		return array( ...( new OrdersController() )->create_routes(), ...( new NotesController() )->create_routes() );
	}

	public function register_hooks(): void {
		add_action( 'woocommerce_email_order_meta', array( TrackingView::class, 'render_in_email' ), 10, 3 );
		// Before WooCommerce's "Order again" button, which has the default priority.
		add_action( 'woocommerce_order_details_after_order_table', array( TrackingView::class, 'render_on_order_page' ), 5 );
	}
}
