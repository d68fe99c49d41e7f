<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Rest;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Rest\ApiException;
use Tillside\Connect\Rest\Cursor;

final class CursorTest extends TestCase {

	private const DATE_AND_ID = array( Cursor::DATETIME, Cursor::INTEGER );

	public function test_decodes_the_values_that_were_encoded(): void {
		$cursor = Cursor::encode( array( '2027-01-10 14:06:00', 1482 ) );

		$this->assertSame( array( '2027-01-10 14:06:00', '1482' ), Cursor::decode( $cursor, self::DATE_AND_ID ) );
	}

	public function test_accepts_a_negative_integer(): void {
		$this->assertSame( array( '-3' ), Cursor::decode( Cursor::encode( array( -3 ) ), array( Cursor::INTEGER ) ) );
	}

	public function test_needs_no_escaping_in_a_url(): void {
		$cursor = Cursor::encode( array( '2027-01-10 14:06:00', 1482 ) );

		$this->assertSame( $cursor, rawurlencode( $cursor ) );
	}

	/**
	 * @testWith [null]
	 *           [""]
	 */
	public function test_an_absent_cursor_means_the_first_page( ?string $cursor ): void {
		$this->assertNull( Cursor::decode( $cursor, self::DATE_AND_ID ) );
	}

	/** @dataProvider provide_invalid_cursors */
	public function test_refuses_an_invalid_cursor( string $cursor ): void {
		$this->expectException( ApiException::class );

		Cursor::decode( $cursor, self::DATE_AND_ID );
	}

	public function provide_invalid_cursors(): array {
		return array(
			'not hexadecimal'        => array( 'next page' ),
			'odd length'             => array( 'abc' ),
			'too few values'         => array( Cursor::encode( array( 1482 ) ) ),
			'too many values'        => array( Cursor::encode( array( '2027-01-10 14:06:00', 1, 2 ) ) ),
			'values in wrong order'  => array( Cursor::encode( array( 1482, '2027-01-10 14:06:00' ) ) ),
			'month out of range'     => array( Cursor::encode( array( '2027-13-10 14:06:00', 1 ) ) ),
			'day not in the month'   => array( Cursor::encode( array( '2027-02-31 14:06:00', 1 ) ) ),
			'year 9999'              => array( Cursor::encode( array( '9999-12-31 23:59:59', 1 ) ) ),
			'text after the integer' => array( Cursor::encode( array( '2027-01-10 14:06:00', "1\n" ) ) ),
			'integer over 64 bits'   => array( Cursor::encode( array( '2027-01-10 14:06:00', '99999999999999999999' ) ) ),
		);
	}
}
