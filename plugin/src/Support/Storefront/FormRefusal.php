<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

use Exception;

/** The reason that a storefront form was not accepted. The message is shown to the customer, and the code is the HTTP status. */
final class FormRefusal extends Exception {

	/** @var array<string, string> Messages by field name. */
	public array $field_errors = array();

	public static function for_form( string $message, int $http_status ): self {
		return new self( $message, $http_status );
	}

	/** @param array<string, string> $field_errors Messages by field name. */
	public static function for_fields( array $field_errors ): self {
		$refusal               = new self( __( 'Your message was not sent. Please check the marked fields.', 'tillside-connect' ), 400 );
		$refusal->field_errors = $field_errors;

		return $refusal;
	}
}
