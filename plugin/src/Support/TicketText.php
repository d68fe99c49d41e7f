<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use Tillside\Connect\Format\Text;

/**
 * Normalizes and encodes the text of subjects and messages.
 *
 * WordPress's sanitize_text_field() is not used, because it deletes everything between "<" and ">".
 */
final class TicketText {

	private const PREVIEW_LENGTH = 140;

	/** Converts line endings to LF, removes other control characters and trims Unicode white space. */
	public static function normalize_body( string $text ): string {
		// The round trip replaces invalid UTF-8 with U+FFFD, without the optional mbstring extension.
		$text = htmlspecialchars_decode( Text::encode( $text ), ENT_NOQUOTES );
		$text = (string) preg_replace( '/\r\n?/', "\n", $text );
		$text = (string) preg_replace( '/[^\P{Cc}\n\t]/u', '', $text );

		return Text::trim( $text );
	}

	/** Also collapses white space, so the result is safe in an email header. */
	public static function normalize_line( string $text ): string {
		return (string) preg_replace( '/\s+/u', ' ', self::normalize_body( $text ) );
	}

	public static function create_preview( string $body ): string {
		return mb_substr( self::normalize_line( $body ), 0, self::PREVIEW_LENGTH );
	}

	/**
	 * Encodes ASCII punctuation, and the "x" of "10x20", as HTML entities.
	 *
	 * Block themes run wptexturize() and convert_smilies() over shortcode output, textareas included, and page builders
	 * expand shortcodes in it again. None of them matches an entity, and esc_html() leaves entities unchanged.
	 */
	public static function encode_punctuation( string $text ): string {
		return (string) preg_replace_callback(
			'/[!-\/:-@\[-`{-~]|(?<=\d)x/',
			static fn( array $matches ): string => '&#' . ord( $matches[0] ) . ';',
			$text
		);
	}
}
