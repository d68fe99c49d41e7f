<?php

declare( strict_types=1 );

namespace Tillside\Connect\Admin;

use Tillside\Connect\Auth\KeyRepository;
use Tillside\Connect\Format\Text;

/** The three setup steps, with the store address and the form that creates a key. */
final class SetupSection {

	public const CREATE_ACTION = 'create_key';

	private const MAX_NAME_LENGTH = 60;

	private string $submitted_name = '';
	private ?string $name_error    = null;
	private ?string $new_secret    = null;

	/**
	 * The outcome is shown beside the form, so there is no message for the top of the page.
	 *
	 * @param array<mixed> $fields
	 */
	public function create_key( array $fields ): void {
		$this->submitted_name = is_string( $fields['key_name'] ?? null ) ? Text::normalize_line( $fields['key_name'] ) : '';

		if ( '' === $this->submitted_name ) {
			$this->name_error = __( 'Enter a name for the phone, such as “Sam’s iPhone”.', 'tillside-connect' );
		} elseif ( mb_strlen( $this->submitted_name ) > self::MAX_NAME_LENGTH ) {
			/* translators: %d: the maximum number of characters */
			$this->name_error = sprintf( __( 'Use a name of up to %d characters.', 'tillside-connect' ), self::MAX_NAME_LENGTH );
		} else {
			$this->new_secret = KeyRepository::create_key( get_current_user_id(), $this->submitted_name );
		}
	}

	public function render(): void {
		?>
		<section class="tillside-card" aria-labelledby="tillside-setup-title">
			<h2 id="tillside-setup-title"><?php esc_html_e( 'Connect a phone', 'tillside-connect' ); ?></h2>
			<ol class="tillside-steps">
				<li class="is-done">
					<h3><?php esc_html_e( 'Install the plugin', 'tillside-connect' ); ?></h3>
					<p class="tillside-hint"><?php esc_html_e( 'Done. Tillside Connect is active on this site.', 'tillside-connect' ); ?></p>
				</li>
				<li>
					<h3><?php esc_html_e( 'Copy your address and key', 'tillside-connect' ); ?></h3>
					<?php
					self::render_copy_field( 'tillside-address', __( 'Store address', 'tillside-connect' ), home_url(), __( 'Copy address', 'tillside-connect' ) );
					if ( null === $this->new_secret ) {
						$this->render_key_form();
					} else {
						$this->render_new_key( $this->new_secret );
					}
					?>
				</li>
				<li>
					<h3><?php esc_html_e( 'Enter them in the app', 'tillside-connect' ); ?></h3>
					<p class="tillside-hint"><?php esc_html_e( 'Open Tillside, paste both and tap Connect. It is easiest with this page open on the phone.', 'tillside-connect' ); ?></p>
				</li>
			</ol>
		</section>
		<?php
	}

	private function render_key_form(): void {
		$has_error = null !== $this->name_error;
		?>
		<form method="post" class="tillside-field">
			<?php AdminForm::render_action_fields( self::CREATE_ACTION ); ?>
			<label for="tillside-key-name"><?php esc_html_e( 'Name of the phone', 'tillside-connect' ); ?></label>
			<div class="tillside-field-row">
				<input
					type="text"
					id="tillside-key-name"
					name="key_name"
					value="<?php echo esc_attr( $this->submitted_name ); ?>"
					placeholder="<?php esc_attr_e( 'Sam’s iPhone', 'tillside-connect' ); ?>"
					autocomplete="off"
					aria-describedby="tillside-key-name-hint"
					required
					<?php echo $has_error ? 'aria-invalid="true" autofocus' : ''; ?>
				>
				<button class="button button-primary"><?php esc_html_e( 'Create key', 'tillside-connect' ); ?></button>
				<p id="tillside-key-name-hint" class="<?php echo $has_error ? 'tillside-error' : 'tillside-hint'; ?>">
					<?php echo esc_html( $this->name_error ?? __( 'Make one key for each phone. The key acts as your user, and its name appears in order notes.', 'tillside-connect' ) ); ?>
				</p>
			</div>
		</form>
		<?php
	}

	private function render_new_key( string $secret ): void {
		/* translators: %s: the name of a phone */
		$label = sprintf( __( 'Connection key for %s', 'tillside-connect' ), $this->submitted_name );
		?>
		<div class="tillside-new-key" tabindex="-1" autofocus>
			<?php self::render_copy_field( 'tillside-secret', $label, $secret, __( 'Copy key', 'tillside-connect' ) ); ?>
			<p>
				<strong><?php esc_html_e( 'Copy it now: it is shown only once.', 'tillside-connect' ); ?></strong>
				<?php esc_html_e( 'Keep it as private as a password.', 'tillside-connect' ); ?>
				<a href="<?php echo esc_url( AdminPage::get_url() ); ?>"><?php esc_html_e( 'Done, hide the key', 'tillside-connect' ); ?></a>
			</p>
		</div>
		<?php
	}

	private static function render_copy_field( string $element_id, string $label, string $value, string $button_label ): void {
		?>
		<div class="tillside-field">
			<label for="<?php echo esc_attr( $element_id ); ?>"><?php echo esc_html( $label ); ?></label>
			<div class="tillside-field-row">
				<output id="<?php echo esc_attr( $element_id ); ?>"><?php echo esc_html( $value ); ?></output>
				<button
					type="button"
					class="button"
					data-clipboard-text="<?php echo esc_attr( $value ); ?>"
					data-copied-label="<?php esc_attr_e( 'Copied', 'tillside-connect' ); ?>"
				><?php echo esc_html( $button_label ); ?></button>
			</div>
		</div>
		<?php
	}
}
