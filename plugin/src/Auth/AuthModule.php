<?php

declare( strict_types=1 );

namespace Tillside\Connect\Auth;

use Tillside\Connect\Database\Schema;
use Tillside\Connect\Module;

final class AuthModule extends Module {

	public function get_name(): string {
		return 'auth';
	}

	public function get_schema_version(): int {
		return 1;
	}

	public function install_schema(): void {
		Schema::install_table(
			KeyRepository::TABLE,
			'id bigint(20) unsigned NOT NULL AUTO_INCREMENT,
			user_id bigint(20) unsigned NOT NULL,
			name varchar(255) NOT NULL,
			secret_hash char(64) NOT NULL,
			secret_suffix char(4) NOT NULL,
			created_at_gmt datetime NOT NULL,
			last_used_at_gmt datetime DEFAULT NULL,
			PRIMARY KEY  (id),
			UNIQUE KEY secret_hash (secret_hash)'
		);
	}

	public function uninstall(): void {
		Schema::drop_table( KeyRepository::TABLE );
	}
}
