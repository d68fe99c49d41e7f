<?php
/**
 * The HTML body of every ticket email.
 *
 * @var WC_Email                        $email
 * @var Tillside\Connect\Support\Ticket $ticket
 * @var string|null                     $order_number
 * @var string                          $introduction
 * @var string                          $closing
 * @var string|null                     $link_url
 */

use Tillside\Connect\Format\Text;

defined( 'ABSPATH' ) || exit;

$base_color   = (string) get_option( 'woocommerce_email_base_color', '#202020' );
$button_color = wc_light_or_dark( $base_color, '#202020', '#ffffff' );

// WooCommerce's stylesheet shrinks inherited text to 10px on phones.
$text_style = 'font-size: 15px; line-height: 1.5;';

do_action( 'woocommerce_email_header', $email->get_heading(), $email );
?>
<p style="<?php echo esc_attr( $text_style ); ?>"><?php echo esc_html( Text::encode( $introduction ) ); ?></p>
<div style="<?php echo esc_attr( $text_style ); ?> margin: 0 0 24px; padding: 16px 20px; border-radius: 8px; background: rgba(128, 128, 128, 0.1); word-break: break-word;">
	<p style="margin: 0 0 8px;" dir="auto">
		<strong><?php echo esc_html( Text::encode( $ticket->subject ) ); ?></strong>
		<?php if ( null !== $order_number ) : ?>
			<br>
			<span style="font-size: 13px;">
				<?php
				/* translators: %s: order number */
				echo esc_html( sprintf( __( 'Order #%s', 'tillside-connect' ), $order_number ) );
				?>
			</span>
		<?php endif; ?>
	</p>
	<p style="margin: 0;" dir="auto"><?php echo nl2br( esc_html( Text::encode( $ticket->last_message->body ) ) ); ?></p>
</div>
<?php if ( null !== $link_url ) : ?>
	<p style="<?php echo esc_attr( $text_style ); ?> margin: 0 0 24px;">
		<a href="<?php echo esc_url( $link_url ); ?>" style="display: inline-block; padding: 12px 24px; border-radius: 6px; background-color: <?php echo esc_attr( $base_color ); ?>; color: <?php echo esc_attr( $button_color ); ?>; font-weight: bold; text-decoration: none;"><?php esc_html_e( 'View the conversation', 'tillside-connect' ); ?></a>
	</p>
<?php endif; ?>
<p style="font-size: 13px; line-height: 1.5;"><?php echo esc_html( $closing ); ?></p>
<?php
echo wp_kses_post( wpautop( $email->get_additional_content() ) );

do_action( 'woocommerce_email_footer', $email );
