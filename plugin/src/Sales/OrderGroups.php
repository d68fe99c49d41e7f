<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

/**
 * Orders, already summed by status, currency and the interval between two timeline boundaries.
 *
 * @phpstan-type OrderGroup array{interval_start: int, status: string, currency: string, order_count: int, total: float, checksum: float}
 */
final class OrderGroups {

	public const SALES_STATUSES = array( 'processing', 'completed' );

	/** @var array<OrderGroup> */
	private array $groups;
	private string $store_currency;

	/** @param array<OrderGroup> $groups */
	public function __construct( array $groups, string $store_currency ) {
		$this->groups         = $groups;
		$this->store_currency = $store_currency;
	}

	/** @param TimeRange $range Must start and end at timeline boundaries. */
	public function filter_by_time( TimeRange $range ): self {
		return $this->filter_groups( static fn( array $group ): bool => $group['interval_start'] >= $range->start && $group['interval_start'] < $range->end );
	}

	public function filter_sales(): self {
		return $this->filter_groups( fn( array $group ): bool => self::has_sales_status( $group ) && $group['currency'] === $this->store_currency );
	}

	/** Keeps the orders that only their status excludes from sales. */
	public function filter_by_status( string $status ): self {
		return $this->filter_groups( fn( array $group ): bool => $group['status'] === $status && $group['currency'] === $this->store_currency );
	}

	/** Keeps the orders that only their currency excludes from sales. */
	public function filter_by_currency( string $currency ): self {
		return $this->filter_groups( static fn( array $group ): bool => self::has_sales_status( $group ) && $group['currency'] === $currency );
	}

	/** @return list<string> Sorted codes, without the store's currency. */
	public function get_other_currencies(): array {
		$currencies = array_diff( array_unique( array_column( $this->groups, 'currency' ) ), array( $this->store_currency ) );
		sort( $currencies );

		return $currencies;
	}

	public function get_order_count(): int {
		return array_sum( array_column( $this->groups, 'order_count' ) );
	}

	public function get_total(): float {
		return array_sum( array_column( $this->groups, 'total' ) );
	}

	/** Divides whole minor units, where a tie such as 502.5 cents is exact and rounds up. */
	public function get_average( int $decimals ): float {
		$order_count = $this->get_order_count();
		$scale       = 10 ** $decimals;

		return 0 === $order_count ? 0.0 : round( round( $this->get_total() * $scale ) / $order_count ) / $scale;
	}

	/** Changes when an order joins or leaves the set, or is saved. It does not depend on the intervals. */
	public function get_checksum(): string {
		return sprintf( '%d:%.0F', $this->get_order_count(), array_sum( array_column( $this->groups, 'checksum' ) ) );
	}

	/** @param callable(OrderGroup): bool $predicate */
	private function filter_groups( callable $predicate ): self {
		return new self( array_filter( $this->groups, $predicate ), $this->store_currency );
	}

	/** @param OrderGroup $group */
	private static function has_sales_status( array $group ): bool {
		return in_array( $group['status'], self::SALES_STATUSES, true );
	}
}
