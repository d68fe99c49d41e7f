<?php
/**
 * Plugin Name: Tillside Store Plugin (tests only)
 * Description: Captures mail and PHP notices, and lets tests change the store. It stops all email: install it only on a disposable store.
 * Version: 1.0.0
 * License: GPL-2.0-or-later
 * Requires PHP: 7.4
 */

declare( strict_types=1 );

namespace Tillside\StorePlugin;

defined( 'ABSPATH' ) || exit;

require_once __DIR__ . '/routes.php';
require_once __DIR__ . '/event-log.php';

install_event_table();

// Tests call this first and refuse a store without it, so they cannot write to a live shop.
add_test_route( 'GET', '/status', static fn(): array => array( 'isDisposable' => true ) );

foreach ( glob( __DIR__ . '/areas/*.php' ) as $tillside_area_file ) {
	require_once $tillside_area_file;
}
