<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

use RuntimeException;
use Tillside\Connect\Support\Ticket;

/** Handles a storefront request before any output: response headers, the thread link and form submissions. */
final class StorefrontController {

	private const SENT_PARAMETER = 'tillside_sent';

	private ?Ticket $ticket       = null;
	private ?FormInput $input     = null;
	private ?FormRefusal $refusal = null;

	public function register_hooks(): void {
		// Before redirect_canonical(), at priority 10, which would answer without the headers below.
		add_action( 'template_redirect', array( $this, 'handle_request' ), 9 );
		add_shortcode( SupportPage::SHORTCODE, array( $this, 'render_shortcode' ) );
	}

	public function handle_request(): void {
		$thread_parameter = self::get_query_parameter( ThreadLink::QUERY_PARAMETER );
		if ( null === $thread_parameter && ! SupportPage::is_current_page() ) {
			return;
		}

		wc_nocache_headers();
		add_action( 'wp_enqueue_scripts', array( SupportView::class, 'enqueue_style' ) );

		if ( null !== $thread_parameter ) {
			$this->open_thread( $thread_parameter );
		}
		$posted_fields = wp_unslash( $_POST ); // phpcs:ignore WordPress.Security.NonceVerification.Missing -- FormInput verifies the nonce.
		if ( isset( $posted_fields['tillside_nonce'] ) && ( null === $thread_parameter || null !== $this->ticket ) ) {
			$this->submit_form( new FormInput( $posted_fields ) );
		}
	}

	public function render_shortcode(): string {
		$view    = new SupportView( self::get_page_url(), $this->refusal );
		$is_sent = null !== self::get_query_parameter( self::SENT_PARAMETER );

		if ( null !== $this->ticket ) {
			return $view->render_thread( $this->ticket, $this->input ?? new FormInput( array() ), $is_sent );
		}
		if ( null !== self::get_query_parameter( ThreadLink::QUERY_PARAMETER ) ) {
			return $view->render_invalid_link();
		}
		if ( $is_sent ) {
			return $view->render_confirmation();
		}

		return $view->render_request_form( $this->input ?? HelpLink::create_initial_input() );
	}

	private function open_thread( string $thread_parameter ): void {
		header( 'X-Robots-Tag: noindex, nofollow' );
		header( 'Referrer-Policy: same-origin' );
		add_filter( 'wp_robots', 'wp_robots_no_robots' );

		if ( ! SupportPage::is_current_page() ) {
			$page_url = SupportPage::find_url();
			if ( null === $page_url ) {
				wp_die( esc_html__( 'Support conversations are not available on this store at the moment. Please try again later.', 'tillside-connect' ), '', 503 );
			}
			self::redirect( add_query_arg( ThreadLink::QUERY_PARAMETER, rawurlencode( $thread_parameter ), $page_url ) );
		}

		$this->ticket = ThreadLink::find_ticket( $thread_parameter );
		if ( null === $this->ticket ) {
			status_header( 404 );
		}
	}

	private function submit_form( FormInput $input ): void {
		$this->input = $input;
		try {
			self::redirect( $this->save_input( $input ) );
		} catch ( FormRefusal $refusal ) {
			$this->refusal = $refusal;
		} catch ( RuntimeException $error ) {
			wc_get_logger()->error( "Support form submission failed: {$error->getMessage()}", array( 'source' => 'tillside-connect' ) );
			$this->refusal = FormRefusal::for_form( __( 'Something went wrong on our side, so your message was not sent. Please send it again.', 'tillside-connect' ), 500 );
		}
		status_header( $this->refusal->getCode() );
	}

	/** Returns the URL of the result page. */
	private function save_input( FormInput $input ): string {
		$actions  = new CustomerActions();
		$sent_url = add_query_arg( self::SENT_PARAMETER, '1', self::get_page_url() );

		if ( null !== $this->ticket ) {
			$actions->add_reply( $this->ticket->id, $input );

			return ThreadLink::create_url( $this->ticket, $sent_url ) . '#tillside-latest';
		}

		$ticket = $actions->open_ticket( $input );

		// A guest has not proved access to the mailbox, so a guest gets the link only by email.
		return is_user_logged_in() ? ThreadLink::create_url( $ticket, $sent_url ) . '#tillside-latest' : $sent_url;
	}

	/** A shortcode in a widget or a template renders a form that posts to the support page. */
	private static function get_page_url(): string {
		return (string) ( SupportPage::is_current_page() ? get_permalink( get_queried_object_id() ) : SupportPage::find_url() );
	}

	private static function get_query_parameter( string $name ): ?string {
		return isset( $_GET[ $name ] ) ? sanitize_text_field( wp_unslash( $_GET[ $name ] ) ) : null; // phpcs:ignore WordPress.Security.NonceVerification.Recommended -- Read-only.
	}

	/** @return never */
	private static function redirect( string $url ): void {
		wp_safe_redirect( $url, 303 );
		exit;
	}
}
