<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

use Tillside\Connect\Store\Period;

/** The time ranges over which a period's sales are summed. */
final class Timeline {

	private const HOUR_SECONDS = 3600;

	private Period $period;

	public function __construct( Period $period ) {
		$this->period = $period;
	}

	public function get_period(): Period {
		return $this->period;
	}

	public function create_previous(): self {
		return new self( $this->period->create_previous() );
	}

	/** Includes the current second, so an order counts as soon as it is created. */
	public function get_elapsed(): TimeRange {
		return new TimeRange( $this->period->get_start()->getTimestamp(), $this->period->get_now()->getTimestamp() + 1 );
	}

	/** @return array<string, TimeRange> Whole days by local date. */
	public function get_days(): array {
		$midnights = $this->period->get_day_boundaries();

		$days = array();
		foreach ( array_slice( $midnights, 0, -1 ) as $index => $midnight ) {
			$days[ $midnight->format( 'Y-m-d' ) ] = new TimeRange( $midnight->getTimestamp(), $midnights[ $index + 1 ]->getTimestamp() );
		}

		return $days;
	}

	/** @return list<TimeRange>|null The 23 to 25 hours of a one-day period; null for a longer period. */
	public function get_hours(): ?array {
		if ( $this->period->get_day_count() > 1 ) {
			return null;
		}

		$end   = $this->period->get_end()->getTimestamp();
		$hours = array();
		for ( $start = $this->period->get_start()->getTimestamp(); $start < $end; $start += self::HOUR_SECONDS ) {
			$hours[] = new TimeRange( $start, min( $start + self::HOUR_SECONDS, $end ) );
		}

		return $hours;
	}

	/**
	 * Returns the edges of every range of this period and the previous one, up to now.
	 *
	 * @return non-empty-list<int> Ascending timestamps.
	 */
	public function get_boundaries(): array {
		$end   = $this->get_elapsed()->end;
		$edges = array();
		foreach ( array( $this->create_previous(), $this ) as $timeline ) {
			$edges[] = $timeline->get_elapsed()->end;
			foreach ( $timeline->get_hours() ?? $timeline->get_days() as $range ) {
				$edges[] = $range->start;
			}
		}

		$boundaries = array_filter( array_unique( $edges ), static fn( int $edge ): bool => $edge < $end );
		sort( $boundaries );
		$boundaries[] = $end;

		return $boundaries;
	}
}
