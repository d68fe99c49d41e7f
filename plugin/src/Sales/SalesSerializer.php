<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

use DateTimeImmutable;
use Tillside\Connect\Format\Money;
use Tillside\Connect\Format\Time;
use Tillside\Connect\Store\Currency;
use Tillside\Connect\Store\OrderStatuses;

final class SalesSerializer {

	/**
	 * @param OrderGroups $sales The sales of the timeline's period and of the previous one.
	 * @return array<string, mixed>
	 */
	public static function serialize_totals( Timeline $timeline, OrderGroups $sales ): array {
		$previous_timeline = $timeline->create_previous();
		$current_sales     = $sales->filter_by_time( $timeline->get_elapsed() );
		$total             = Money::format( $current_sales->get_total() );
		$previous_total    = Money::format( $sales->filter_by_time( $previous_timeline->get_elapsed() )->get_total() );
		$now               = $timeline->get_period()->get_now()->getTimestamp();

		return array(
			'period'            => $timeline->get_period()->get_name(),
			'startsAt'          => Time::format( $timeline->get_period()->get_start() ),
			'totalSales'        => $total,
			'orderCount'        => $current_sales->get_order_count(),
			'averageOrderValue' => Money::format( $current_sales->get_average( Currency::get_decimals() ) ),
			'daily'             => self::serialize_days( $timeline, $sales ),
			'hourly'            => self::serialize_hours( $timeline, $sales, $now ),
			'previousPeriod'    => array(
				'totalSales' => $previous_total,
				'daily'      => self::serialize_days( $previous_timeline, $sales ),
				'hourly'     => self::serialize_hours( $previous_timeline, $sales, $now ),
			),
			'changePercent'     => self::get_change_percent( (float) $total, (float) $previous_total ),
		);
	}

	/** @return list<array<string, int|string>> In the order of the store's status list. */
	public static function serialize_excluded_statuses( OrderGroups $orders ): array {
		$labels = array_diff_key( OrderStatuses::get_labels(), array_flip( OrderGroups::SALES_STATUSES ) );

		$entries = array();
		foreach ( $labels as $status => $label ) {
			$status_orders = $orders->filter_by_status( (string) $status );
			if ( $status_orders->get_order_count() > 0 ) {
				$entries[] = array(
					'status'      => (string) $status,
					'statusLabel' => $label,
				) + self::serialize_sum( $status_orders );
			}
		}

		return $entries;
	}

	/** @return list<array<string, int|string>> */
	public static function serialize_other_currencies( OrderGroups $orders ): array {
		$entries = array();
		foreach ( $orders->get_other_currencies() as $currency ) {
			$currency_orders = $orders->filter_by_currency( $currency );
			if ( $currency_orders->get_order_count() > 0 ) {
				$entries[] = array( 'currency' => $currency ) + self::serialize_sum( $currency_orders );
			}
		}

		return $entries;
	}

	/** @return array{orderCount: int, total: string} */
	private static function serialize_sum( OrderGroups $orders ): array {
		return array(
			'orderCount' => $orders->get_order_count(),
			'total'      => Money::format( $orders->get_total() ),
		);
	}

	/** @return list<array{date: string, revenue: string}> */
	private static function serialize_days( Timeline $timeline, OrderGroups $sales ): array {
		$entries = array();
		foreach ( $timeline->get_days() as $date => $day ) {
			$entries[] = array(
				'date'    => $date,
				'revenue' => Money::format( $sales->filter_by_time( $day )->get_total() ),
			);
		}

		return $entries;
	}

	/** @return list<array{startsAt: string, revenue: string}>|null The hours that have started by `$now`. */
	private static function serialize_hours( Timeline $timeline, OrderGroups $sales, int $now ): ?array {
		$hours = $timeline->get_hours();
		if ( null === $hours ) {
			return null;
		}

		return array_map(
			static fn( TimeRange $hour ): array => array(
				'startsAt' => Time::format( new DateTimeImmutable( "@{$hour->start}" ) ),
				'revenue'  => Money::format( $sales->filter_by_time( $hour )->get_total() ),
			),
			array_values( array_filter( $hours, static fn( TimeRange $hour ): bool => $hour->start <= $now ) )
		);
	}

	private static function get_change_percent( float $total, float $previous_total ): ?float {
		return 0.0 === $previous_total ? null : round( ( $total - $previous_total ) / abs( $previous_total ) * 100, 1 );
	}
}
