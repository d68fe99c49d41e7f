<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Format\SearchTerms;

/**
 * Interprets search text as an order number, an email address and the terms of a name.
 */
final class OrderSearch {

	/** @var list<list<string>> */
	private array $terms;

	private string $text;

	public function __construct( string $text ) {
		// The first spelling of a term is the term as typed, without the invisible characters of pasted text.
		$this->terms = SearchTerms::parse( $text );
		$this->text  = ltrim( implode( ' ', array_column( $this->terms, 0 ) ), '# ' );
	}

	/**
	 * Returns whether the text has nothing to search for. A lone `#` is an order number that is still being typed.
	 */
	public function is_empty(): bool {
		return '' === $this->text;
	}

	/**
	 * Returns the text with single spaces and without a leading `#`.
	 */
	public function get_text(): string {
		return $this->text;
	}

	/**
	 * Returns each run of digits: 57 and 2027 for `FF-0057/2027`. Numbering plugins build a number around the order id or a
	 * sequence value.
	 *
	 * @return list<int>
	 */
	public function get_integers(): array {
		preg_match_all( '/[0-9]+/', $this->text, $matches );

		return array_map( 'intval', $matches[0] );
	}

	/**
	 * Returns whether the text names the order, by its number or by its id.
	 */
	public function matches_order( int $order_id, string $order_number ): bool {
		return (string) $order_id === $this->text || 0 === strcasecmp( ltrim( $order_number, '#' ), $this->text );
	}

	/**
	 * Returns the email address that the text holds, as in "Mara Quill <mara@example.com>", or null without an `@`.
	 * The address can be incomplete.
	 */
	public function get_email(): ?string {
		return 1 === preg_match( '/[^\s<>:"(]*@[^\s<>")]*/u', $this->text, $matches ) ? str_replace( '’', "'", $matches[0] ) : null;
	}

	public function can_be_name(): bool {
		return 1 === preg_match( '/\D/', $this->text );
	}

	/** @return list<list<string>> Each term's spellings. */
	public function get_terms(): array {
		return $this->terms;
	}
}
