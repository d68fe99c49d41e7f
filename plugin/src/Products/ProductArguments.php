<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Rest\Arguments;
use WP_REST_Request;

/** The types of the routes' arguments. The rules whose messages the owner reads are in Fields. */
final class ProductArguments {

	private const ID_LIST = array(
		'type'     => 'array',
		'items'    => array(
			'type'    => 'integer',
			'minimum' => 1,
		),
		'maxItems' => 1000,
	);

	private const PRICE_AND_STOCK = array(
		'regularPrice'  => array( 'type' => 'string' ),
		'salePrice'     => array( 'type' => array( 'string', 'null' ) ),
		'sku'           => array( 'type' => array( 'string', 'null' ) ),
		'manageStock'   => array( 'type' => 'boolean' ),
		'stockQuantity' => array( 'type' => array( 'integer', 'null' ) ),
		'stockStatus'   => array(
			'type' => 'string',
			'enum' => StockLevel::STATUSES,
		),
	);

	private const CONTENT = array(
		'name'              => array( 'type' => 'string' ),
		'description'       => array( 'type' => 'string' ),
		'descriptionFormat' => array(
			'type' => 'string',
			'enum' => array( Description::TEXT, Description::HTML ),
		),
		'status'            => array(
			'type' => 'string',
			'enum' => array( 'publish', 'draft' ),
		),
		'categoryIds'       => self::ID_LIST,
		'imageIds'          => self::ID_LIST,
	);

	public const LIST_PRODUCTS = array(
		'search'            => Arguments::SEARCH,
		'categoryId'        => array(
			'type'    => 'integer',
			'minimum' => 1,
		),
		'stock'             => array(
			'type' => 'string',
			'enum' => array( 'instock', 'low', 'out' ),
		),
		'lowStockThreshold' => Arguments::LOW_STOCK_THRESHOLD,
		'cursor'            => Arguments::CURSOR,
	);

	public const LIST_VARIATIONS = array( 'cursor' => Arguments::CURSOR );

	public const UPDATE_VARIATION = self::PRICE_AND_STOCK + array(
		// An extension can make quantities fractional.
		'expectedStockQuantity' => array( 'type' => array( 'number', 'null' ) ),
	);

	public const UPDATE_PRODUCT = self::CONTENT + self::UPDATE_VARIATION;

	public const ADJUST_STOCK = array(
		'quantityDelta' => array(
			'type'     => 'integer',
			'required' => true,
			'minimum'  => -StockRules::MAX_QUANTITY,
			'maximum'  => StockRules::MAX_QUANTITY,
		),
	);

	/** @return array<string, array<string, mixed>> */
	public static function get_create_arguments(): array {
		$arguments = self::CONTENT + self::PRICE_AND_STOCK;

		$arguments['name']['required']         = true;
		$arguments['regularPrice']['required'] = true;
		$arguments['status']['default']        = 'draft';

		return $arguments;
	}

	/**
	 * Returns the declared arguments that the request carries. WordPress does not validate the others.
	 *
	 * @return array<string, mixed>
	 */
	public static function get_input( WP_REST_Request $request ): array {
		return array_intersect_key( $request->get_params(), $request->get_attributes()['args'] );
	}
}
