<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Format;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Format\SearchTerms;

final class SearchTermsTest extends TestCase {

	public function test_splits_pasted_text_at_any_space(): void {
		self::assertSame( array( array( 'linen' ), array( 'tote' ) ), SearchTerms::parse( "\u{200E} linen\u{00A0}\ttote\n" ) );
	}

	public function test_has_no_terms_for_blank_text(): void {
		self::assertSame( array(), SearchTerms::parse( " \u{200B} " ) );
	}

	public function test_keeps_a_joined_emoji_whole(): void {
		self::assertSame( array( array( "👩\u{200D}🍳" ) ), SearchTerms::parse( "👩\u{200D}🍳" ) );
	}

	public function test_adds_the_encoded_spelling(): void {
		self::assertSame( array( array( '<5', '&lt;5' ) ), SearchTerms::parse( '<5' ) );
	}

	public function test_adds_each_spelling_of_an_apostrophe(): void {
		self::assertEqualsCanonicalizing( array( 'men’s', "men's", 'men&#039;s' ), SearchTerms::parse( 'men’s' )[0] );
	}
}
