<?php

declare( strict_types=1 );

namespace Tillside\Connect\Format;

final class SearchTerms {

	/**
	 * Splits search text into terms. A record matches when it contains one spelling of every term.
	 *
	 * @return list<list<string>> Each term's spellings.
	 */
	public static function parse( string $search ): array {
		// Pasted text can hold no-break spaces (Z) and invisible direction marks (Cf). U+200D joins emoji.
		$visible_text = (string) preg_replace( '/(?!\x{200D})\p{Cf}/u', '', $search );
		$terms        = (array) preg_split( '/[\s\p{Z},]+/u', $visible_text, -1, PREG_SPLIT_NO_EMPTY );

		return array_map( array( self::class, 'get_spellings' ), array_values( array_unique( array_map( 'strval', $terms ) ) ) );
	}

	/**
	 * Phone keyboards type typographic quotes and desktop keyboards straight ones. WordPress stores `&` and `<` raw
	 * or encoded, depending on who saved them, and some importers also encode quotes.
	 *
	 * @return list<string>
	 */
	private static function get_spellings( string $term ): array {
		$straight  = str_replace( array( '’', '‘', '”', '“' ), array( "'", "'", '"', '"' ), $term );
		$variants  = array( $term, $straight, str_replace( array( "'", '"' ), array( '’', '”' ), $straight ) );
		$spellings = array_merge( $variants, array_map( array( Text::class, 'encode' ), $variants ), array( htmlspecialchars( $straight, ENT_QUOTES ) ) );

		return array_values( array_unique( $spellings ) );
	}
}
