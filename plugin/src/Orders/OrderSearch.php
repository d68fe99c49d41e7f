<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Format\SearchTerms;

/**
 * Interprets search text as an order number and as terms of a customer's name or email.
 */
final class OrderSearch {

	/** @var list<list<string>> */
	private array $terms;

	private string $number;

	public function __construct( string $text ) {
		// The first spelling of a term is the term as typed, without the invisible characters of pasted text.
		$this->terms  = SearchTerms::parse( $text );
		$this->number = ltrim( implode( ' ', array_column( $this->terms, 0 ) ), '# ' );
	}

	/**
	 * Returns whether the text has nothing to search for. A lone `#` is an order number that is still being typed.
	 */
	public function is_empty(): bool {
		return '' === $this->number;
	}

	/**
	 * Returns the text as an order number, without a leading `#`.
	 */
	public function get_number(): string {
		return $this->number;
	}

	/**
	 * Returns the last run of digits as an integer (57 for `FF-0057`), or null without one. Numbering plugins build a number
	 * around the order id or a sequence value.
	 */
	public function get_serial_number(): ?int {
		return 1 === preg_match( '/([0-9]+)[^0-9]*$/', $this->number, $matches ) ? (int) $matches[1] : null;
	}

	/**
	 * Returns whether the text names the order, by its number or by its id.
	 */
	public function matches_order( int $order_id, string $order_number ): bool {
		return (string) $order_id === $this->number || 0 === strcasecmp( ltrim( $order_number, '#' ), $this->number );
	}

	/** @return list<list<string>> Each term's spellings. */
	public function get_terms(): array {
		return $this->terms;
	}
}
