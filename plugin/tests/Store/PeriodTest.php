<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Store;

use DateTimeImmutable;
use DateTimeZone;
use PHPUnit\Framework\TestCase;
use Tillside\Connect\Store\Period;

final class PeriodTest extends TestCase {

	/**
	 * @testWith ["today", "2027-01-10T00:00:00+13:00"]
	 *           ["7d", "2027-01-04T00:00:00+13:00"]
	 *           ["30d", "2026-12-12T00:00:00+13:00"]
	 *           ["90d", "2026-10-13T00:00:00+13:00"]
	 */
	public function test_starts_at_a_local_midnight_and_includes_today( string $name, string $expected_start ): void {
		$period = $this->create_period( $name, '2027-01-09T11:30:00Z', 'Pacific/Auckland' );

		$this->assertSame( $expected_start, $period->get_start()->format( DATE_ATOM ) );
	}

	public function test_uses_a_fixed_offset(): void {
		$period = $this->create_period( 'today', '2027-01-09T18:20:00Z', '+05:45' );

		$this->assertSame( '2027-01-10T00:00:00+05:45', $period->get_start()->format( DATE_ATOM ) );
	}

	/**
	 * @testWith ["2027-03-14T17:00:00Z", 23]
	 *           ["2026-11-01T17:00:00Z", 25]
	 */
	public function test_a_day_with_a_clock_change_has_its_real_length( string $instant, int $expected_hours ): void {
		$period = $this->create_period( 'today', $instant, 'America/New_York' );

		$this->assertSame( $expected_hours * 3600, $period->get_end()->getTimestamp() - $period->get_start()->getTimestamp() );
	}

	public function test_a_day_whose_midnight_is_skipped_starts_at_its_first_instant(): void {
		$period = $this->create_period( 'today', '2019-09-08T15:00:00Z', 'America/Santiago' );

		$this->assertSame( '2019-09-08T01:00:00-03:00', $period->get_start()->format( DATE_ATOM ) );
	}

	public function test_day_boundaries_stay_at_midnight_across_a_clock_change(): void {
		$boundaries = $this->create_period( '7d', '2027-03-16T17:00:00Z', 'America/New_York' )->get_day_boundaries();

		$this->assertSame(
			array( '10 00:00', '11 00:00', '12 00:00', '13 00:00', '14 00:00', '15 00:00', '16 00:00', '17 00:00' ),
			array_map( static fn( DateTimeImmutable $boundary ): string => $boundary->format( 'd H:i' ), $boundaries )
		);
	}

	/**
	 * @testWith ["today"]
	 *           ["90d"]
	 */
	public function test_the_previous_period_ends_where_this_one_starts( string $name ): void {
		$period = $this->create_period( $name, '2027-03-15T04:30:00Z', 'America/New_York' );

		$this->assertEquals( $period->get_start(), $period->create_previous()->get_end() );
	}

	public function test_the_previous_period_has_the_same_wall_clock_time_across_a_clock_change(): void {
		$period = $this->create_period( '7d', '2027-03-16T18:06:00Z', 'America/New_York' );

		$this->assertSame( '2027-03-09T14:06:00-05:00', $period->create_previous()->get_now()->format( DATE_ATOM ) );
	}

	private function create_period( string $name, string $instant, string $time_zone ): Period {
		return new Period( $name, ( new DateTimeImmutable( $instant ) )->setTimezone( new DateTimeZone( $time_zone ) ) );
	}
}
