<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support\Storefront;

use Tillside\Connect\Database\Lock;
use Tillside\Connect\Support\Emails\CustomerMessageEmail;
use Tillside\Connect\Support\Emails\RequestReceivedEmail;
use Tillside\Connect\Support\Emails\TicketMailer;
use Tillside\Connect\Support\Message;
use Tillside\Connect\Support\Requester;
use Tillside\Connect\Support\Ticket;
use Tillside\Connect\Support\TicketRepository;

/**
 * The two writes that a customer can make.
 *
 * A form without JavaScript is posted twice on a double click, so a repeat of the last message succeeds without effect.
 */
final class CustomerActions {

	private const DUPLICATE_WINDOW_SECONDS = 120;
	private const LOCK_TIMEOUT_SECONDS     = 10;

	private TicketRepository $repository;

	public function __construct() {
		$this->repository = new TicketRepository();
	}

	/** @throws FormRefusal When the input, the order or the rate is not acceptable. */
	public function open_ticket( FormInput $input ): Ticket {
		$user = wp_get_current_user();
		$input->validate_new_ticket( ! $user->exists() );

		self::run_exclusively( fn() => RateLimit::count_new_ticket_attempt( $user->exists() ? $user->user_email : $input->email ) );
		$requester = $user->exists()
			? RequesterLookup::find_account_holder( $user, $input->order_id )
			: RequesterLookup::find_guest( $input->order_number, $input->email );

		[ $ticket, $is_new ] = self::run_exclusively(
			function () use ( $requester, $input ): array {
				$duplicate = $this->find_duplicate_ticket( $requester, $input );

				return array( $duplicate ?? $this->repository->create( $requester, $input->subject, $input->message ), null === $duplicate );
			}
		);
		if ( $is_new ) {
			TicketMailer::send( RequestReceivedEmail::class, $ticket );
			TicketMailer::send( CustomerMessageEmail::class, $ticket );
		}

		return $ticket;
	}

	/** @throws FormRefusal When the input or the rate is not acceptable. */
	public function add_reply( int $ticket_id, FormInput $input ): void {
		$input->validate_reply();

		$updated_ticket = self::run_exclusively(
			function () use ( $ticket_id, $input ): ?Ticket {
				$ticket = $this->repository->find( $ticket_id );
				if ( null !== $ticket && self::is_duplicate_message( $ticket, $input->message ) ) {
					return null;
				}
				RateLimit::count_reply( $ticket_id );

				return $this->repository->add_message( $ticket_id, Message::AUTHOR_CUSTOMER, $input->message );
			}
		);
		if ( null !== $updated_ticket ) {
			TicketMailer::send( CustomerMessageEmail::class, $updated_ticket );
		}
	}

	private function find_duplicate_ticket( Requester $requester, FormInput $input ): ?Ticket {
		$ticket = $this->repository->find_by_email( $requester->email, 1 )[0] ?? null;

		$is_duplicate = null !== $ticket
			&& $ticket->requester->user_id === $requester->user_id
			&& $ticket->requester->order_id === $requester->order_id
			&& $ticket->subject === $input->subject
			&& self::is_duplicate_message( $ticket, $input->message );

		return $is_duplicate ? $ticket : null;
	}

	private static function is_duplicate_message( Ticket $ticket, string $body ): bool {
		return Ticket::STATUS_OPEN === $ticket->status
			&& Message::AUTHOR_CUSTOMER === $ticket->last_message->author
			&& $ticket->last_message->body === $body
			&& time() - $ticket->last_message->created_at < self::DUPLICATE_WINDOW_SECONDS;
	}

	/**
	 * Serializes the read-then-write steps of all storefront submissions. Order lookups and mail stay outside the lock.
	 *
	 * @template T
	 * @param callable(): T $operation The step.
	 * @return T
	 */
	private static function run_exclusively( callable $operation ) {
		return Lock::run_exclusively( 'support_form', self::LOCK_TIMEOUT_SECONDS, $operation );
	}
}
