<?php

declare( strict_types=1 );

namespace Tillside\Connect\Admin;

use Tillside\Connect\Auth\ConnectionKey;
use Tillside\Connect\Auth\KeyRepository;

final class KeyListSection {

	public const REVOKE_ACTION = 'revoke_key';

	/** @param array<mixed> $fields */
	public static function revoke_key( array $fields ): string {
		$key_id = filter_var( $fields['key_id'] ?? null, FILTER_VALIDATE_INT );
		if ( false === $key_id || ! KeyRepository::delete_key( $key_id ) ) {
			throw new AdminActionException( __( 'That key was already revoked.', 'tillside-connect' ) );
		}

		return __( 'Key revoked. That phone can no longer reach your store.', 'tillside-connect' );
	}

	public static function render(): void {
		$keys = KeyRepository::list_keys();
		?>
		<section class="tillside-card" aria-labelledby="tillside-keys-title">
			<h2 id="tillside-keys-title"><?php esc_html_e( 'Connection keys', 'tillside-connect' ); ?></h2>
			<?php if ( array() === $keys ) : ?>
				<div class="tillside-empty">
					<span class="tillside-icon dashicons dashicons-smartphone" aria-hidden="true"></span>
					<strong><?php esc_html_e( 'No keys yet', 'tillside-connect' ); ?></strong>
					<p class="tillside-hint"><?php esc_html_e( 'Create one in step 2 to connect your first phone.', 'tillside-connect' ); ?></p>
				</div>
			<?php else : ?>
				<p class="tillside-hint"><?php esc_html_e( 'Lost or replaced a phone? Revoke its key and it is locked out at once.', 'tillside-connect' ); ?></p>
				<ul class="tillside-keys">
					<?php
					foreach ( $keys as $key ) {
						self::render_key( $key );
					}
					?>
				</ul>
			<?php endif; ?>
		</section>
		<?php
	}

	private static function render_key( ConnectionKey $key ): void {
		/* translators: %s: the name of a phone */
		$question = sprintf( __( 'Revoke the key for %s? That phone will need a new key to connect again.', 'tillside-connect' ), $key->name );
		/* translators: %s: the name of a phone */
		$button_label = sprintf( __( 'Revoke %s', 'tillside-connect' ), $key->name );
		?>
		<li>
			<span class="tillside-icon dashicons dashicons-smartphone" aria-hidden="true"></span>
			<div class="tillside-key-text">
				<strong><?php echo esc_html( $key->name ); ?></strong>
				<p class="tillside-hint"><?php echo esc_html( self::describe_origin( $key ) ); ?></p>
				<?php if ( ! $key->is_usable() ) : ?>
					<p class="tillside-error"><?php esc_html_e( 'Not working: its user can no longer manage this store.', 'tillside-connect' ); ?></p>
				<?php endif; ?>
			</div>
			<span class="tillside-badge<?php echo null !== $key->last_used_timestamp && $key->is_usable() ? ' is-success' : ''; ?>">
				<?php echo esc_html( self::describe_last_use( $key ) ); ?>
			</span>
			<form method="post" data-confirmation="<?php echo esc_attr( $question ); ?>">
				<?php AdminForm::render_action_fields( self::REVOKE_ACTION ); ?>
				<input type="hidden" name="key_id" value="<?php echo esc_attr( (string) $key->id ); ?>">
				<button class="button is-danger" aria-label="<?php echo esc_attr( $button_label ); ?>"><?php esc_html_e( 'Revoke', 'tillside-connect' ); ?></button>
			</form>
		</li>
		<?php
	}

	private static function describe_origin( ConnectionKey $key ): string {
		$user = get_userdata( $key->user_id );

		return sprintf(
			/* translators: 1: the last four characters of a key, 2: a date, 3: a user's name */
			__( 'Ends in %1$s · Created %2$s by %3$s', 'tillside-connect' ),
			$key->secret_suffix,
			wp_date( wc_date_format(), $key->created_timestamp ),
			false === $user ? __( 'a deleted user', 'tillside-connect' ) : $user->display_name
		);
	}

	private static function describe_last_use( ConnectionKey $key ): string {
		if ( null === $key->last_used_timestamp ) {
			return __( 'Never used', 'tillside-connect' );
		}
		if ( time() - $key->last_used_timestamp < MINUTE_IN_SECONDS ) {
			return __( 'Last used just now', 'tillside-connect' );
		}

		/* translators: %s: a duration such as "5 minutes" */
		return sprintf( __( 'Last used %s ago', 'tillside-connect' ), human_time_diff( $key->last_used_timestamp ) );
	}
}
