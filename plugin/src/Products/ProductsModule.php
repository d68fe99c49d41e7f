<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products;

use Tillside\Connect\Module;
use Tillside\Connect\Rest\Route;

final class ProductsModule extends Module {

	public function get_name(): string {
		return 'products';
	}

	public function create_routes(): array {
		$products   = new ProductsController();
		$variations = new VariationsController();

		return array(
			Route::create_get( '/products', array( $products, 'list_products' ), ProductArguments::LIST_PRODUCTS ),
			Route::create_get( '/products/{id}', array( $products, 'get_product' ) ),
			Route::create_idempotent_post( '/products', array( $products, 'create_product' ), ProductArguments::get_create_arguments() ),
			Route::create_idempotent_post( '/products/{id}', array( $products, 'update_product' ), ProductArguments::UPDATE_PRODUCT ),
			Route::create_post( '/products/{id}/trash', array( $products, 'trash_product' ) ),
			Route::create_idempotent_post( '/products/{id}/stock', array( $products, 'adjust_stock' ), ProductArguments::ADJUST_STOCK ),
			Route::create_get( '/products/{id}/variations', array( $variations, 'list_variations' ), ProductArguments::LIST_VARIATIONS ),
			Route::create_idempotent_post( '/products/{id}/variations/{variationId}', array( $variations, 'update_variation' ), ProductArguments::UPDATE_VARIATION ),
			Route::create_get( '/categories', array( new CategoriesController(), 'list_categories' ) ),
			Route::create_idempotent_post( '/media', array( new MediaController(), 'upload_image' ) ),
		);
	}
}
