<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

/**
 * Interprets search text as an order number and as terms of a customer's name or email.
 */
final class OrderSearch {

	private string $text;

	public function __construct( string $text ) {
		// Pasted text can hold no-break spaces (Z) and invisible direction marks (Cf).
		$this->text = trim( (string) preg_replace( array( '/\p{Cf}/u', '/[\s\p{Z}]+/u' ), array( '', ' ' ), $text ) );
	}

	/**
	 * Returns whether the text has nothing to search for. A lone `#` is an order number that is still being typed.
	 */
	public function is_empty(): bool {
		return '' === trim( $this->text, '#, ' );
	}

	/**
	 * Returns the text as an order number, without a leading `#`.
	 */
	public function get_number(): string {
		return ltrim( $this->text, '# ' );
	}

	/**
	 * Returns the last run of digits as an integer (57 for `FF-0057`), or null without one. Numbering plugins build a number
	 * around the order id or a sequence value.
	 */
	public function get_serial_number(): ?int {
		return 1 === preg_match( '/([0-9]+)[^0-9]*$/', $this->text, $matches ) ? (int) $matches[1] : null;
	}

	/**
	 * Returns whether the text names the order, by its number or by its id.
	 */
	public function matches_order( int $order_id, string $order_number ): bool {
		return (string) $order_id === $this->get_number() || 0 === strcasecmp( ltrim( $order_number, '#' ), $this->get_number() );
	}

	/**
	 * Returns each term with the spellings in which a store can hold it.
	 *
	 * @return string[][]
	 */
	public function get_terms(): array {
		$terms = array_unique( array_diff( explode( ' ', str_replace( ',', ' ', $this->text ) ), array( '' ) ) );

		return array_map( array( self::class, 'get_spellings' ), array_values( $terms ) );
	}

	/**
	 * Phone keyboards type a typographic apostrophe, desktop keyboards a straight one, and some importers store entities.
	 *
	 * @return string[]
	 */
	private static function get_spellings( string $term ): array {
		$straight = str_replace( array( '’', '‘' ), "'", $term );

		return array_values( array_unique( array( $straight, str_replace( "'", '’', $straight ), htmlspecialchars( $straight, ENT_QUOTES ) ) ) );
	}
}
