<?php
/**
 * The link under an order's details.
 *
 * @var string $link_url
 */

defined( 'ABSPATH' ) || exit;
?>
<p class="tillside-help-link">
	<?php esc_html_e( 'A question about this order?', 'tillside-connect' ); ?>
	<a href="<?php echo esc_url( $link_url ); ?>"><?php esc_html_e( 'Get help', 'tillside-connect' ); ?></a>
</p>
