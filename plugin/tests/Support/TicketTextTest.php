<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Support;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Support\TicketText;

final class TicketTextTest extends TestCase {

	public function test_body_keeps_angle_brackets(): void {
		$this->assertSame( 'Dogs <5 kg and >2 kg', TicketText::normalize_body( 'Dogs <5 kg and >2 kg' ) );
	}

	public function test_body_line_endings_become_line_feeds(): void {
		$this->assertSame( "a\nb\nc", TicketText::normalize_body( "a\r\nb\rc" ) );
	}

	public function test_body_loses_control_characters(): void {
		$this->assertSame( "a\tb", TicketText::normalize_body( "a\0\t\x1Bb" ) );
	}

	public function test_body_is_trimmed_of_unicode_white_space(): void {
		$this->assertSame( 'a  b', TicketText::normalize_body( "\u{FEFF}\u{00A0}\n a  b\u{3000}\n" ) );
	}

	public function test_body_keeps_the_valid_part_of_invalid_utf8(): void {
		$this->assertSame( "caf\u{FFFD} au lait", TicketText::normalize_body( "caf\xE9 au lait" ) );
	}

	public function test_body_keeps_a_joined_emoji(): void {
		$this->assertSame( "👩\u{200D}🌾", TicketText::normalize_body( "👩\u{200D}🌾" ) );
	}

	public function test_line_has_no_line_break(): void {
		$this->assertSame( 'Hello Bcc: x@example.com', TicketText::normalize_line( "Hello\r\nBcc:\u{2028}x@example.com" ) );
	}

	public function test_preview_is_cut_at_a_character_boundary(): void {
		$this->assertSame( str_repeat( '🧸', 140 ), TicketText::create_preview( str_repeat( '🧸', 141 ) ) );
	}

	public function test_encoded_punctuation_holds_no_markup_or_shortcode(): void {
		$this->assertSame( '&#60;b&#62;&#91;cart&#93;', TicketText::encode_punctuation( '<b>[cart]' ) );
	}

	public function test_encoded_punctuation_decodes_to_the_original(): void {
		$text = 'It\'s 10x20 -- "big"... &amp; :) 🧸';

		$this->assertSame( $text, html_entity_decode( TicketText::encode_punctuation( $text ), ENT_QUOTES, 'UTF-8' ) );
	}
}
