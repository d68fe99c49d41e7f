<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use Tillside\Connect\Store\Period;

/** Argument schemas that several routes declare. */
final class Arguments {

	public const CURSOR = array(
		'type'      => 'string',
		'maxLength' => 200,
	);

	public const SEARCH = array(
		'type'      => 'string',
		'maxLength' => 200,
		'default'   => '',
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

	/** A ticket message or an order note. The pattern refuses text that is only whitespace. */
	public const MESSAGE_BODY = array(
		'type'      => 'string',
		'required'  => true,
		'maxLength' => 5000,
		'pattern'   => '\S',
	);
}
