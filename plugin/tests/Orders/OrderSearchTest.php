<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Orders;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Orders\OrderSearch;

final class OrderSearchTest extends TestCase {

	/**
	 * @testWith [""]
	 *           ["   "]
	 *           ["#"]
	 *           [" , "]
	 */
	public function test_is_empty_without_a_term( $text ) {
		$this->assertTrue( ( new OrderSearch( $text ) )->is_empty() );
	}

	/**
	 * @testWith ["FF-0057"]
	 *           ["#FF-0057"]
	 *           ["  # ff-0057 "]
	 *           ["\u200eFF-0057\u00a0"]
	 */
	public function test_matches_an_order_by_its_number( $text ) {
		$this->assertTrue( ( new OrderSearch( $text ) )->matches_order( 9120, 'FF-0057' ) );
	}

	public function test_matches_an_order_by_its_id() {
		$this->assertTrue( ( new OrderSearch( '#9120' ) )->matches_order( 9120, 'FF-0057' ) );
	}

	public function test_does_not_match_an_order_whose_id_is_only_part_of_the_text() {
		$this->assertFalse( ( new OrderSearch( 'FF-0057' ) )->matches_order( 57, 'FF-0003' ) );
	}

	public function test_reads_the_serial_number_from_the_last_digits() {
		$this->assertSame( 57, ( new OrderSearch( '2027-0057-EU' ) )->get_serial_number() );
	}

	public function test_has_no_serial_number_without_digits() {
		$this->assertNull( ( new OrderSearch( 'Mara' ) )->get_serial_number() );
	}

	public function test_splits_terms_at_whitespace_and_commas() {
		$this->assertSame( array( array( 'Quill' ), array( 'Mara' ) ), ( new OrderSearch( " Quill,\u{00a0}  Mara\n" ) )->get_terms() );
	}

	/**
	 * @testWith ["O'Neil"]
	 *           ["O’Neil"]
	 */
	public function test_spells_an_apostrophe_in_every_stored_form( $text ) {
		$this->assertSame( array( array( "O'Neil", 'O’Neil', 'O&#039;Neil' ) ), ( new OrderSearch( $text ) )->get_terms() );
	}
}
