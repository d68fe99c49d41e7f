<?php

declare( strict_types=1 );

namespace Tillside\Connect\Admin;

final class AdminPage {
	public function register_hooks(): void {}
}
