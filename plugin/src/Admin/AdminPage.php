<?php

declare( strict_types=1 );

namespace Tillside\Connect\Admin;

use Tillside\Connect\Auth\ConnectionKey;
use Tillside\Connect\Module;
use Tillside\Connect\Plugin;

/**
 * WooCommerce → Tillside. Forms post to the page itself and no redirect follows, because carrying
 * a new key across a redirect would mean storing it.
 */
final class AdminPage {

	private const SLUG = 'tillside';

	/** @var list<Module> */
	private array $modules;
	private ?string $success_message = null;
	private ?string $error_message   = null;

	/** @param list<Module> $modules */
	public function __construct( array $modules ) {
		$this->modules = $modules;
	}

	public static function get_url(): string {
		return admin_url( 'admin.php?page=' . self::SLUG );
	}

	public function register_hooks(): void {
		// After WooCommerce's Settings and Status entries.
		add_action( 'admin_menu', array( $this, 'add_menu_entry' ), 65 );
		add_filter( 'plugin_action_links_' . plugin_basename( Plugin::get_file() ), array( $this, 'add_setup_link' ) );
	}

	public function add_menu_entry(): void {
		$setup_section = new SetupSection();
		$hook_name     = add_submenu_page(
			'woocommerce',
			'Tillside Connect',
			'Tillside',
			ConnectionKey::CAPABILITY,
			self::SLUG,
			fn() => $this->render_page( $setup_section )
		);

		// WordPress refuses a user without the capability before this hook runs.
		add_action( "load-{$hook_name}", fn() => $this->handle_submission( $setup_section ) );
		add_action( "admin_print_styles-{$hook_name}", array( $this, 'enqueue_assets' ) );
	}

	/**
	 * @param array<string> $links
	 * @return array<string>
	 */
	public function add_setup_link( array $links ): array {
		$link = sprintf( '<a href="%s">%s</a>', esc_url( self::get_url() ), esc_html__( 'Connect a phone', 'tillside-connect' ) );

		return array( 'tillside_setup' => $link ) + $links;
	}

	public function enqueue_assets(): void {
		wp_enqueue_style( 'tillside-admin', plugins_url( 'assets/admin.css', Plugin::get_file() ), array(), Plugin::VERSION );
		wp_enqueue_script( 'tillside-admin', plugins_url( 'assets/admin.js', Plugin::get_file() ), array( 'clipboard', 'wp-a11y' ), Plugin::VERSION, true );
	}

	private function handle_submission( SetupSection $setup_section ): void {
		$submission = AdminForm::read_submission();
		if ( null === $submission ) {
			return;
		}

		if ( SetupSection::CREATE_ACTION === $submission['action'] ) {
			$setup_section->create_key( $submission['fields'] );
			return;
		}

		$handlers = array( KeyListSection::REVOKE_ACTION => array( KeyListSection::class, 'revoke_key' ) );
		foreach ( $this->modules as $module ) {
			$handlers += $module->get_admin_actions();
		}

		try {
			// A valid nonce exists only for an action that a form of this page names.
			$this->success_message = $handlers[ $submission['action'] ]( $submission['fields'] );
		} catch ( AdminActionException $exception ) {
			$this->error_message = $exception->getMessage();
		}
	}

	private function render_page( SetupSection $setup_section ): void {
		?>
		<div class="wrap tillside">
			<header class="tillside-header">
				<span class="tillside-logo dashicons dashicons-store" aria-hidden="true"></span>
				<div>
					<h1>Tillside Connect</h1>
					<p><?php esc_html_e( 'Your shop, in your pocket. No account, and your data stays on this server.', 'tillside-connect' ); ?></p>
				</div>
			</header>
			<hr class="wp-header-end">
			<?php
			$this->render_banners();
			$setup_section->render();
			KeyListSection::render();
			foreach ( $this->modules as $module ) {
				$module->render_admin_section();
			}
			?>
		</div>
		<?php
	}

	private function render_banners(): void {
		if ( null !== $this->success_message ) {
			self::render_banner( 'success', 'yes-alt', $this->success_message );
		}
		if ( null !== $this->error_message ) {
			self::render_banner( 'danger', 'warning', $this->error_message );
		}
		if ( ! wp_is_home_url_using_https() ) {
			self::render_banner(
				'warning',
				'unlock',
				__( 'This site is not on HTTPS.', 'tillside-connect' ),
				__( 'Others on the same network could read your key and your customers’ details. Ask your host to turn on HTTPS, then change the site address under Settings → General.', 'tillside-connect' )
			);
		}
	}

	private static function render_banner( string $tone, string $icon_name, string $title, string $detail = '' ): void {
		?>
		<div class="tillside-banner is-<?php echo esc_attr( $tone ); ?>" role="<?php echo 'success' === $tone ? 'status' : 'alert'; ?>">
			<span class="dashicons dashicons-<?php echo esc_attr( $icon_name ); ?>" aria-hidden="true"></span>
			<p><strong><?php echo esc_html( $title ); ?></strong> <?php echo esc_html( $detail ); ?></p>
		</div>
		<?php
	}
}
