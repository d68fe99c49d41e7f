<?php
/**
 * The store's order statuses.
 *
 * @package Tillside\Connect
 */

declare(strict_types=1);

namespace Tillside\Connect\Orders;

use Automattic\WooCommerce\Utilities\OrderUtil;

/**
 * Defines which statuses make a row an order. Trash and checkout drafts do not.
 */
final class OrderStatuses {

	/**
	 * Returns the registered statuses, without the `wc-` prefix.
	 *
	 * @return string[]
	 */
	public static function get_slugs(): array {
		$slugs = array_map( array( OrderUtil::class, 'remove_status_prefix' ), array_keys( wc_get_order_statuses() ) );

		return array_values( array_diff( $slugs, array( 'checkout-draft' ) ) );
	}
}
