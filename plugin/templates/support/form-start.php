<?php
/**
 * The start of both forms: the refusal, the nonce and the honeypot.
 *
 * @var Tillside\Connect\Support\Storefront\FormRefusal|null $refusal
 */

use Tillside\Connect\Support\Storefront\FormInput;

defined( 'ABSPATH' ) || exit;
?>
<?php if ( null !== $refusal ) : ?>
	<p class="tillside-support__notice tillside-support__notice--error" id="tillside-refusal" role="alert"><?php echo esc_html( $refusal->getMessage() ); ?></p>
<?php endif; ?>
<?php wp_nonce_field( FormInput::NONCE_ACTION, 'tillside_nonce', false ); ?>
<div class="tillside-support__honeypot" aria-hidden="true">
	<label><?php esc_html_e( 'Leave this field empty', 'tillside-connect' ); ?> <input type="text" name="tillside_reference" tabindex="-1" autocomplete="off"></label>
</div>
