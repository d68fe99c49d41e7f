<?php

declare( strict_types=1 );

namespace Tillside\Connect\Store;

use Tillside\Connect\Module;
use Tillside\Connect\Rest\Route;

final class StoreModule extends Module {

	public function get_name(): string {
		return 'store';
	}

	public function create_routes(): array {
		return array( Route::create_get( '/status', array( StoreInfo::class, 'serialize' ) ) );
	}
}
