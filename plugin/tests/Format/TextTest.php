<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Format;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Format\Text;

final class TextTest extends TestCase {

	public function test_decodes_entities_once(): void {
		$this->assertSame( 'Salt & Pepper &lt;', Text::decode( 'Salt &amp; Pepper &amp;lt;' ) );
	}

	public function test_decoding_reverses_encoding(): void {
		$text = 'Kids’ "Room" 🧸 <5 kg &amp; >2 kg';

		$this->assertSame( $text, Text::decode( Text::encode( $text ) ) );
	}

	public function test_empty_optional_text_is_null(): void {
		$this->assertNull( Text::decode_optional( '' ) );
	}

	public function test_the_optional_text_zero_is_not_null(): void {
		$this->assertSame( '0', Text::decode_optional( '0' ) );
	}

	public function test_html_keeps_its_paragraphs_and_line_breaks(): void {
		$this->assertSame( "One\nTwo\n\nThree", Text::convert_html( "<p>One<br />\n<b>Two</b></p>\n<p>Three</p>" ) );
	}

	public function test_html_loses_its_scripts_and_comments(): void {
		$this->assertSame( 'Linen', Text::convert_html( '<!-- wp:html --><script>alert(1)</script>Linen' ) );
	}

	public function test_html_keeps_angle_brackets_that_are_not_tags(): void {
		$this->assertSame( 'Dogs <5 kg and >2 kg', Text::convert_html( 'Dogs <5 kg and >2 kg' ) );
	}

	public function test_multiline_text_keeps_angle_brackets(): void {
		$this->assertSame( 'Dogs <5 kg and >2 kg', Text::normalize_multiline( 'Dogs <5 kg and >2 kg' ) );
	}

	public function test_multiline_text_has_only_line_feeds(): void {
		$this->assertSame( "a\nb\nc\nd\ne", Text::normalize_multiline( "a\r\nb\rc\vd\u{2028}e" ) );
	}

	public function test_multiline_text_loses_control_characters(): void {
		$this->assertSame( "a\tb", Text::normalize_multiline( "a\0\t\x1Bb" ) );
	}

	public function test_multiline_text_is_trimmed_of_unicode_white_space(): void {
		$this->assertSame( 'a  b', Text::normalize_multiline( "\u{FEFF}\u{00A0}\n a  b\u{3000}\n" ) );
	}

	public function test_multiline_text_keeps_the_valid_part_of_invalid_utf8(): void {
		$this->assertSame( "caf\u{FFFD} au lait", Text::normalize_multiline( "caf\xE9 au lait" ) );
	}

	public function test_multiline_text_keeps_a_joined_emoji(): void {
		$this->assertSame( "👩\u{200D}🌾", Text::normalize_multiline( "👩\u{200D}🌾" ) );
	}

	public function test_line_has_no_line_break(): void {
		$this->assertSame( 'Hello Bcc: x@example.com', Text::normalize_line( "Hello\r\nBcc:\u{2028}x@example.com" ) );
	}

	public function test_trims_the_spaces_of_pasted_text(): void {
		$this->assertSame( 'Voilà  à', Text::trim( "\u{FEFF} Voilà  à\u{00A0}\n\u{200B}" ) );
	}
}
