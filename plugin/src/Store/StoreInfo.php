<?php

declare( strict_types=1 );

namespace Tillside\Connect\Store;

use Tillside\Connect\Format\Text;
use Tillside\Connect\Format\Time;
use Tillside\Connect\Plugin;
use Tillside\Connect\Rest\Api;

final class StoreInfo {

	/** @return array<string, mixed> */
	public static function serialize(): array {
		$max_upload_bytes = wp_max_upload_size();
		$status_labels    = OrderStatuses::get_labels();

		return array(
			'apiVersion'               => Api::VERSION,
			'pluginVersion'            => Plugin::VERSION,
			'storeName'                => self::get_name(),
			'homeUrl'                  => home_url(),
			'adminUrl'                 => admin_url(),
			'serverTime'               => Time::format( current_datetime() ),
			'maxUploadBytes'           => $max_upload_bytes > 0 ? $max_upload_bytes : null,
			'isStockManagementEnabled' => 'yes' === get_option( 'woocommerce_manage_stock' ),
			'currency'                 => Currency::serialize(),
			'orderStatuses'            => array_map(
				static fn( $slug, string $label ): array => array(
					'slug'  => (string) $slug,
					'label' => $label,
				),
				array_keys( $status_labels ),
				$status_labels
			),
		);
	}

	/** The site title can be empty, and the app lists stores by name. */
	private static function get_name(): string {
		$title = Text::trim( Text::decode( get_bloginfo( 'name' ) ) );

		return '' === $title ? (string) wp_parse_url( home_url(), PHP_URL_HOST ) : $title;
	}
}
