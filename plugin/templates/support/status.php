<?php
/**
 * A ticket's status, in the customer's terms.
 *
 * @var Tillside\Connect\Support\Ticket $ticket
 */

use Tillside\Connect\Support\Message;
use Tillside\Connect\Support\Ticket;

defined( 'ABSPATH' ) || exit;
?>
<span class="tillside-support__status">
	<?php
	if ( Ticket::STATUS_CLOSED === $ticket->status ) {
		esc_html_e( 'Closed', 'tillside-connect' );
	} elseif ( Message::AUTHOR_STORE === $ticket->last_message->author ) {
		esc_html_e( 'Answered', 'tillside-connect' );
	} else {
		esc_html_e( 'Waiting for our reply', 'tillside-connect' );
	}
	?>
</span>
