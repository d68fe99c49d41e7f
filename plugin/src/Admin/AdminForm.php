<?php

declare( strict_types=1 );

namespace Tillside\Connect\Admin;

final class AdminForm {

	private const ACTION_FIELD = 'tillside_action';

	/** Prints the hidden fields that send a form to the handler named $action. */
	public static function render_action_fields( string $action ): void {
		printf(
			'<input type="hidden" name="%s" value="%s"><input type="hidden" name="_wpnonce" value="%s">',
			esc_attr( self::ACTION_FIELD ),
			esc_attr( $action ),
			esc_attr( wp_create_nonce( "tillside_{$action}" ) )
		);
	}

	/**
	 * Ends the request when the nonce is wrong.
	 *
	 * @return array{action: string, fields: array<mixed>}|null Null when no form was submitted.
	 */
	public static function read_submission(): ?array {
		if ( ! isset( $_POST[ self::ACTION_FIELD ] ) ) {
			return null;
		}

		$action = sanitize_key( $_POST[ self::ACTION_FIELD ] );
		check_admin_referer( "tillside_{$action}" );

		return array(
			'action' => $action,
			'fields' => wp_unslash( $_POST ),
		);
	}
}
