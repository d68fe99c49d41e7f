<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Format\Text;

/** A stored description is edited as plain text only when that conversion cannot lose markup. */
final class Description {

	public const TEXT = 'text';
	public const HTML = 'html';

	/** @return self::TEXT|self::HTML */
	public static function detect_format( string $stored_description ): string {
		$without_paragraphs = (string) preg_replace( '#</?p\s*>|<br\s*/?>#i', ' ', $stored_description );

		// Matches a shortcode, a comment and any other tag, but not the `<` of "dogs <5 kg".
		return 1 === preg_match( '#\[|<[a-z/!?]#i', $without_paragraphs ) ? self::HTML : self::TEXT;
	}

	public static function get_editable_value( string $stored_description ): string {
		return self::TEXT === self::detect_format( $stored_description ) ? Text::convert_html( $stored_description ) : $stored_description;
	}

	/**
	 * Removes markup and shortcode tags, and keeps the text that a shortcode encloses.
	 *
	 * @param list<int|string> $shortcode_names The registered shortcodes. Page builders often register theirs only on
	 *                                          storefront pages, so a tag also counts when its syntax is unmistakable.
	 */
	public static function get_display_text( string $stored_description, array $shortcode_names ): string {
		$without_shortcodes = preg_replace_callback(
			'#\[(/?)([a-z][\w-]*)([^\[\]]*)\]#i',
			static function ( array $matches ) use ( $stored_description, $shortcode_names ): string {
				list( $tag, $closing_slash, $name, $attributes ) = $matches;

				$is_shortcode = '' !== $closing_slash
					|| in_array( $name, $shortcode_names, true )
					|| false !== strpos( $name, '_' )
					|| 1 === preg_match( '#\w=["\'\w]#', $attributes )
					|| false !== strpos( $stored_description, "[/{$name}]" );

				return $is_shortcode ? '' : $tag;
			},
			$stored_description
		);

		return Text::convert_html( $without_shortcodes ?? $stored_description );
	}
}
