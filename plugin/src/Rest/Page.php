<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

final class Page {

	public const SIZE = 20;

	/** The extra row shows whether another page follows, without a COUNT query. */
	public const QUERY_LIMIT = self::SIZE + 1;

	/**
	 * @template Row
	 * @param list<Row>                            $rows            At most QUERY_LIMIT rows, in list order.
	 * @param callable(Row): list<int|string|null> $get_sort_values
	 * @param callable(list<Row>): array<mixed>    $serialize_rows  Receives the whole page, so it can load related data in one query.
	 * @return array{items: list<mixed>, nextCursor: string|null}
	 */
	public static function create_envelope( array $rows, callable $get_sort_values, callable $serialize_rows ): array {
		return array(
			'items'      => array() === $rows ? array() : array_values( $serialize_rows( array_slice( $rows, 0, self::SIZE ) ) ),
			'nextCursor' => count( $rows ) > self::SIZE ? Cursor::encode( $get_sort_values( $rows[ self::SIZE - 1 ] ) ) : null,
		);
	}
}
