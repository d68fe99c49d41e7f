<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Products;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Format\Text;
use Tillside\Connect\Products\Description;

final class DescriptionTest extends TestCase {

	/** @dataProvider provide_formats */
	public function test_detects_the_format( string $stored_description, string $expected_format ): void {
		self::assertSame( $expected_format, Description::detect_format( $stored_description ) );
	}

	public function provide_formats(): array {
		return array(
			'empty'                     => array( '', 'text' ),
			'paragraphs and breaks'     => array( '<p>One<br>two<BR /></p>', 'text' ),
			'less-than sign'            => array( 'Dogs <5 kg and >2 kg', 'text' ),
			'encoded tag'               => array( '&lt;b&gt;', 'text' ),
			'paragraph with attributes' => array( '<p class="lead">One</p>', 'html' ),
			'tag that starts with p'    => array( '<pre>One</pre>', 'html' ),
			'inline tag'                => array( 'One <b>two</b>', 'html' ),
			'block comment'             => array( '<!-- wp:paragraph --><p>One</p>', 'html' ),
			'shortcode'                 => array( '[gallery]', 'html' ),
		);
	}

	public function test_converts_paragraphs_to_editable_text(): void {
		self::assertSame( "Salt &\npepper\n\nMill", Description::get_editable_value( "<p>Salt &amp;<br />\npepper</p>\n<p>Mill</p>\n" ) );
	}

	public function test_keeps_the_source_of_markup(): void {
		$source = "<table>\r\n<tr><td>S &amp; M</td></tr></table> ";

		self::assertSame( $source, Description::get_editable_value( $source ) );
	}

	public function test_returns_saved_text_as_it_was_typed(): void {
		$text = "Type <b> or &amp; for \"dogs\" <5 kg\n\nIt’s 100%";

		self::assertSame( $text, Description::get_editable_value( Text::encode( $text ) ) );
	}

	/** @dataProvider provide_display_texts */
	public function test_removes_only_shortcode_tags_from_the_display_text( string $stored_description, string $expected_text ): void {
		self::assertSame( $expected_text, Description::get_display_text( $stored_description, array( 'gallery' ) ) );
	}

	public function provide_display_texts(): array {
		return array(
			'registered'       => array( '[gallery]Linen', 'Linen' ),
			'page builder'     => array( '[vc_row][vc_column]Linen[/vc_column][/vc_row]', 'Linen' ),
			'attributes'       => array( '[button url="/shop"]Linen', 'Linen' ),
			'enclosing'        => array( '[note]Linen[/note]', 'Linen' ),
			'text in brackets' => array( 'Size [M] weighs [about 2 kg]', 'Size [M] weighs [about 2 kg]' ),
		);
	}
}
