<?php

declare( strict_types=1 );

namespace Tillside\StorePlugin;

add_event_routes( 'mail' );

add_filter(
	'pre_wp_mail',
	static function ( $result, array $mail ): bool {
		record_event(
			'mail',
			array(
				'to'      => implode( ', ', (array) $mail['to'] ),
				'subject' => $mail['subject'],
				'body'    => $mail['message'],
				'headers' => implode( "\r\n", (array) $mail['headers'] ),
			)
		);

		return true;
	},
	PHP_INT_MAX,
	2
);
