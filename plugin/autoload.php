<?php

declare( strict_types=1 );

defined( 'ABSPATH' ) || exit;

spl_autoload_register(
	static function ( string $class_name ): void {
		$prefix = 'Tillside\\Connect\\';
		if ( 0 !== strpos( $class_name, $prefix ) ) {
			return;
		}

		$path = __DIR__ . '/src/' . strtr( substr( $class_name, strlen( $prefix ) ), '\\', '/' ) . '.php';
		if ( is_file( $path ) ) {
			require $path;
		}
	}
);
