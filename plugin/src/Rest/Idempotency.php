<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use Tillside\Connect\Database\Database;
use Tillside\Connect\Database\Lock;
use Tillside\Connect\Database\Schema;
use WP_REST_Request;

/**
 * Gives a request one effect however often it is repeated. A running request holds a database
 * lock and only a result is stored, so a request that fails or crashes leaves its key usable.
 */
final class Idempotency {

	public const TABLE = 'idempotent_results';

	private const HEADER            = 'Idempotency-Key';
	private const RETENTION_SECONDS = DAY_IN_SECONDS;

	private WP_REST_Request $request;
	private string $request_hash;
	private string $body_hash;

	/** @throws ApiException When the header is not a UUID. */
	public function __construct( WP_REST_Request $request ) {
		$key = strtolower( (string) $request->get_header( self::HEADER ) );
		if ( ! wp_is_uuid( $key ) ) {
			throw ApiException::for_invalid_field( self::HEADER, __( 'The Idempotency-Key header must be a UUID.', 'tillside-connect' ) );
		}

		$this->request      = $request;
		$this->request_hash = hash( 'sha256', "{$request->get_route()} {$key}" );
		// Hashed now, because the handler moves uploaded files.
		$this->body_hash = self::hash_body( $request );
	}

	/**
	 * @param callable(WP_REST_Request, self): array<mixed> $handler
	 * @return array<mixed>
	 */
	public function run_once( callable $handler ): array {
		return Lock::run_exclusively(
			$this->request_hash,
			0,
			function () use ( $handler ): array {
				$stored_result = $this->find_result();
				if ( null !== $stored_result ) {
					return $stored_result;
				}

				$this->delete_expired_results();
				$result = $handler( $this->request, $this );
				$this->record_result( $result );

				return $result;
			}
		);
	}

	/**
	 * A handler calls this between its write and sending email, so that a crash in the mailer
	 * cannot make a repeat write again. Other handlers only return their result.
	 *
	 * @param array<mixed> $result The response body.
	 */
	public function record_result( array $result ): void {
		Database::execute(
			'REPLACE INTO %i (request_hash, body_hash, result_json, created_at_gmt) VALUES (%s, %s, %s, %s)',
			array( Schema::get_table_name( self::TABLE ), $this->request_hash, $this->body_hash, (string) wp_json_encode( $result ), gmdate( 'Y-m-d H:i:s' ) )
		);
	}

	/**
	 * @return array<mixed>|null
	 * @throws ApiException When the key was used with another body.
	 */
	private function find_result(): ?array {
		$row = Database::get_row(
			'SELECT body_hash, result_json FROM %i WHERE request_hash = %s AND created_at_gmt >= %s',
			array( Schema::get_table_name( self::TABLE ), $this->request_hash, self::get_expiry_cutoff() )
		);
		if ( null === $row ) {
			return null;
		}

		$result = (array) json_decode( (string) $row['result_json'], true );
		if ( $row['body_hash'] !== $this->body_hash ) {
			throw new ApiException(
				409,
				'tillside_idempotency_mismatch',
				__( 'An earlier version of this change was already saved.', 'tillside-connect' ),
				array( 'currentRecord' => $result )
			);
		}

		return $result;
	}

	/** A DELETE locks the range that it scans, so it runs only when a plain read finds work for it. */
	private function delete_expired_results(): void {
		$parameters = array( Schema::get_table_name( self::TABLE ), self::get_expiry_cutoff() );

		if ( null !== Database::get_value( 'SELECT 1 FROM %i WHERE created_at_gmt < %s LIMIT 1', $parameters ) ) {
			Database::execute( 'DELETE FROM %i WHERE created_at_gmt < %s', $parameters );
		}
	}

	private static function get_expiry_cutoff(): string {
		return gmdate( 'Y-m-d H:i:s', time() - self::RETENTION_SECONDS );
	}

	/** Ignores field order and the multipart boundary, which can differ between repeats. */
	private static function hash_body( WP_REST_Request $request ): string {
		$fields = $request->get_params();
		ksort( $fields );

		$file_hashes = array();
		foreach ( $request->get_file_params() as $name => $file ) {
			if ( UPLOAD_ERR_OK === $file['error'] ) {
				$file_hashes[ $name ] = hash_file( 'sha256', $file['tmp_name'] );
			}
		}

		return hash( 'sha256', (string) wp_json_encode( array( $fields, $file_hashes ) ) );
	}
}
