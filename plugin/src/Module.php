<?php

declare( strict_types=1 );

namespace Tillside\Connect;

use Tillside\Connect\Rest\Route;

/**
 * One area of the plugin. Every request constructs every module, shop pages included, so a
 * constructor does no work and create_routes() is where controllers are instantiated.
 */
abstract class Module {

	/** The name is stored with the schema version, so it never changes after a release. */
	abstract public function get_name(): string;

	/**
	 * Called only for a REST request, and only while WooCommerce is active.
	 *
	 * @return list<Route>
	 */
	public function create_routes(): array {
		return array();
	}

	/** Called on every request once WooCommerce has loaded, before `init`. Must run no query. */
	public function register_hooks(): void {}

	/** Incrementing the version runs install_schema() once, on the next request. */
	public function get_schema_version(): int {
		return 0;
	}

	/** Must be idempotent, and must not depend on WooCommerce, which can be inactive. */
	public function install_schema(): void {}

	/** Called when the plugin is deleted. Must not depend on WooCommerce, which can be inactive. */
	public function uninstall(): void {}

	/** Prints below the keys on the plugin's admin page. */
	public function render_admin_section(): void {}

	/**
	 * Handlers for the forms in render_admin_section(), by action name. The admin page verifies the
	 * nonce and the capability, passes the unslashed form fields and shows the returned message.
	 * A handler reports a failure by throwing AdminActionException.
	 *
	 * @return array<string, callable(array<mixed>): string>
	 */
	public function get_admin_actions(): array {
		return array();
	}
}
