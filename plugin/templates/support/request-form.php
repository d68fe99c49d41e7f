<?php
/**
 * The form that opens a ticket, and a logged-in customer's earlier tickets.
 *
 * @var Tillside\Connect\Support\Storefront\FormInput        $input
 * @var Tillside\Connect\Support\Storefront\FormRefusal|null $refusal
 * @var bool                                                 $is_guest
 * @var string                                               $login_url
 * @var string                                               $page_url
 * @var array<int, WC_Order>                                 $orders
 * @var list<Tillside\Connect\Support\Ticket>                $tickets
 */

use Tillside\Connect\Support\Storefront\ThreadLink;
use Tillside\Connect\Support\Templates;
use Tillside\Connect\Support\TicketText;

defined( 'ABSPATH' ) || exit;

$order_options = array( 0 => __( 'Not about an order', 'tillside-connect' ) );
foreach ( $orders as $order_id => $selectable_order ) {
	/* translators: 1: order number, 2: order date */
	$order_options[ $order_id ] = sprintf( __( 'Order #%1$s, %2$s', 'tillside-connect' ), $selectable_order->get_order_number(), wc_format_datetime( $selectable_order->get_date_created() ) );
}

$output_field = static function ( string $name, string $type, string $label, string $value, array $options = array() ) use ( $refusal ): void {
	Templates::output(
		'field.php',
		array(
			'name'    => $name,
			'type'    => $type,
			'label'   => $label,
			'value'   => $value,
			'options' => $options,
			'refusal' => $refusal,
		)
	);
};
?>
<div class="tillside-support">
	<form class="tillside-support__form" method="post" action="<?php echo esc_url( $page_url . '#tillside-refusal' ); ?>">
		<p>
			<?php esc_html_e( 'Tell us how we can help, and we will reply by email.', 'tillside-connect' ); ?>
			<?php if ( $is_guest ) : ?>
				<?php esc_html_e( 'Not about an order?', 'tillside-connect' ); ?>
				<a href="<?php echo esc_url( $login_url ); ?>"><?php esc_html_e( 'Log in first', 'tillside-connect' ); ?></a>
			<?php endif; ?>
		</p>
		<?php Templates::output( 'form-start.php', array( 'refusal' => $refusal ) ); ?>
		<?php if ( $is_guest ) : ?>
			<div class="tillside-support__field-row">
				<?php $output_field( 'order_number', 'text', __( 'Order number', 'tillside-connect' ), $input->order_number ); ?>
				<?php $output_field( 'email', 'email', __( 'Billing email', 'tillside-connect' ), $input->email ); ?>
			</div>
		<?php elseif ( array() !== $orders || isset( $refusal->field_errors['order_id'] ) ) : ?>
			<?php $output_field( 'order_id', 'select', __( 'Order', 'tillside-connect' ), (string) $input->order_id, $order_options ); ?>
		<?php endif; ?>
		<?php $output_field( 'subject', 'text', __( 'Subject', 'tillside-connect' ), $input->subject ); ?>
		<?php $output_field( 'message', 'textarea', __( 'Message', 'tillside-connect' ), $input->message ); ?>
		<button class="button wp-element-button" type="submit"><?php esc_html_e( 'Send message', 'tillside-connect' ); ?></button>
	</form>

	<?php if ( array() !== $tickets ) : ?>
		<section>
			<h2 class="tillside-support__heading"><?php esc_html_e( 'Your requests', 'tillside-connect' ); ?></h2>
			<ul class="tillside-support__tickets">
				<?php foreach ( $tickets as $ticket ) : ?>
					<li>
						<div>
							<a href="<?php echo esc_url( ThreadLink::create_url( $ticket, $page_url ) ); ?>" dir="auto"><?php echo esc_html( TicketText::encode_punctuation( $ticket->subject ) ); ?></a>
							<div class="tillside-support__detail"><?php echo esc_html( (string) wp_date( wc_date_format(), $ticket->last_message->created_at ) ); ?></div>
						</div>
						<?php Templates::output( 'status.php', array( 'ticket' => $ticket ) ); ?>
					</li>
				<?php endforeach; ?>
			</ul>
		</section>
	<?php endif; ?>
</div>
