<?php

declare( strict_types=1 );

namespace Tillside\Connect\Products\Fields;

use Tillside\Connect\Database\Charset;
use Tillside\Connect\Format\Text;
use Tillside\Connect\Products\Description;
use WC_Product;

/** `name`, `description` and `status`. */
final class ContentFields implements FieldGroup {

	private const MAX_NAME_LENGTH = 200;

	public function get_errors( WC_Product $product, array $input ): array {
		if ( ! isset( $input['name'] ) ) {
			return array();
		}

		$name_length = mb_strlen( self::normalize_name( $input['name'] ) );
		if ( 0 === $name_length ) {
			return array( 'name' => __( 'Enter a name.', 'tillside-connect' ) );
		}
		if ( $name_length > self::MAX_NAME_LENGTH ) {
			/* translators: %d: a number of characters */
			return array( 'name' => sprintf( __( 'A name can have up to %d characters.', 'tillside-connect' ), self::MAX_NAME_LENGTH ) );
		}

		return array();
	}

	public function apply_input( WC_Product $product, array $input ): void {
		if ( isset( $input['name'] ) ) {
			$product->set_name( Charset::encode_unsupported( Text::encode( self::normalize_name( $input['name'] ) ) ) );
		}
		if ( isset( $input['description'] ) ) {
			$format = $input['descriptionFormat'] ?? Description::detect_format( $product->get_description( 'edit' ) );
			$html   = Description::TEXT === $format ? Text::encode( Text::normalize_multiline( $input['description'] ) ) : $input['description'];
			$product->set_description( Charset::encode_unsupported( $html ) );
		}
		if ( isset( $input['status'] ) ) {
			self::apply_status( $product, $input['status'] );
		}
	}

	/** Pasted names can hold line breaks and tabs. */
	private static function normalize_name( string $name ): string {
		return Text::trim( (string) preg_replace( '/\p{Cc}+/u', ' ', $name ) );
	}

	private static function apply_status( WC_Product $product, string $status ): void {
		$product->set_status( $status );

		// WordPress schedules a post with a future date instead of publishing it.
		$created_at = $product->get_date_created( 'edit' );
		if ( 'publish' === $status && null !== $created_at && $created_at->getTimestamp() > time() ) {
			$product->set_date_created( time() );
		}
	}
}
