<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

use ArrayObject;

add_event_routes( 'notices' );

/** Notices are written at shutdown, because one can be raised in the middle of a wpdb call. */
function capture_notices(): void {
	$messages = new ArrayObject();

	// phpcs:ignore WordPress.PHP.DevelopmentFunctions
	set_error_handler(
		static function ( int $level, string $message, string $file, int $line ) use ( $messages ): bool {
			// phpcs:ignore WordPress.PHP -- Reads the level, which the @ operator lowers.
			if ( error_reporting() & $level ) {
				$messages[] = "{$message} in {$file}:{$line}";
			}

			return false;
		}
	);

	register_shutdown_function(
		static function () use ( $messages ): void {
			$last_error = error_get_last();
			if ( null !== $last_error && E_ERROR === $last_error['type'] ) {
				$messages[] = $last_error['message'];
			}
			foreach ( $GLOBALS['EZSQL_ERROR'] ?? array() as $database_error ) {
				// dbDelta() detects a missing table by letting DESCRIBE fail.
				if ( 0 !== strpos( $database_error['query'], 'DESCRIBE ' ) ) {
					$messages[] = "{$database_error['error_str']} in {$database_error['query']}";
				}
			}

			foreach ( $messages as $message ) {
				record_event(
					'notices',
					array(
						'message'    => $message,
						'requestUri' => esc_url_raw( wp_unslash( $_SERVER['REQUEST_URI'] ?? '' ) ),
					)
				);
			}
		}
	);
}

capture_notices();
