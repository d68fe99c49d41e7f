<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

use Tillside\Connect\Plugin;
use Tillside\Connect\Support\Templates;
use Tillside\Connect\Support\Ticket;
use Tillside\Connect\Support\TicketRepository;

/** Renders the states of the shortcode. */
final class SupportView {

	private const MAX_LISTED_TICKET_COUNT = 50;

	private string $page_url;
	private ?FormRefusal $refusal;

	public function __construct( string $page_url, ?FormRefusal $refusal ) {
		$this->page_url = $page_url;
		$this->refusal  = $refusal;
	}

	public static function enqueue_style(): void {
		wp_enqueue_style( 'tillside-support', plugins_url( 'assets/support.css', Plugin::get_file() ), array(), Plugin::VERSION );
	}

	public function render_request_form( FormInput $input ): string {
		$user_id = get_current_user_id();

		return $this->render(
			'request-form.php',
			array(
				'input'     => $input,
				'is_guest'  => 0 === $user_id,
				'login_url' => wc_get_page_permalink( 'myaccount' ),
				'orders'    => 0 === $user_id ? array() : RequesterLookup::find_selectable_orders( $user_id, $input->order_id ),
				'tickets'   => 0 === $user_id ? array() : ( new TicketRepository() )->find_by_user( $user_id, self::MAX_LISTED_TICKET_COUNT ),
			)
		);
	}

	public function render_thread( Ticket $ticket, FormInput $input, bool $is_sent ): string {
		return $this->render(
			'thread.php',
			array(
				'ticket'       => $ticket,
				'messages'     => ( new TicketRepository() )->get_messages( $ticket->id ),
				'order_number' => $ticket->requester->find_order_number(),
				'input'        => $input,
				'is_sent'      => $is_sent,
			)
		);
	}

	public function render_confirmation(): string {
		return $this->render(
			'result.php',
			array(
				'heading'    => __( 'Your message is with us', 'tillside-connect' ),
				'text'       => __( 'We have emailed you a private link to the conversation, and we will email you again when we reply. If it does not arrive, check your spam folder.', 'tillside-connect' ),
				'link_label' => __( 'Continue shopping', 'tillside-connect' ),
				'link_url'   => wc_get_page_permalink( 'shop' ),
			)
		);
	}

	public function render_invalid_link(): string {
		return $this->render(
			'result.php',
			array(
				'heading'    => __( 'This link does not open a conversation', 'tillside-connect' ),
				'text'       => __( 'The link may be incomplete, or the conversation may have been deleted. Open the link in our latest email, or send us a new request.', 'tillside-connect' ),
				'link_label' => __( 'Send a new request', 'tillside-connect' ),
				'link_url'   => $this->page_url,
			)
		);
	}

	/** @param array<string, mixed> $variables The template's own variables. */
	private function render( string $template_name, array $variables ): string {
		self::enqueue_style();

		return Templates::render(
			$template_name,
			$variables + array(
				'page_url' => $this->page_url,
				'refusal'  => $this->refusal,
			)
		);
	}
}
