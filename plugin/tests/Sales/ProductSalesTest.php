<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Sales;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Sales\ProductSales;

final class ProductSalesTest extends TestCase {

	public function test_a_float_rounding_error_does_not_break_a_tie(): void {
		$sales = new ProductSales();
		$sales->add_totals( array( 9 => array( 1.0, 0.1, 1 ) ) );
		$sales->add_totals( array( 9 => array( 1.0, 0.2, 2 ) ) );
		$sales->add_totals( array( 4 => array( 1.0, 0.3, 3 ) ) );

		self::assertSame( array( 4, 9 ), array_column( $sales->get_top_products( 5 ), 'product_id' ) );
	}

	public function test_lines_without_a_product_are_listed_by_name_with_the_id_0(): void {
		$sales = new ProductSales();
		$sales->add_totals( array( 'name:Engraving' => array( 1.0, 5.0, 1 ) ) );
		$sales->add_totals( array( 'name:Repair' => array( 1.0, 8.0, 2 ) ) );

		self::assertSame( array( 0, 0 ), array_column( $sales->get_top_products( 5 ), 'product_id' ) );
	}

	public function test_a_product_keeps_its_latest_line_item(): void {
		$sales = new ProductSales();
		$sales->add_totals( array( 4 => array( 1.0, 5.0, 70 ) ) );
		$sales->add_totals( array( 4 => array( 1.0, 5.0, 30 ) ) );

		self::assertSame( array( 70 ), array_column( $sales->get_top_products( 5 ), 'item_id' ) );
	}
}
