<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

use Tillside\Connect\Format\Text;
use Tillside\Connect\Rest\Arguments;
use Tillside\Connect\Support\Ticket;

/**
 * The normalized values of a storefront form, and the checks that need no stored data.
 *
 * Field names have the prefix `tillside_`, because WordPress treats POST fields such as `order` as query variables.
 */
final class FormInput {

	public const NONCE_ACTION = 'tillside_support';

	public string $subject;
	public string $message;
	public string $email;
	public string $order_number;
	public int $order_id;
	private string $nonce;
	private string $honeypot;

	/** @param array<mixed> $fields Unslashed POST fields. A missing or non-string field is read as empty. */
	public function __construct( array $fields ) {
		$read_field = static fn( string $name ): string => is_string( $fields[ "tillside_{$name}" ] ?? null ) ? $fields[ "tillside_{$name}" ] : '';

		$this->subject      = Text::normalize_line( $read_field( 'subject' ) );
		$this->message      = Text::normalize_multiline( $read_field( 'message' ) );
		$this->email        = Text::normalize_line( $read_field( 'email' ) );
		$this->order_number = Text::normalize_line( $read_field( 'order_number' ) );
		$this->order_id     = (int) $read_field( 'order_id' );
		$this->nonce        = $read_field( 'nonce' );
		$this->honeypot     = $read_field( 'reference' );
	}

	/** @throws FormRefusal When a field or a guard is invalid. */
	public function validate_new_ticket( bool $is_guest ): void {
		$field_errors = array(
			'subject' => self::get_length_error( $this->subject, Ticket::MAX_SUBJECT_LENGTH, __( 'Enter a subject.', 'tillside-connect' ) ),
			'message' => $this->get_message_error(),
		);
		if ( $is_guest && '' === $this->order_number ) {
			$field_errors['order_number'] = __( 'Enter your order number.', 'tillside-connect' );
		}
		if ( $is_guest && false === is_email( $this->email ) ) {
			$field_errors['email'] = __( 'Enter an email address, such as name@example.com.', 'tillside-connect' );
		}

		$this->validate( $field_errors );
	}

	/** @throws FormRefusal When the message or a guard is invalid. */
	public function validate_reply(): void {
		$this->validate( array( 'message' => $this->get_message_error() ) );
	}

	/** @param array<string, ?string> $field_errors Messages by field name; null for a valid field. */
	private function validate( array $field_errors ): void {
		// A filled honeypot gets a visible refusal, because a password manager can fill it for a real customer.
		if ( '' !== $this->honeypot || false === wp_verify_nonce( $this->nonce, self::NONCE_ACTION ) ) {
			throw FormRefusal::for_form( __( 'This form has expired, so your message was not sent. Please send it again.', 'tillside-connect' ), 400 );
		}
		if ( array() !== array_filter( $field_errors ) ) {
			throw FormRefusal::for_fields( array_filter( $field_errors ) );
		}
	}

	private function get_message_error(): ?string {
		return self::get_length_error( $this->message, Arguments::MAX_LENGTHS['body'], __( 'Enter a message.', 'tillside-connect' ) );
	}

	private static function get_length_error( string $text, int $max_length, string $empty_error ): ?string {
		if ( '' === $text ) {
			return $empty_error;
		}
		if ( mb_strlen( $text ) <= $max_length ) {
			return null;
		}

		return sprintf(
			/* translators: 1: the maximum number of characters, 2: the number of characters entered */
			__( 'Use at most %1$s characters. You have %2$s.', 'tillside-connect' ),
			number_format_i18n( $max_length ),
			number_format_i18n( mb_strlen( $text ) )
		);
	}
}
