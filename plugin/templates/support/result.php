<?php
/**
 * A page with one statement and one next step.
 *
 * @var string $heading
 * @var string $text
 * @var string $link_label
 * @var string $link_url
 */

defined( 'ABSPATH' ) || exit;
?>
<div class="tillside-support">
	<div class="tillside-support__result">
		<h2 class="tillside-support__heading"><?php echo esc_html( $heading ); ?></h2>
		<p><?php echo esc_html( $text ); ?></p>
		<a class="button wp-element-button" href="<?php echo esc_url( $link_url ); ?>"><?php echo esc_html( $link_label ); ?></a>
	</div>
</div>
