<?php

declare( strict_types=1 );

require_once dirname( __DIR__ ) . '/vendor/autoload.php';

/** The unit tests run without WordPress, and translation is the only part of it that pure logic calls. */
function __( string $text ): string {
	return $text;
}
