<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders\Notes;

use Tillside\Connect\Database\Charset;
use Tillside\Connect\Format\Text;

final class NoteContent {

	/**
	 * Encodes plain text for WC_Order::add_order_note(), which takes HTML. It unslashes the note for the database but not for
	 * the customer's email, so an entity is the only form of a backslash that is right in both.
	 */
	public static function encode( string $text ): string {
		return str_replace( '\\', '&#92;', Charset::encode_unsupported( Text::encode( $text ) ) );
	}
}
