<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Rest;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Rest\Cursor;
use Tillside\Connect\Rest\Page;

final class PageTest extends TestCase {

	public function test_no_rows_give_no_items(): void {
		$this->assertSame( array(), $this->create_page( array() )['items'] );
	}

	public function test_twenty_rows_are_the_last_page(): void {
		$this->assertNull( $this->create_page( range( 1, 20 ) )['nextCursor'] );
	}

	public function test_the_twenty_first_row_is_not_an_item(): void {
		$this->assertSame( range( 1, 20 ), $this->create_page( range( 1, 21 ) )['items'] );
	}

	public function test_the_cursor_holds_the_sort_values_of_the_last_item(): void {
		$this->assertSame( Cursor::encode( array( 20 ) ), $this->create_page( range( 1, 21 ) )['nextCursor'] );
	}

	private function create_page( array $ids ): array {
		return Page::create_envelope( $ids, static fn( int $id ): array => array( $id ), static fn( array $rows ): array => $rows );
	}
}
