<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use RuntimeException;
use WP_Error;

/** A refusal that the API reports to the app. The app can show the message to the owner. */
final class ApiException extends RuntimeException {

	private string $error_code;

	/** @var array<string, mixed> */
	private array $error_data;

	/** @param array<string, mixed> $data Added to the error's `data`, beside `status`. */
	public function __construct( int $status, string $error_code, string $message, array $data = array() ) {
		parent::__construct( $message );
		$this->error_code = $error_code;
		$this->error_data = array( 'status' => $status ) + $data;
	}

	public static function for_invalid_field( string $field_name, string $message ): self {
		return self::for_invalid_fields( array( $field_name => $message ) );
	}

	/** @param array<string, string> $field_errors Messages by field name. */
	public static function for_invalid_fields( array $field_errors ): self {
		return new self( 400, 'tillside_validation_failed', implode( ' ', $field_errors ), array( 'fieldErrors' => $field_errors ) );
	}

	public static function for_not_found( string $message ): self {
		return new self( 404, 'tillside_not_found', $message );
	}

	/** @param array<mixed> $current_record */
	public static function for_conflict( string $message, array $current_record ): self {
		return new self( 409, 'tillside_conflict', $message, array( 'currentRecord' => $current_record ) );
	}

	public static function for_request_in_progress(): self {
		return new self(
			409,
			'tillside_request_in_progress',
			__( 'The store is still saving an earlier change. Try again in a moment.', 'tillside-connect' )
		);
	}

	public static function for_payload_too_large( int $limit_bytes ): self {
		return new self(
			413,
			'tillside_payload_too_large',
			/* translators: %s: a size such as "2 MB" */
			sprintf( __( 'This is too large for the store, whose limit is %s.', 'tillside-connect' ), size_format( $limit_bytes ) )
		);
	}

	public static function for_text_too_long( int $max_length ): self {
		return new self(
			413,
			'tillside_payload_too_large',
			/* translators: %s: a number of characters */
			sprintf( __( 'This is too long for the store, whose limit is %s characters.', 'tillside-connect' ), number_format_i18n( $max_length ) )
		);
	}

	public function to_wp_error(): WP_Error {
		return new WP_Error( $this->error_code, $this->getMessage(), $this->error_data );
	}
}
