<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Products;

use PHPUnit\Framework\TestCase;
use Tillside\Connect\Products\PriceRules;

final class PriceRulesTest extends TestCase {

	/** @dataProvider provide_formatted_prices */
	public function test_formats_a_price_without_rounding( string $price, int $store_decimals, string $expected_price ): void {
		self::assertSame( $expected_price, PriceRules::format( $price, $store_decimals ) );
	}

	public function provide_formatted_prices(): array {
		return array(
			'padded'              => array( '24', 2, '24.00' ),
			'no leading zero'     => array( '.5', 2, '0.50' ),
			'lookup table value'  => array( '19.9000', 2, '19.90' ),
			'entered without tax' => array( '8.3333', 2, '8.3333' ),
			'KWD'                 => array( '3.125', 3, '3.125' ),
			'JPY'                 => array( '1500', 0, '1500' ),
			'longest'             => array( '99999999999.999', 3, '99999999999.999' ),
		);
	}

	/** @dataProvider provide_updates */
	public function test_reports_the_invalid_fields( array $input, array $stored_prices, array $expected_fields ): void {
		self::assertSame( $expected_fields, array_keys( PriceRules::get_errors( $input, $stored_prices[0], $stored_prices[1], 2 ) ) );
	}

	public function provide_updates(): array {
		return array(
			'zero'                                => array( array( 'regularPrice' => '0' ), array( '10', '' ), array() ),
			'trailing zeros'                      => array( array( 'regularPrice' => '1.500' ), array( '10', '' ), array() ),
			'three decimals'                      => array( array( 'regularPrice' => '1.299' ), array( '10', '' ), array( 'regularPrice' ) ),
			'negative'                            => array( array( 'regularPrice' => '-1' ), array( '10', '' ), array( 'regularPrice' ) ),
			'comma'                               => array( array( 'regularPrice' => '19,90' ), array( '10', '' ), array( 'regularPrice' ) ),
			'exponent'                            => array( array( 'regularPrice' => '1e3' ), array( '10', '' ), array( 'regularPrice' ) ),
			'trailing line break'                 => array( array( 'regularPrice' => "1\n" ), array( '10', '' ), array( 'regularPrice' ) ),
			'twelve digits'                       => array( array( 'regularPrice' => '100000000000' ), array( '10', '' ), array( 'regularPrice' ) ),
			'regular price down to the sale'      => array( array( 'regularPrice' => '8.00' ), array( '10', '8' ), array( 'salePrice' ) ),
			'sale price compared as a number'     => array( array( 'salePrice' => '9' ), array( '10', '' ), array() ),
			'sale price equal to regular'         => array( array( 'salePrice' => '10.00' ), array( '10', '' ), array( 'salePrice' ) ),
			'sale price without regular'          => array( array( 'salePrice' => '0' ), array( '', '' ), array( 'salePrice' ) ),
			'stored price with too many decimals' => array( array( 'salePrice' => '8' ), array( '8.3333', '' ), array() ),
			'cleared sale price'                  => array( array( 'salePrice' => null ), array( '10', '12' ), array() ),
		);
	}

	public function test_accepts_as_many_decimals_as_the_store_has(): void {
		self::assertSame( array(), PriceRules::get_errors( array( 'regularPrice' => '3.125' ), '', '', 3 ) );
	}

	public function test_accepts_two_decimals_in_a_store_without_decimals(): void {
		self::assertSame( array(), PriceRules::get_errors( array( 'regularPrice' => '1363.64' ), '', '', 0 ) );
	}
}
