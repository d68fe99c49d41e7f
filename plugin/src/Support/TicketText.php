<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use Tillside\Connect\Format\Text;

/** Prepares subjects and messages for display. */
final class TicketText {

	private const PREVIEW_LENGTH = 140;

	public static function create_preview( string $body ): string {
		return mb_substr( Text::normalize_line( $body ), 0, self::PREVIEW_LENGTH );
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
