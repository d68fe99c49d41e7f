<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Products;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Products\StockRules;

final class StockRulesTest extends TestCase {

	/** @dataProvider provide_updates */
	public function test_reports_the_invalid_fields_of_an_update( array $input, string $current_source, string $resulting_source, array $expected_fields ): void {
		self::assertSame( $expected_fields, array_keys( StockRules::get_update_errors( $input, $current_source, $resulting_source ) ) );
	}

	public function provide_updates(): array {
		return array(
			'tracking enabled at zero'          => array( array( 'stockQuantity' => 0 ), 'untracked', 'own', array() ),
			'tracking enabled without quantity' => array( array(), 'untracked', 'own', array( 'stockQuantity' ) ),
			'shared stock without quantity'     => array( array(), 'parent', 'own', array( 'stockQuantity' ) ),
			'tracking already enabled'          => array( array(), 'own', 'own', array() ),
			'tracked quantity cleared'          => array( array( 'stockQuantity' => null ), 'own', 'own', array( 'stockQuantity' ) ),
			'untracked quantity cleared'        => array( array( 'stockQuantity' => null ), 'own', 'untracked', array() ),
			'quantity of untracked stock'       => array( array( 'stockQuantity' => 1 ), 'untracked', 'untracked', array( 'stockQuantity' ) ),
			'quantity of shared stock'          => array( array( 'stockQuantity' => 1 ), 'parent', 'parent', array( 'stockQuantity' ) ),
			'negative quantity'                 => array( array( 'stockQuantity' => -1 ), 'own', 'own', array( 'stockQuantity' ) ),
			'quantity over the limit'           => array( array( 'stockQuantity' => 1000000000 ), 'own', 'own', array( 'stockQuantity' ) ),
			'status of tracked stock'           => array( array( 'stockStatus' => 'instock' ), 'own', 'own', array( 'stockStatus' ) ),
			'status of shared stock'            => array( array( 'stockStatus' => 'instock' ), 'own', 'parent', array( 'stockStatus' ) ),
			'status as tracking is disabled'    => array( array( 'stockStatus' => 'instock' ), 'own', 'untracked', array() ),
		);
	}

	/** @dataProvider provide_adjustments */
	public function test_decides_whether_an_adjustment_is_allowed( string $source, ?int $quantity, int $quantity_delta, bool $is_allowed ): void {
		$error = StockRules::get_adjustment_error( $source, $quantity, $quantity_delta );

		self::assertSame( $is_allowed, null === $error );
	}

	public function provide_adjustments(): array {
		return array(
			'removal to zero'              => array( 'own', 3, -3, true ),
			'removal below zero'           => array( 'own', 3, -4, false ),
			'removal from null'            => array( 'own', null, -1, false ),
			'addition to null'             => array( 'own', null, 1, true ),
			'addition that stays negative' => array( 'own', -5, 2, true ),
			'addition over the limit'      => array( 'own', StockRules::MAX_QUANTITY, 1, false ),
			'zero'                         => array( 'own', 3, 0, false ),
			'shared stock'                 => array( 'parent', 3, 1, true ),
			'untracked stock'              => array( 'untracked', null, 1, false ),
		);
	}
}
