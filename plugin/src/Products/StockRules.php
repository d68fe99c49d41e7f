<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

final class StockRules {

	public const OWN       = 'own';
	public const PARENT    = 'parent';
	public const UNTRACKED = 'untracked';

	public const MAX_QUANTITY = 999999999;

	/**
	 * @param array<string, mixed> $input            The stock fields that the request carries.
	 * @param string               $current_source   The stock source before the update.
	 * @param string               $resulting_source The stock source after it.
	 * @return array<string, string> Messages by field name.
	 */
	public static function get_update_errors( array $input, string $current_source, string $resulting_source ): array {
		$errors = array( 'stockQuantity' => self::get_quantity_error( $input, $current_source, $resulting_source ) );
		if ( isset( $input['stockStatus'] ) && self::UNTRACKED !== $resulting_source ) {
			$errors['stockStatus'] = __( 'While stock is tracked, the quantity decides whether this is in stock.', 'tillside-connect' );
		}

		return array_filter( $errors );
	}

	/** @param int|float|null $quantity The current quantity; null counts as 0. */
	public static function get_adjustment_error( string $source, $quantity, int $quantity_delta ): ?string {
		if ( self::UNTRACKED === $source ) {
			return __( 'Stock is not tracked for this product. Turn on stock tracking first.', 'tillside-connect' );
		}
		if ( 0 === $quantity_delta ) {
			return __( 'Enter a quantity of 1 or more.', 'tillside-connect' );
		}
		if ( $quantity_delta < 0 && $quantity + $quantity_delta < 0 ) {
			/* translators: %s: the current stock quantity */
			return sprintf( __( 'You can’t remove more than is in stock (%s).', 'tillside-connect' ), $quantity ?? 0 );
		}

		return $quantity_delta > 0 && $quantity + $quantity_delta > self::MAX_QUANTITY ? self::get_maximum_message() : null;
	}

	/** @param array<string, mixed> $input */
	private static function get_quantity_error( array $input, string $current_source, string $resulting_source ): ?string {
		$quantity = $input['stockQuantity'] ?? null;

		if ( null === $quantity ) {
			$is_required = self::OWN === $resulting_source && ( self::OWN !== $current_source || array_key_exists( 'stockQuantity', $input ) );

			return $is_required ? __( 'Enter the stock quantity.', 'tillside-connect' ) : null;
		}
		if ( self::OWN !== $resulting_source ) {
			return __( 'Turn on stock tracking to set a quantity.', 'tillside-connect' );
		}
		if ( $quantity < 0 ) {
			return __( 'Stock must be 0 or more.', 'tillside-connect' );
		}

		return $quantity > self::MAX_QUANTITY ? self::get_maximum_message() : null;
	}

	private static function get_maximum_message(): string {
		/* translators: %s: the highest stock quantity */
		return sprintf( __( 'Stock can be at most %s.', 'tillside-connect' ), number_format( self::MAX_QUANTITY ) );
	}
}
