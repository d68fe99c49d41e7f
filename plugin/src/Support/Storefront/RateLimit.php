<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

/** Fixed-window limits on the public forms, stored in transients. */
final class RateLimit {

	private const MAX_ATTEMPTS_PER_NETWORK = 20;
	private const MAX_ATTEMPTS_PER_EMAIL   = 10;
	private const MAX_REPLIES_PER_TICKET   = 20;

	/**
	 * Counts wrong order numbers too, so the limit also bounds guessing.
	 *
	 * @throws FormRefusal When the client's network or `$email` is over its limit.
	 */
	public static function count_new_ticket_attempt( string $email ): void {
		// X-Forwarded-For is not read, because the client controls it. The network is the /24 of IPv4 or the /64 of IPv6.
		$network = wp_privacy_anonymize_ip( sanitize_text_field( wp_unslash( $_SERVER['REMOTE_ADDR'] ?? '' ) ) );

		self::count_attempt( 'network:' . $network, self::MAX_ATTEMPTS_PER_NETWORK );
		self::count_attempt( 'email:' . strtolower( $email ), self::MAX_ATTEMPTS_PER_EMAIL );
	}

	/** @throws FormRefusal When the ticket is over its limit. */
	public static function count_reply( int $ticket_id ): void {
		self::count_attempt( 'ticket:' . $ticket_id, self::MAX_REPLIES_PER_TICKET );
	}

	private static function count_attempt( string $bucket, int $max_attempts ): void {
		$transient_name = 'tillside_support_rate_' . wp_hash( $bucket );
		$window         = get_transient( $transient_name );
		if ( ! is_array( $window ) ) {
			$window = array(
				'attempt_count' => 0,
				'ends_at'       => time() + HOUR_IN_SECONDS,
			);
		}

		if ( $window['attempt_count'] >= $max_attempts ) {
			throw FormRefusal::for_form(
				/* translators: %s: a duration, such as "40 minutes" */
				sprintf( __( 'You have sent a lot of messages in a short time. Please try again in %s.', 'tillside-connect' ), human_time_diff( $window['ends_at'] ) ),
				429
			);
		}

		++$window['attempt_count'];
		set_transient( $transient_name, $window, max( 1, $window['ends_at'] - time() ) );
	}
}
