<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use WC_Order;

/** The customer who opened a ticket. The values come from an order or an account, never from form input. */
final class Requester {

	public string $name;
	public string $email;

	/** 0 for a guest. */
	public int $user_id;

	/** 0 when the ticket is not about an order. */
	public int $order_id;

	public function __construct( string $name, string $email, int $user_id, int $order_id ) {
		$this->name     = $name;
		$this->email    = $email;
		$this->user_id  = $user_id;
		$this->order_id = $order_id;
	}

	/** Returns null when the ticket has no order or the order was deleted. */
	public function find_order_number(): ?string {
		$order = 0 === $this->order_id ? false : wc_get_order( $this->order_id );

		return $order instanceof WC_Order ? (string) $order->get_order_number() : null;
	}
}
