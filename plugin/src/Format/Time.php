<?php

declare( strict_types=1 );

namespace Tillside\Connect\Format;

use DateTimeImmutable;
use DateTimeInterface;
use DateTimeZone;

final class Time {

	/** Returns ISO 8601 with the store's offset at that instant. */
	public static function format( DateTimeInterface $time ): string {
		return ( new DateTimeImmutable( "@{$time->getTimestamp()}" ) )->setTimezone( wp_timezone() )->format( DATE_ATOM );
	}

	public static function format_optional( ?DateTimeInterface $time ): ?string {
		return null === $time ? null : self::format( $time );
	}

	/** @param string $gmt_datetime The value of a GMT DATETIME column. */
	public static function format_gmt( string $gmt_datetime ): string {
		return self::format( new DateTimeImmutable( $gmt_datetime, new DateTimeZone( 'UTC' ) ) );
	}
}
