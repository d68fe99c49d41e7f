<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Format\Text;
use Tillside\Connect\Store\Currency;
use Tillside\Connect\Store\OrderStatuses;
use WC_Order;

/** The fields of an order that lists and payments show. Unlike a WC_Order, a page of them costs one query. */
final class OrderRecord {

	/** The filters through which another plugin changes a value that apply_filtered_values() copies. */
	public const VALUE_FILTERS = array(
		'woocommerce_order_number',
		'woocommerce_get_item_count',
		'woocommerce_order_get_billing_first_name',
		'woocommerce_order_get_billing_last_name',
		'woocommerce_order_get_billing_email',
		'woocommerce_order_get_payment_method_title',
		'woocommerce_order_get_transaction_id',
	);

	public int $id;
	public string $number;
	public string $status;
	public string $created_at_gmt;
	public float $item_count;
	public float $total;
	public float $refunded_total;
	public string $currency;
	public ?string $payment_status;
	public ?string $payment_method_id;
	public ?string $payment_method_title;
	public ?string $transaction_id;
	public ?string $customer_email;
	private string $billing_name;
	private string $shipping_name;

	/** @param array<string, string|null> $row A row of OrderRepository's query. */
	public function __construct( array $row ) {
		$this->id                   = (int) $row['id'];
		$this->number               = (string) $row['id'];
		$this->status               = OrderStatuses::to_slug( (string) $row['status'] );
		$this->created_at_gmt       = (string) $row['created_at'];
		$this->item_count           = (float) $row['item_count'];
		$this->total                = (float) $row['total'];
		$this->refunded_total       = (float) $row['refunded_total'];
		$this->currency             = Text::decode_optional( $row['currency'] ) ?? Currency::get_code();
		$this->payment_status       = $row['payment_status'];
		$this->payment_method_id    = Text::decode_optional( $row['payment_method_id'] );
		$this->payment_method_title = Text::decode_optional( $row['payment_method_title'] );
		$this->transaction_id       = Text::decode_optional( $row['transaction_id'] );
		$this->customer_email       = Text::decode_optional( $row['billing_email'] );
		$this->billing_name         = (string) $row['billing_name'];
		$this->shipping_name        = (string) $row['shipping_name'];
	}

	/** Amounts and the status stay as stored, because filters, counts and sales are computed from the stored values. */
	public function apply_filtered_values( WC_Order $order ): void {
		$this->number               = $order->get_order_number();
		$this->item_count           = (float) $order->get_item_count();
		$this->billing_name         = "{$order->get_billing_first_name()} {$order->get_billing_last_name()}";
		$this->customer_email       = Text::decode_optional( $order->get_billing_email() );
		$this->payment_method_title = Text::decode_optional( $order->get_payment_method_title() );
		$this->transaction_id       = Text::decode_optional( $order->get_transaction_id() );
	}

	/** Express checkouts can supply only a shipping address. */
	public function get_customer_name(): string {
		$billing_name = trim( $this->billing_name );

		return Text::decode( '' === $billing_name ? trim( $this->shipping_name ) : $billing_name );
	}

	public function is_locked(): bool {
		return in_array( $this->status, array( 'cancelled', 'refunded' ), true );
	}
}
