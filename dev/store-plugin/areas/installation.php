<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use Tillside\Connect\Auth\KeyRepository;
use Tillside\Connect\Database\Schema;
use Tillside\Connect\Plugin;

// Runs uninstall.php but keeps the files, so the next request is the first of a new installation.
add_test_route(
	'POST',
	'/reinstall',
	static function (): array {
		require_once ABSPATH . 'wp-admin/includes/plugin.php';
		uninstall_plugin( Plugin::get_file() );

		return array();
	}
);

// A migration tool can copy the options without the plugin's tables.
add_test_route(
	'POST',
	'/keys/drop-table',
	static function (): array {
		Schema::drop_table( KeyRepository::TABLE );

		return array();
	}
);
