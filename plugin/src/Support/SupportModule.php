<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use Tillside\Connect\Module;

final class SupportModule extends Module {

	public function get_name(): string {
		return 'support';
	}

	public function create_routes(): array {
		return ( new TicketsController() )->create_routes();
	}

	public function register_hooks(): void {
		( new Storefront\StorefrontController() )->register_hooks();
		( new Storefront\HelpLink() )->register_hooks();
		( new Emails\TicketMailer() )->register_hooks();
		( new TicketPrivacy() )->register_hooks();
	}

	public function get_schema_version(): int {
		return TicketTables::SCHEMA_VERSION;
	}

	public function install_schema(): void {
		TicketTables::install();
	}

	public function uninstall(): void {
		if ( get_option( SupportAdmin::DELETE_ON_UNINSTALL_OPTION ) ) {
			TicketTables::drop();
			delete_option( SupportAdmin::DELETE_ON_UNINSTALL_OPTION );
		}
	}

	public function render_admin_section(): void {
		SupportAdmin::render_section();
	}

	public function get_admin_actions(): array {
		return array(
			'create_support_page'   => array( SupportAdmin::class, 'create_support_page' ),
			'save_ticket_retention' => array( SupportAdmin::class, 'save_ticket_retention' ),
		);
	}
}
