<?php

declare( strict_types=1 );

namespace Tillside\Connect\Rest;

use Tillside\Connect\Database\Schema;
use Tillside\Connect\Module;

final class RestModule extends Module {

	public function get_name(): string {
		return 'rest';
	}

	public function get_schema_version(): int {
		return 1;
	}

	public function install_schema(): void {
		Schema::install_table(
			Idempotency::TABLE,
			'request_hash char(64) NOT NULL,
			body_hash char(64) NOT NULL,
			result_json longtext NOT NULL,
			created_at_gmt datetime NOT NULL,
			PRIMARY KEY  (request_hash),
			KEY created_at_gmt (created_at_gmt)'
		);
	}

	public function uninstall(): void {
		Schema::drop_table( Idempotency::TABLE );
	}
}
