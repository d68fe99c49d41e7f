<?php
/**
 * A labelled form field with its error.
 *
 * @var string                                               $name    The field name without its prefix.
 * @var string                                               $label
 * @var 'text'|'email'|'textarea'|'select'                   $type
 * @var string                                               $value
 * @var array<int, string>                                   $options Labels by value, for a select.
 * @var Tillside\Connect\Support\Storefront\FormRefusal|null $refusal
 */

use Tillside\Connect\Support\TicketText;

defined( 'ABSPATH' ) || exit;

$field_id    = "tillside_{$name}";
$field_error = $refusal->field_errors[ $name ] ?? null;

$output_attributes = static function () use ( $field_id, $field_error ): void {
	printf( 'class="input-text" id="%1$s" name="%1$s"', esc_attr( $field_id ) );
	if ( null !== $field_error ) {
		printf( ' aria-invalid="true" aria-describedby="%s_error"', esc_attr( $field_id ) );
	}
};
?>
<div class="tillside-support__field">
	<label for="<?php echo esc_attr( $field_id ); ?>"><?php echo esc_html( $label ); ?></label>
	<?php if ( 'textarea' === $type ) : ?>
		<textarea <?php $output_attributes(); ?> rows="6" dir="auto" required><?php echo esc_html( TicketText::encode_punctuation( $value ) ); ?></textarea>
	<?php elseif ( 'select' === $type ) : ?>
		<select <?php $output_attributes(); ?>>
			<?php foreach ( $options as $option_value => $option_label ) : ?>
				<option value="<?php echo esc_attr( (string) $option_value ); ?>" <?php selected( $option_value, $value ); ?>><?php echo esc_html( $option_label ); ?></option>
			<?php endforeach; ?>
		</select>
	<?php else : ?>
		<input <?php $output_attributes(); ?> type="<?php echo esc_attr( $type ); ?>" value="<?php echo esc_attr( TicketText::encode_punctuation( $value ) ); ?>" autocomplete="<?php echo 'email' === $type ? 'email' : 'off'; ?>" required>
	<?php endif; ?>
	<?php if ( null !== $field_error ) : ?>
		<p class="tillside-support__field-error" id="<?php echo esc_attr( $field_id ); ?>_error"><?php echo esc_html( $field_error ); ?></p>
	<?php endif; ?>
</div>
