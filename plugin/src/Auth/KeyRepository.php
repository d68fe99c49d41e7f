<?php

declare( strict_types=1 );

namespace Tillside\Connect\Auth;

use Tillside\Connect\Database\Database;
use Tillside\Connect\Database\Schema;

final class KeyRepository {

	public const TABLE = 'keys';

	private const LAST_USED_RESOLUTION_SECONDS = MINUTE_IN_SECONDS;

	/** @return string The secret, which is not stored and cannot be read again. */
	public static function create_key( int $user_id, string $name ): string {
		$secret = KeySecret::generate();
		Database::execute(
			'INSERT INTO %i (user_id, name, secret_hash, secret_suffix, created_at_gmt) VALUES (%d, %s, %s, %s, %s)',
			array( self::get_table_name(), $user_id, $name, KeySecret::compute_hash( $secret ), KeySecret::get_suffix( $secret ), gmdate( 'Y-m-d H:i:s' ) )
		);

		return $secret;
	}

	public static function find_by_secret( string $secret ): ?ConnectionKey {
		$row = Database::get_row( 'SELECT * FROM %i WHERE secret_hash = %s', array( self::get_table_name(), KeySecret::compute_hash( $secret ) ) );

		return null === $row ? null : new ConnectionKey( $row );
	}

	/** @return list<ConnectionKey> Newest first. */
	public static function list_keys(): array {
		return array_map(
			static fn( array $row ): ConnectionKey => new ConnectionKey( $row ),
			Database::get_rows( 'SELECT * FROM %i ORDER BY id DESC', array( self::get_table_name() ) )
		);
	}

	/** Writes at most once a minute, so that most reads stay reads. */
	public static function record_use( ConnectionKey $key ): void {
		if ( time() - (int) $key->last_used_timestamp >= self::LAST_USED_RESOLUTION_SECONDS ) {
			Database::execute( 'UPDATE %i SET last_used_at_gmt = %s WHERE id = %d', array( self::get_table_name(), gmdate( 'Y-m-d H:i:s' ), $key->id ) );
		}
	}

	/** @return bool Whether the key existed. */
	public static function delete_key( int $key_id ): bool {
		return 1 === Database::execute( 'DELETE FROM %i WHERE id = %d', array( self::get_table_name(), $key_id ) );
	}

	private static function get_table_name(): string {
		return Schema::get_table_name( self::TABLE );
	}
}
