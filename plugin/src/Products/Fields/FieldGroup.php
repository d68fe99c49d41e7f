<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products\Fields;

use WC_Product;

/** Related input fields. Both methods ignore the fields that $input does not carry. */
interface FieldGroup {

	/**
	 * @param array<string, mixed> $input
	 * @return array<string, string> Messages by field name.
	 */
	public function get_errors( WC_Product $product, array $input ): array;

	/**
	 * Changes the object without saving it.
	 *
	 * @param array<string, mixed> $input Input without errors.
	 */
	public function apply_input( WC_Product $product, array $input ): void;
}
