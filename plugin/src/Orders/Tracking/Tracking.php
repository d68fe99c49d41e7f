<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders\Tracking;

use Tillside\Connect\Format\Text;
use Tillside\Connect\Rest\ApiException;
use WC_Order;

/** A shipment's carrier, tracking number and link. The values are plain text, stored as order meta. */
final class Tracking {

	public const ARGUMENT = array(
		'type'                 => array( 'object', 'null' ),
		'additionalProperties' => false,
		'properties'           => array(
			'carrier' => array(
				'type'      => 'string',
				'maxLength' => 100,
			),
			'number'  => array(
				'type'      => 'string',
				'maxLength' => 100,
			),
			'url'     => array(
				'type'      => array( 'string', 'null' ),
				'maxLength' => 2000,
			),
		),
	);

	private const CARRIER_META_KEY = '_tillside_tracking_carrier';
	private const NUMBER_META_KEY  = '_tillside_tracking_number';
	private const URL_META_KEY     = '_tillside_tracking_url';

	private string $carrier;
	private string $number;
	private string $url;

	private function __construct( string $carrier, string $number, string $url ) {
		$this->carrier = $carrier;
		$this->number  = $number;
		$this->url     = $url;
	}

	/**
	 * @param array{carrier?: string, number?: string, url?: string|null}|null $argument
	 * @return self|null Null when every value is blank.
	 * @throws ApiException When the link is not an http or https URL.
	 */
	public static function parse( ?array $argument ): ?self {
		$url = Text::trim( $argument['url'] ?? '' );
		if ( '' !== $url && 1 !== preg_match( '#^https?://[^\s<>"/?\#\\\\][^\s<>"]*$#iuD', $url ) ) {
			throw ApiException::for_invalid_field( 'tracking', __( 'The tracking link must be a web address that starts with https:// or http://.', 'tillside-connect' ) );
		}

		return self::create( Text::normalize_line( $argument['carrier'] ?? '' ), Text::normalize_line( $argument['number'] ?? '' ), $url );
	}

	public static function find( WC_Order $order ): ?self {
		return self::create(
			(string) $order->get_meta( self::CARRIER_META_KEY ),
			(string) $order->get_meta( self::NUMBER_META_KEY ),
			(string) $order->get_meta( self::URL_META_KEY )
		);
	}

	public function is_saved_on( WC_Order $order ): bool {
		$saved_tracking = self::find( $order );

		return null !== $saved_tracking && $saved_tracking->serialize() === $this->serialize();
	}

	public function save_on( WC_Order $order ): void {
		$order->update_meta_data( self::CARRIER_META_KEY, $this->carrier );
		$order->update_meta_data( self::NUMBER_META_KEY, $this->number );
		$order->update_meta_data( self::URL_META_KEY, $this->url );
		$order->save();
	}

	/** @return array{carrier: string, number: string, url: string|null} */
	public function serialize(): array {
		return array(
			'carrier' => $this->carrier,
			'number'  => $this->number,
			'url'     => '' === $this->url ? null : $this->url,
		);
	}

	public function format_text(): string {
		return implode( "\n", self::format_lines( $this->carrier, $this->number, $this->url ) );
	}

	public function format_html(): string {
		$escape = static fn( string $text ): string => esc_html( Text::encode( $text ) );

		// Outside <code>, a theme's wptexturize() turns the number 12x34 into 12×34.
		$number = '' === $this->number ? '' : "<code>{$escape( $this->number )}</code>";
		$link   = '' === $this->url ? '' : sprintf( '<a href="%s">%s</a>', esc_url( $this->url ), $escape( $this->url ) );

		return implode( "<br>\n", self::format_lines( $escape( $this->carrier ), $number, $link ) );
	}

	/** @return string[] A "Label: value" line for each value that is not blank. */
	private static function format_lines( string $carrier, string $number, string $url ): array {
		$lines = array(
			/* translators: %s: the name of a shipping carrier */
			'' === $carrier ? '' : sprintf( __( 'Carrier: %s', 'tillside-connect' ), $carrier ),
			/* translators: %s: a tracking number */
			'' === $number ? '' : sprintf( __( 'Tracking number: %s', 'tillside-connect' ), $number ),
			/* translators: %s: a URL */
			'' === $url ? '' : sprintf( __( 'Tracking link: %s', 'tillside-connect' ), $url ),
		);

		return array_filter( $lines );
	}

	private static function create( string $carrier, string $number, string $url ): ?self {
		return '' === $carrier . $number . $url ? null : new self( $carrier, $number, $url );
	}
}
