<?php

declare( strict_types=1 );

namespace Tillside\Connect\Tests\Sales;

use DateTimeImmutable;
use DateTimeZone;
use PHPUnit\Framework\TestCase;
use Tillside\Connect\Sales\Timeline;
use Tillside\Connect\Store\Period;

final class TimelineTest extends TestCase {

	public function test_a_day_that_starts_daylight_saving_time_has_23_hours(): void {
		self::assertCount( 23, (array) self::create_timeline( 'today', '2026-03-08 15:00:00' )->get_hours() );
	}

	public function test_a_day_that_ends_daylight_saving_time_has_25_hours(): void {
		self::assertCount( 25, (array) self::create_timeline( 'today', '2026-11-01 15:00:00' )->get_hours() );
	}

	public function test_the_last_hour_ends_at_midnight_after_a_half_hour_clock_change(): void {
		$timeline = self::create_timeline( 'today', '2026-10-04 15:00:00', 'Australia/Lord_Howe' );

		self::assertSame( $timeline->get_days()['2026-10-04']->end, max( array_column( (array) $timeline->get_hours(), 'end' ) ) );
	}

	public function test_boundaries_are_the_midnights_and_the_second_after_now_in_both_periods(): void {
		$expected_times = array(
			...array_map( static fn( int $day ): string => "2026-10-{$day} 00:00:00", range( 21, 27 ) ),
			'2026-10-27 09:30:01',
			...array_map( static fn( int $day ): string => "2026-10-{$day} 00:00:00", range( 28, 31 ) ),
			...array_map( static fn( int $day ): string => "2026-11-0{$day} 00:00:00", range( 1, 3 ) ),
			'2026-11-03 09:30:01',
		);

		self::assertSame(
			array_map( static fn( string $time ): int => self::create_time( $time )->getTimestamp(), $expected_times ),
			self::create_timeline( '7d', '2026-11-03 09:30:00' )->get_boundaries()
		);
	}

	public function test_boundaries_do_not_repeat_in_the_last_second_of_a_day(): void {
		self::assertCount( 49, self::create_timeline( 'today', '2026-06-10 23:59:59' )->get_boundaries() );
	}

	private static function create_timeline( string $period_name, string $now, string $time_zone = 'America/New_York' ): Timeline {
		return new Timeline( new Period( $period_name, self::create_time( $now, $time_zone ) ) );
	}

	private static function create_time( string $local_time, string $time_zone = 'America/New_York' ): DateTimeImmutable {
		return new DateTimeImmutable( $local_time, new DateTimeZone( $time_zone ) );
	}
}
