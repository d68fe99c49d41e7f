<?php

declare( strict_types=1 );

namespace Tillside\Connect\Orders;

use Tillside\Connect\Database\Sql;
use Tillside\Connect\Rest\Cursor;
use Tillside\Connect\Rest\Page;

/** Pagination by (GMT date, id), descending, which orders, payments and notes share. */
final class DateKeyset {

	/** @var list<string>|null */
	private ?array $last_sort_values;

	public function __construct( ?string $cursor ) {
		$this->last_sort_values = Cursor::decode( $cursor, array( Cursor::DATETIME, Cursor::INTEGER ) );
	}

	/** Returns the Unix timestamp of the previous page's last row, or null for the first page. */
	public function get_last_timestamp(): ?int {
		return null === $this->last_sort_values ? null : (int) strtotime( "{$this->last_sort_values[0]} UTC" );
	}

	/** Returns a query for the `created_at` and `id` of the next Page::QUERY_LIMIT rows that meet $condition. */
	public function get_query( string $table, string $date_column, string $id_column, string $condition ): string {
		if ( null !== $this->last_sort_values ) {
			$last_date  = Sql::quote_list( array( $this->last_sort_values[0] ) );
			$last_id    = (int) $this->last_sort_values[1];
			$condition .= " AND {$date_column} <= {$last_date} AND ({$date_column} < {$last_date} OR {$id_column} < {$last_id})";
		}

		return "SELECT {$date_column} AS created_at, {$id_column} AS id FROM {$table}
			WHERE {$condition}
			ORDER BY {$date_column} DESC, {$id_column} DESC LIMIT " . Page::QUERY_LIMIT;
	}

	/**
	 * @param list<array<string, string|null>>  $rows      The result of get_query().
	 * @param callable(list<int>): array<mixed> $serialize Receives the ids of the page.
	 * @return array{items: list<mixed>, nextCursor: string|null}
	 */
	public static function create_envelope( array $rows, callable $serialize ): array {
		return Page::create_envelope(
			$rows,
			static fn( array $row ): array => array( $row['created_at'], $row['id'] ),
			static fn( array $page_rows ): array => $serialize( array_map( 'intval', array_column( $page_rows, 'id' ) ) )
		);
	}
}
