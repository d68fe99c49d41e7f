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

	public function test_reads_each_run_of_digits() {
		$this->assertSame( array( 57, 2027 ), ( new OrderSearch( 'FF-0057/2027' ) )->get_integers() );
	}

	/**
	 * @testWith [" o'neil@example.com "]
	 *           ["Mara O’Neil <o’neil@example.com>"]
	 *           ["mailto:o'neil@example.com"]
	 */
	public function test_extracts_a_pasted_email( $text ) {
		$this->assertSame( "o'neil@example.com", ( new OrderSearch( $text ) )->get_email() );
	}

	public function test_reads_no_integer_from_a_name() {
		$this->assertSame( array(), ( new OrderSearch( 'Mara' ) )->get_integers() );
	}
}
