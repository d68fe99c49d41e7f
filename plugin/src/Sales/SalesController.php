<?php

declare( strict_types=1 );

namespace Tillside\Connect\Sales;

use Tillside\Connect\Format\Money;
use Tillside\Connect\Orders\OrderQuery;
use Tillside\Connect\Payments\PaymentQuery;
use Tillside\Connect\Products\ProductListQuery;
use Tillside\Connect\Store\Period;
use Tillside\Connect\Store\StoreInfo;
use Tillside\Connect\Support\TicketRepository;
use WP_REST_Request;

final class SalesController {

	private const TOP_PRODUCT_COUNT = 5;

	/** @return array<string, mixed> */
	public function get_dashboard( WP_REST_Request $request ): array {
		$timeline      = new Timeline( Period::create_current( $request['period'] ) );
		$orders        = ( new SalesQuery() )->get_order_groups( $timeline->get_boundaries() );
		$ticket_counts = ( new TicketRepository() )->get_counts();

		return array(
			'store'                => StoreInfo::serialize(),
			'sales'                => SalesSerializer::serialize_totals( $timeline, $orders->filter_sales() ),
			'processingOrderCount' => OrderQuery::count_processing(),
			'lowStockProductCount' => ( new ProductListQuery() )->count_low_stock( $request['lowStockThreshold'] ),
			'pendingPaymentCount'  => PaymentQuery::count_pending(),
			'openTicketCount'      => $ticket_counts['open'],
			'unreadTicketCount'    => $ticket_counts['unread'],
		);
	}

	/** @return array<string, mixed> */
	public function get_report( WP_REST_Request $request ): array {
		$timeline      = new Timeline( Period::create_current( $request['period'] ) );
		$query         = new SalesQuery();
		$orders        = $query->get_order_groups( $timeline->get_boundaries() );
		$period_orders = $orders->filter_by_time( $timeline->get_elapsed() );
		$product_sales = ( new ProductSalesCache( $query ) )->get_product_sales( $timeline, $period_orders->filter_sales() );

		return SalesSerializer::serialize_totals( $timeline, $orders->filter_sales() ) + array(
			'itemsSold'        => $product_sales->get_total_quantity(),
			'topProducts'      => TopProductSerializer::serialize( $product_sales->get_top_products( self::TOP_PRODUCT_COUNT ) ),
			'refundedTotal'    => Money::format( $query->get_refunded_total( $timeline->get_elapsed() ) ),
			'excludedStatuses' => SalesSerializer::serialize_excluded_statuses( $period_orders ),
			'otherCurrencies'  => SalesSerializer::serialize_other_currencies( $period_orders ),
		);
	}
}
