<?php

declare( strict_types=1 );

namespace Tillside\Connect\Payments;

use Tillside\Connect\Module;

final class PaymentsModule extends Module {

	public function get_name(): string {
		return 'payments';
	}

	public function create_routes(): array {
		return ( new PaymentsController() )->create_routes();
	}
}
