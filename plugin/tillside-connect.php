<?php
/**
 * Plugin Name: Tillside Connect
 * Description: Connects your store to the Tillside phone app: sales, orders, products, payments and customer support.
 * Version: 1.0.0
 * Author: Tillside
 * License: GPL-2.0-or-later
 * License URI: https://www.gnu.org/licenses/gpl-2.0.html
 * Text Domain: tillside-connect
 * Requires at least: 6.7
 * Requires PHP: 7.4
 * Requires Plugins: woocommerce
 * WC requires at least: 9.9
 * WC tested up to: 11.4
 */

declare( strict_types=1 );

defined( 'ABSPATH' ) || exit;

require_once __DIR__ . '/autoload.php';

Tillside\Connect\Plugin::register_hooks();
