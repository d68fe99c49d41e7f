<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

/** Renders the files in templates/support. A theme overrides one by copying it to its `tillside-connect/support` directory. */
final class Templates {

	/** @param array<string, mixed> $variables The template's variables by name. */
	public static function render( string $template_name, array $variables ): string {
		return wc_get_template_html( 'support/' . $template_name, $variables, 'tillside-connect/', dirname( __DIR__, 2 ) . '/templates/' );
	}

	/** @param array<string, mixed> $variables The template's variables by name. */
	public static function output( string $template_name, array $variables ): void {
		echo self::render( $template_name, $variables ); // phpcs:ignore WordPress.Security.EscapeOutput.OutputNotEscaped -- Each template escapes its values.
	}
}
