<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use Tillside\Connect\Database\Schema;

final class TicketTables {

	public const SCHEMA_VERSION = 1;

	public const TICKETS  = 'tickets';
	public const MESSAGES = 'ticket_messages';

	public static function install(): void {
		Schema::install_table(
			self::TICKETS,
			'id bigint(20) unsigned NOT NULL AUTO_INCREMENT,
			subject varchar(255) NOT NULL,
			status varchar(20) NOT NULL,
			is_unread tinyint(1) NOT NULL DEFAULT 0,
			access_token char(40) NOT NULL,
			customer_id bigint(20) unsigned NOT NULL,
			customer_name text NOT NULL,
			customer_email varchar(320) NOT NULL,
			order_id bigint(20) unsigned NOT NULL,
			last_message_id bigint(20) unsigned NOT NULL DEFAULT 0,
			last_customer_message_id bigint(20) unsigned NOT NULL DEFAULT 0,
			PRIMARY KEY  (id),
			KEY status_last_message (status,last_message_id),
			KEY last_message_id (last_message_id),
			KEY is_unread (is_unread),
			KEY customer_id (customer_id,last_message_id),
			KEY customer_email (customer_email(100))'
		);
		Schema::install_table(
			self::MESSAGES,
			'id bigint(20) unsigned NOT NULL AUTO_INCREMENT,
			ticket_id bigint(20) unsigned NOT NULL,
			author varchar(20) NOT NULL,
			body text NOT NULL,
			created_at_gmt datetime NOT NULL,
			PRIMARY KEY  (id),
			KEY ticket_id (ticket_id)'
		);
	}

	public static function drop(): void {
		Schema::drop_table( self::TICKETS );
		Schema::drop_table( self::MESSAGES );
	}
}
