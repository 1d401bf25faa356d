<?php
/** WooCommerce → Chat Orders, and the notes that the rest of wp-admin shows. */

namespace ChatOrders;

defined( 'ABSPATH' ) || exit;

function hook_settings(): void {
	add_action( 'admin_menu', fn() => add_submenu_page( 'woocommerce', 'Chat Orders', 'Chat Orders', 'manage_woocommerce', 'chat-orders', __NAMESPACE__ . '\print_settings' ), 60 );
	add_filter( 'plugin_action_links_' . plugin_basename( PLUGIN_FILE ), fn( $links ) => array( 'settings' => settings_link() ) + $links );
	add_action( 'admin_notices', __NAMESPACE__ . '\print_notice' );
	add_action( 'woocommerce_product_options_stock_fields', fn() => print_stock_note( get_the_ID() ) );
	add_action( 'woocommerce_variation_options_inventory', fn( $loop, $data, $variation ) => print_stock_note( $variation->ID ), 10, 3 );
}

function settings_link(): string {
	return sprintf( '<a href="%s">%s</a>', esc_url( admin_url( 'admin.php?page=chat-orders' ) ), esc_html__( 'Chat Orders settings', 'chat-orders' ) );
}

function print_notice(): void {
	if ( ! current_user_can( 'manage_woocommerce' ) || 'chat-orders' === ( $GLOBALS['plugin_page'] ?? '' ) ) {
		return;
	}
	$message = settings()['linked'] ? last_poll()['error'] : __( 'This site does not share its stock with your chat orders yet.', 'chat-orders' );
	if ( $message ) {
		wp_admin_notice( esc_html( $message ) . ' ' . settings_link(), array( 'type' => 'warning' ) );
	}
}

function print_stock_note( int $id ): void {
	if ( settings()['linked'] && is_counted( $id ) ) {
		printf( '<p class="form-row form-row-full"><strong>%s</strong></p>', esc_html__( 'Change this stock in the Chat Orders app. A quantity typed here is replaced within a minute.', 'chat-orders' ) );
	}
}

/** The server's own address, from that of any of its pages, with or without "https://". */
function origin_of( string $typed ): string {
	preg_match( '~^(https?://)?([^/?#\s]*)~i', $typed, $parts );
	return strtolower( ( $parts[1] ?: 'https://' ) . $parts[2] );
}

function typed_settings(): array {
	$saved   = settings();
	$address = origin_of( sanitize_text_field( wp_unslash( $_POST['address'] ?? '' ) ) );
	$key     = sanitize_text_field( wp_unslash( $_POST['key'] ?? '' ) );
	return array(
		'address'     => $address,
		// The saved key goes to no other server.
		'key'         => $key || $address !== $saved['address'] ? $key : $saved['key'],
		'sell_anyway' => isset( $_POST['sell_anyway'] ),
		'linked'      => true,
	);
}

/**
 * An address or key that fails is not saved, so a typing slip breaks no link.
 *
 * @throws Failure
 */
function link_site( array $typed ): void {
	// This one is needed most when the server cannot answer.
	update_option( 'chat_orders_settings', array( 'sell_anyway' => $typed['sell_anyway'] ) + settings() );

	$site = array(
		'currency'      => get_option( 'woocommerce_currency' ),
		'manages_stock' => 'yes' === get_option( 'woocommerce_manage_stock' ),
	);
	call( '/link', $site, 8, $typed );
	update_option( 'chat_orders_settings', $typed );
	wp_clear_scheduled_hook( 'chat_orders_daily' );
	wp_schedule_event( time() + DAY_IN_SECONDS, 'daily', 'chat_orders_daily' );
	send_catalogue();
}

function print_settings(): void {
	$form    = settings();
	$website = null;
	$error   = '';
	$saving  = isset( $_POST['address'] ) && check_admin_referer( 'chat-orders' );
	try {
		if ( $saving ) {
			$form = typed_settings();
			link_site( $form );
		}
		if ( settings()['linked'] ) {
			poll();
			$error   = last_poll()['error'];
			$website = $error ? null : call( '' )['website'];
		}
	} catch ( Failure $failure ) {
		$error = $failure->getMessage();
	}
	require __DIR__ . '/settings-page.php';
}
