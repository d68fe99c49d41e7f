<?php
/**
 * A ticket's messages and the reply form.
 *
 * @var Tillside\Connect\Support\Ticket                      $ticket
 * @var list<Tillside\Connect\Support\Message>               $messages
 * @var string|null                                          $order_number
 * @var Tillside\Connect\Support\Storefront\FormInput        $input
 * @var Tillside\Connect\Support\Storefront\FormRefusal|null $refusal
 * @var bool                                                 $is_sent
 * @var string                                               $page_url
 */

use Tillside\Connect\Support\Message;
use Tillside\Connect\Support\Storefront\ThreadLink;
use Tillside\Connect\Support\Templates;
use Tillside\Connect\Support\Ticket;
use Tillside\Connect\Support\TicketText;

defined( 'ABSPATH' ) || exit;

$date_time_format = wc_date_format() . ', ' . wc_time_format();
?>
<div class="tillside-support">
	<header>
		<h2 class="tillside-support__heading" dir="auto"><?php echo esc_html( TicketText::encode_punctuation( $ticket->subject ) ); ?></h2>
		<div class="tillside-support__summary">
			<?php Templates::output( 'status.php', array( 'ticket' => $ticket ) ); ?>
			<?php if ( null !== $order_number ) : ?>
				<span class="tillside-support__detail">
					<?php
					/* translators: %s: order number */
					echo esc_html( sprintf( __( 'Order #%s', 'tillside-connect' ), $order_number ) );
					?>
				</span>
			<?php endif; ?>
		</div>
	</header>

	<ol class="tillside-support__messages">
		<?php foreach ( $messages as $message ) : ?>
			<li class="tillside-support__message tillside-support__message--<?php echo esc_attr( $message->author ); ?>" <?php echo $message->id === $ticket->last_message->id ? 'id="tillside-latest"' : ''; ?>>
				<div class="tillside-support__detail">
					<strong><?php echo esc_html( Message::AUTHOR_STORE === $message->author ? get_bloginfo( 'name' ) : __( 'You', 'tillside-connect' ) ); ?></strong>
					<time datetime="<?php echo esc_attr( gmdate( DATE_ATOM, $message->created_at ) ); ?>"><?php echo esc_html( (string) wp_date( $date_time_format, $message->created_at ) ); ?></time>
				</div>
				<div class="tillside-support__body" dir="auto"><?php echo esc_html( TicketText::encode_punctuation( $message->body ) ); ?></div>
			</li>
		<?php endforeach; ?>
	</ol>

	<form class="tillside-support__form" method="post" action="<?php echo esc_url( ThreadLink::create_url( $ticket, $page_url ) . '#tillside-refusal' ); ?>">
		<?php if ( Ticket::STATUS_CLOSED === $ticket->status ) : ?>
			<p class="tillside-support__notice"><?php esc_html_e( 'We have closed this request. If you still need help, a reply will reopen it.', 'tillside-connect' ); ?></p>
		<?php elseif ( $is_sent && Message::AUTHOR_CUSTOMER === $ticket->last_message->author ) : ?>
			<p class="tillside-support__notice tillside-support__notice--success" role="status"><?php esc_html_e( 'Message sent. We will email you when we reply.', 'tillside-connect' ); ?></p>
		<?php endif; ?>
		<?php
		Templates::output( 'form-start.php', array( 'refusal' => $refusal ) );
		Templates::output(
			'field.php',
			array(
				'name'    => 'message',
				'type'    => 'textarea',
				'label'   => __( 'Your reply', 'tillside-connect' ),
				'value'   => $input->message,
				'refusal' => $refusal,
			)
		);
		?>
		<div class="tillside-support__actions">
			<button class="button wp-element-button" type="submit"><?php esc_html_e( 'Send reply', 'tillside-connect' ); ?></button>
			<a href="<?php echo esc_url( $page_url ); ?>"><?php esc_html_e( 'Ask about something else', 'tillside-connect' ); ?></a>
		</div>
	</form>
</div>
