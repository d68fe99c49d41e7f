<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use Tillside\Connect\Database\Charset;
use Tillside\Connect\Format\Text;
use Tillside\Connect\Store\Period;
use WP_Error;

/** Argument schemas that several routes declare. */
final class Arguments {

	/** Character limits by argument name. A longer value answers 413 instead of 400. */
	public const MAX_LENGTHS = array(
		'search' => 200,
		'body'   => 5000,
	);

	public const CURSOR = array( 'type' => 'string' );

	public const SEARCH = array(
		'type'              => 'string',
		'maxLength'         => self::MAX_LENGTHS['search'],
		'default'           => '',
		'validate_callback' => 'rest_validate_request_arg',
		'sanitize_callback' => array( Charset::class, 'encode_unsupported' ),
	);

	public const PERIOD = array(
		'type' => 'string',
		'enum' => Period::NAMES,
	);

	public const LOW_STOCK_THRESHOLD = array(
		'type'    => 'integer',
		'minimum' => 0,
		'maximum' => 1000000,
		'default' => 5,
	);

	/** A ticket message or an order note. */
	public const MESSAGE_BODY = array(
		'type'              => 'string',
		'required'          => true,
		'maxLength'         => self::MAX_LENGTHS['body'],
		'validate_callback' => 'rest_validate_request_arg',
		'sanitize_callback' => array( self::class, 'parse_message_body' ),
	);

	/** @return string|WP_Error The normalized text, or an error when it is blank. */
	public static function parse_message_body( string $text ) {
		$body = Text::normalize_multiline( $text );

		return '' === $body ? new WP_Error( 'tillside_blank_text', __( 'Enter a message.', 'tillside-connect' ) ) : $body;
	}
}
