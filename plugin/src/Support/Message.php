<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

/** One row of the messages table. The body is plain text and is escaped at each output. */
final class Message {

	public const AUTHOR_CUSTOMER = 'customer';
	public const AUTHOR_STORE    = 'store';

	public int $id;
	public string $author;
	public string $body;

	/** Unix timestamp. */
	public int $created_at;

	public function __construct( int $id, string $author, string $body, int $created_at ) {
		$this->id         = $id;
		$this->author     = $author;
		$this->body       = $body;
		$this->created_at = $created_at;
	}

	/** @param array<string, mixed> $row */
	public static function create_from_row( array $row ): self {
		return new self( (int) $row['id'], $row['author'], $row['body'], (int) strtotime( $row['created_at_gmt'] . ' UTC' ) );
	}
}
