<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

/** The Unix timestamps from `start` up to, but not including, `end`. */
final class TimeRange {

	public int $start;
	public int $end;

	public function __construct( int $start, int $end ) {
		$this->start = $start;
		$this->end   = $end;
	}
}
