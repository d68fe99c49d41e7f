<?php

declare( strict_types=1 );

namespace Tillside\Connect\Support;

use Tillside\Connect\Admin\AdminActionException;
use Tillside\Connect\Admin\AdminForm;
use Tillside\Connect\Support\Storefront\SupportPage;

/** The support section of the plugin's admin page. */
final class SupportAdmin {

	public const DELETE_ON_UNINSTALL_OPTION = 'tillside_delete_tickets_on_uninstall';

	public static function render_section(): void {
		$page_url = SupportPage::find_url();
		?>
		<section class="tillside-card">
			<h2><?php esc_html_e( 'Customer support', 'tillside-connect' ); ?></h2>
			<?php if ( null === $page_url ) : ?>
				<p class="tillside-hint"><?php esc_html_e( 'Customers write to you on a support page, and you answer in the app. Your store has no support page yet, so customers cannot write or open their conversations.', 'tillside-connect' ); ?></p>
				<form method="post" class="tillside-form">
					<?php AdminForm::render_action_fields( 'create_support_page' ); ?>
					<button class="button"><?php esc_html_e( 'Create support page', 'tillside-connect' ); ?></button>
				</form>
			<?php else : ?>
				<p class="tillside-hint"><?php esc_html_e( 'Customers write to you on your support page, and you answer in the app. Each order has a “Get help” link to it; you can also add it to a menu.', 'tillside-connect' ); ?></p>
				<p>
					<a href="<?php echo esc_url( $page_url ); ?>"><?php esc_html_e( 'View support page', 'tillside-connect' ); ?></a>
					·
					<a href="<?php echo esc_url( admin_url( 'admin.php?page=wc-settings&tab=email' ) ); ?>"><?php esc_html_e( 'Email settings', 'tillside-connect' ); ?></a>
				</p>
			<?php endif; ?>
			<h3><?php esc_html_e( 'If you delete this plugin', 'tillside-connect' ); ?></h3>
			<p class="tillside-hint"><?php esc_html_e( 'Connection keys are always removed. Support conversations are kept unless you choose otherwise.', 'tillside-connect' ); ?></p>
			<form method="post" class="tillside-form">
				<?php AdminForm::render_action_fields( 'save_ticket_retention' ); ?>
				<label>
					<input type="checkbox" name="delete_tickets" <?php checked( (bool) get_option( self::DELETE_ON_UNINSTALL_OPTION ) ); ?>>
					<?php esc_html_e( 'Also delete all support conversations', 'tillside-connect' ); ?>
				</label>
				<button class="button"><?php esc_html_e( 'Save', 'tillside-connect' ); ?></button>
			</form>
		</section>
		<?php
	}

	public static function create_support_page(): string {
		if ( null !== SupportPage::find_url() ) {
			return __( 'Your store already has a support page.', 'tillside-connect' );
		}
		if ( ! current_user_can( 'publish_pages' ) ) {
			throw new AdminActionException( __( 'Your account cannot publish pages. Ask an administrator to create the support page.', 'tillside-connect' ) );
		}

		$result = SupportPage::create();
		if ( is_wp_error( $result ) ) {
			throw new AdminActionException( $result->get_error_message() );
		}

		return __( 'Support page created.', 'tillside-connect' );
	}

	/** @param array<mixed> $fields */
	public static function save_ticket_retention( array $fields ): string {
		if ( ! isset( $fields['delete_tickets'] ) ) {
			delete_option( self::DELETE_ON_UNINSTALL_OPTION );

			return __( 'Support conversations will be kept if you delete this plugin.', 'tillside-connect' );
		}
		update_option( self::DELETE_ON_UNINSTALL_OPTION, true, false );

		return __( 'Support conversations will be deleted if you delete this plugin.', 'tillside-connect' );
	}
}
