<?php
/**
 * Plugin Name: Chat Orders for WooCommerce
 * Description: Sells from the same stock as your chat orders.
 * Version: 1.0.0
 * Requires at least: 6.5
 * Requires PHP: 7.4
 * Requires Plugins: woocommerce
 * WC tested up to: 9.4
 * Text Domain: chat-orders
 * Domain Path: /languages
 * Update URI: false
 */

namespace ChatOrders;

use Automattic\WooCommerce\Utilities\FeaturesUtil;

defined( 'ABSPATH' ) || exit;

const PLUGIN_FILE = __FILE__;

add_action(
	'before_woocommerce_init',
	function (): void {
		FeaturesUtil::declare_compatibility( 'custom_order_tables', PLUGIN_FILE );
		FeaturesUtil::declare_compatibility( 'cart_checkout_blocks', PLUGIN_FILE );
		load_plugin_textdomain( 'chat-orders', false, dirname( plugin_basename( PLUGIN_FILE ) ) . '/languages' );

		foreach ( array( 'server', 'stock', 'catalogue', 'orders', 'checkout', 'settings' ) as $part ) {
			require_once __DIR__ . "/includes/$part.php";
		}
		hook_settings();
		if ( settings()['linked'] ) {
			hook_stock();
			hook_catalogue();
			hook_orders();
			hook_checkout();
		}
	}
);

// Orders that changed while the plugin was off are reported now.
register_activation_hook(
	PLUGIN_FILE,
	function (): void {
		$last_poll = get_option( 'chat_orders_last_poll' );
		if ( $last_poll ) {
			wp_schedule_single_event( time(), 'chat_orders_catch_up', array( $last_poll['at'] - HOUR_IN_SECONDS ) );
		}
	}
);

register_deactivation_hook(
	PLUGIN_FILE,
	function (): void {
		wp_clear_scheduled_hook( 'chat_orders_poll' );
		wp_clear_scheduled_hook( 'chat_orders_daily' );
	}
);
