<?php

declare( strict_types=1 );

namespace Tillside\Connect\Store;

use DateTimeImmutable;
use DateTimeZone;

/** The last N calendar days of the store, today included. A day has 23 to 25 hours. */
final class Period {

	public const NAMES = array( 'today', '7d', '30d', '90d' );

	private const DAY_COUNTS = array(
		'today' => 1,
		'7d'    => 7,
		'30d'   => 30,
		'90d'   => 90,
	);

	private string $name;
	private DateTimeImmutable $now;

	/**
	 * @param string            $name One of NAMES.
	 * @param DateTimeImmutable $now  In the store's time zone.
	 */
	public function __construct( string $name, DateTimeImmutable $now ) {
		$this->name = $name;
		$this->now  = $now;
	}

	public static function create_current( string $name ): self {
		return new self( $name, current_datetime() );
	}

	/** The preceding N days, whose get_now() has the same wall-clock time as this period's. */
	public function create_previous(): self {
		return new self( $this->name, $this->create_local_time( -$this->get_day_count(), $this->now->format( 'H:i:s' ) ) );
	}

	public function get_name(): string {
		return $this->name;
	}

	public function get_day_count(): int {
		return self::DAY_COUNTS[ $this->name ];
	}

	/** The local midnight that starts the first day. */
	public function get_start(): DateTimeImmutable {
		return $this->create_local_time( 1 - $this->get_day_count(), '00:00:00' );
	}

	public function get_now(): DateTimeImmutable {
		return $this->now;
	}

	/** The local midnight that follows the last day. */
	public function get_end(): DateTimeImmutable {
		return $this->create_local_time( 1, '00:00:00' );
	}

	/** @return list<DateTimeImmutable> N + 1 local midnights, from get_start() to get_end(). */
	public function get_day_boundaries(): array {
		return array_map(
			fn( int $day_offset ): DateTimeImmutable => $this->create_local_time( $day_offset, '00:00:00' ),
			range( 1 - $this->get_day_count(), 1 )
		);
	}

	/** The date is computed in UTC, where no clock change can move it to another day. */
	private function create_local_time( int $day_offset, string $wall_clock_time ): DateTimeImmutable {
		$date = new DateTimeImmutable( "{$this->now->format( 'Y-m-d' )} {$day_offset} days", new DateTimeZone( 'UTC' ) );

		return new DateTimeImmutable( "{$date->format( 'Y-m-d' )} {$wall_clock_time}", $this->now->getTimezone() );
	}
}
