<?php

declare( strict_types=1 );

namespace Tillside\Connect\Store;

use Tillside\Connect\Format\Text;

/** The database stores a status as `wc-processing`; the API's slug is `processing`. */
final class OrderStatuses {

	/** @return array<string, string> Labels by slug. A checkout draft is not an order, so it is omitted. */
	public static function get_labels(): array {
		$labels = array();
		foreach ( wc_get_order_statuses() as $stored_status => $label ) {
			$labels[ self::to_slug( (string) $stored_status ) ] = Text::convert_html( (string) $label );
		}
		unset( $labels['checkout-draft'] );

		return $labels;
	}

	public static function to_slug( string $stored_status ): string {
		return (string) preg_replace( '/^wc-/', '', $stored_status );
	}
}
