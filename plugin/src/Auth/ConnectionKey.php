<?php

declare( strict_types=1 );

namespace Tillside\Connect\Auth;

/** A stored key. It never holds the secret. */
final class ConnectionKey {

	public const CAPABILITY = 'manage_woocommerce';

	public int $id;
	public int $user_id;

	/** Plain text, as the owner typed it. */
	public string $name;
	public string $secret_suffix;
	public int $created_timestamp;
	public ?int $last_used_timestamp;

	/** @param array<string, string|null> $row */
	public function __construct( array $row ) {
		$this->id                  = (int) $row['id'];
		$this->user_id             = (int) $row['user_id'];
		$this->name                = (string) $row['name'];
		$this->secret_suffix       = (string) $row['secret_suffix'];
		$this->created_timestamp   = (int) strtotime( "{$row['created_at_gmt']} UTC" );
		$this->last_used_timestamp = null === $row['last_used_at_gmt'] ? null : (int) strtotime( "{$row['last_used_at_gmt']} UTC" );
	}

	/** False once the key's user has been deleted or demoted. */
	public function is_usable(): bool {
		return user_can( $this->user_id, self::CAPABILITY );
	}
}
