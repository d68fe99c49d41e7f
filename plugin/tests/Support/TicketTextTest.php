<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Support;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Support\TicketText;

final class TicketTextTest extends TestCase {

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
