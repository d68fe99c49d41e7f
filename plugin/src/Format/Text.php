<?php

declare( strict_types=1 );

namespace Tillside\Connect\Format;

final class Text {

	/** WordPress stores "Salt & Pepper" raw or encoded, depending on who saved it. */
	public static function decode( ?string $stored_text ): string {
		return html_entity_decode( (string) $stored_text, ENT_QUOTES | ENT_HTML5, 'UTF-8' );
	}

	public static function decode_optional( ?string $stored_text ): ?string {
		return null === $stored_text || '' === $stored_text ? null : self::decode( $stored_text );
	}

	/** Encodes text for a field that WordPress prints as HTML. Unlike sanitizing, it loses no character. */
	public static function encode( string $text ): string {
		return htmlspecialchars( $text, ENT_NOQUOTES | ENT_SUBSTITUTE, 'UTF-8' );
	}

	/** Keeps line breaks and paragraphs, and a `<` that opens no tag, as in "dogs <5 kg". */
	public static function convert_html( string $html ): string {
		$replacements = array(
			'#\r\n?#'                                     => "\n",
			'#<(script|style)\b.*?</\1>|<!--.*?-->#is'    => '',
			'#<br\s*/?>\n?|</(li|tr)>\s*#i'               => "\n",
			'#</(p|div|h[1-6]|ul|ol|table|blockquote)>#i' => "\n\n",
			'#</t[dh]>#i'                                 => ' ',
			'#</?[a-z][^<>]*>#i'                          => '',
			'#[ \t]+\n#'                                  => "\n",
			'#\n{3,}#'                                    => "\n\n",
		);

		return self::trim( self::decode( preg_replace( array_keys( $replacements ), $replacements, $html ) ) );
	}

	/**
	 * Converts every kind of line break to LF, removes other control characters except tabs, and trims.
	 * sanitize_textarea_field() would also delete everything between "<" and ">".
	 */
	public static function normalize_multiline( string $text ): string {
		// The round trip replaces invalid UTF-8 with U+FFFD, without the optional mbstring extension.
		$text = htmlspecialchars_decode( self::encode( $text ), ENT_NOQUOTES );
		$text = (string) preg_replace( '/\R/u', "\n", $text );
		$text = (string) preg_replace( '/[^\P{Cc}\n\t]/u', '', $text );

		return self::trim( $text );
	}

	/** Also collapses white space, so the result is safe in an email header. */
	public static function normalize_line( string $text ): string {
		return (string) preg_replace( '/\s+/u', ' ', self::normalize_multiline( $text ) );
	}

	/** Also removes the non-breaking and zero-width spaces that pasted text carries. */
	public static function trim( string $text ): string {
		$space = '[\s\x{00A0}\x{200B}\x{FEFF}]';

		return preg_replace( "/^{$space}+|(?<!{$space}){$space}++$/uD", '', $text ) ?? trim( $text );
	}
}
