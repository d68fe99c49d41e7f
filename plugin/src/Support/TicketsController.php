<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use Tillside\Connect\Orders\OrderRepository;
use Tillside\Connect\Orders\OrderSerializer;
use Tillside\Connect\Rest\ApiException;
use Tillside\Connect\Rest\Arguments;
use Tillside\Connect\Rest\Cursor;
use Tillside\Connect\Rest\Idempotency;
use Tillside\Connect\Rest\Page;
use Tillside\Connect\Rest\Route;
use Tillside\Connect\Support\Emails\StoreReplyEmail;
use Tillside\Connect\Support\Emails\TicketMailer;
use WP_REST_Request;

final class TicketsController {

	private const STATUS_ARGUMENT = array(
		'type' => 'string',
		'enum' => Ticket::STATUSES,
	);

	private const MESSAGE_ID_ARGUMENT = array(
		'type'     => 'integer',
		'minimum'  => 1,
		'required' => true,
	);

	private TicketRepository $repository;

	public function __construct() {
		$this->repository = new TicketRepository();
	}

	/** @return list<Route> */
	public function create_routes(): array {
		return array(
			Route::create_get(
				'/tickets',
				array( $this, 'list_tickets' ),
				array(
					'status' => self::STATUS_ARGUMENT,
					'cursor' => Arguments::CURSOR,
				)
			),
			Route::create_get( '/tickets/{id}', array( $this, 'get_ticket' ) ),
			Route::create_post( '/tickets/{id}/read', array( $this, 'mark_read' ), array( 'lastMessageId' => self::MESSAGE_ID_ARGUMENT ) ),
			Route::create_idempotent_post( '/tickets/{id}/messages', array( $this, 'add_reply' ), array( 'body' => Arguments::MESSAGE_BODY ) ),
			Route::create_post( '/tickets/{id}/status', array( $this, 'update_status' ), array( 'status' => self::STATUS_ARGUMENT + array( 'required' => true ) ) ),
		);
	}

	/** @return array<string, mixed> */
	public function list_tickets( WP_REST_Request $request ): array {
		$before_message_id = (int) ( Cursor::decode( $request['cursor'], array( Cursor::INTEGER ) )[0] ?? PHP_INT_MAX );

		return Page::create_envelope(
			$this->repository->find_page( $request['status'], $before_message_id, Page::QUERY_LIMIT ),
			static fn( Ticket $ticket ): array => array( $ticket->last_message->id ),
			static fn( array $tickets ): array => array_map( array( TicketSerializer::class, 'serialize_summary' ), $tickets )
		);
	}

	/** @return array<string, mixed> */
	public function get_ticket( WP_REST_Request $request ): array {
		$ticket = $this->require_ticket( $request['id'] );
		$order  = OrderRepository::find_record( $ticket->requester->order_id );

		return TicketSerializer::serialize_summary( $ticket ) + array(
			'order'    => null === $order ? null : OrderSerializer::serialize_summary( $order ),
			'messages' => array_map( array( TicketSerializer::class, 'serialize_message' ), $this->repository->get_messages( $ticket->id ) ),
		);
	}

	/** @return array<string, mixed> */
	public function mark_read( WP_REST_Request $request ): array {
		$this->repository->mark_read( $request['id'], $request['lastMessageId'] );

		return TicketSerializer::serialize_summary( $this->require_ticket( $request['id'] ) );
	}

	/** @return array<string, mixed> */
	public function add_reply( WP_REST_Request $request, Idempotency $idempotency ): array {
		$ticket = $this->repository->add_message( $this->require_ticket( $request['id'] )->id, Message::AUTHOR_STORE, $request['body'] );
		$result = TicketSerializer::serialize_message( $ticket->last_message );
		$idempotency->record_result( $result );
		TicketMailer::send( StoreReplyEmail::class, $ticket );

		return $result;
	}

	/** @return array<string, mixed> */
	public function update_status( WP_REST_Request $request ): array {
		$this->repository->set_status( $request['id'], $request['status'] );

		return TicketSerializer::serialize_summary( $this->require_ticket( $request['id'] ) );
	}

	private function require_ticket( int $ticket_id ): Ticket {
		$ticket = $this->repository->find( $ticket_id );
		if ( null === $ticket ) {
			throw ApiException::for_not_found( __( 'This support request no longer exists.', 'tillside-connect' ) );
		}

		return $ticket;
	}
}
