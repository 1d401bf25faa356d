<?php
/** Keeps WooCommerce's own counts at the server's, so that no page has to ask. */

namespace ChatOrders;

defined( 'ABSPATH' ) || exit;

const POLL_SECONDS = 30;

function hook_stock(): void {
	add_filter(
		'cron_schedules',
		fn( $schedules ) => $schedules + array(
			'chat_orders' => array(
				'interval' => POLL_SECONDS,
				'display'  => 'Chat Orders',
			),
		)
	);
	if ( ! wp_next_scheduled( 'chat_orders_poll' ) ) {
		wp_schedule_event( time(), 'chat_orders', 'chat_orders_poll' );
	}
	add_action( 'chat_orders_poll', __NAMESPACE__ . '\poll' );
	add_action( 'wp_footer', __NAMESPACE__ . '\print_stock_check' );
	add_action( 'wc_ajax_chat_orders_stock', __NAMESPACE__ . '\answer_stock_check' );
}

function is_counted( int $id ): bool {
	return isset( get_option( 'chat_orders_counted', array() )[ $id ] );
}

/** Straight from the table, since another request may just have changed them. */
function shown_counts( array $ids ): array {
	global $wpdb;
	$list = implode( ',', array_map( 'intval', array( 0, ...$ids ) ) );
	$rows = $wpdb->get_results( "SELECT product_id, stock_quantity FROM $wpdb->wc_product_meta_lookup WHERE stock_quantity IS NOT NULL AND product_id IN ($list) ORDER BY product_id" );
	return array_map( 'floatval', array_column( $rows, 'stock_quantity', 'product_id' ) );
}

/** Takes the server's counts by product id: of some products, or of all that it counts. */
function show_stock( array $stock, bool $all = false ): void {
	$others = $all ? array() : get_option( 'chat_orders_counted', array() );
	update_option( 'chat_orders_counted', $others + array_fill_keys( array_keys( $stock ), true ), false );

	foreach ( array_diff_assoc( $stock, shown_counts( array_keys( $stock ) ) ) as $id => $units ) {
		wp_cache_delete( $id, 'post_meta' );
		$product = wc_get_product( $id );
		if ( ! $product ) {
			product_changed( $id );
			continue;
		}
		if ( ! $product->get_manage_stock( 'edit' ) ) {
			$product->set_manage_stock( true );
			$product->set_stock_quantity( $units );
			$product->save();
		}
		wc_update_product_stock( $product, $units );
	}
}

function last_poll(): array {
	return get_option( 'chat_orders_last_poll', array() ) + array(
		'at'    => 0,
		'error' => '',
	);
}

function poll(): void {
	$error = '';
	try {
		$answer = call( '/poll', array() );
		show_stock( $answer['stock'], true );
		array_map( __NAMESPACE__ . '\send_order', $answer['resend'] );
	} catch ( Failure $failure ) {
		$error = $failure->getMessage();
	}
	$at = time();
	update_option( 'chat_orders_last_poll', compact( 'at', 'error' ), false );
}

function counts_are_old(): bool {
	return time() - last_poll()['at'] > POLL_SECONDS + 15;
}

function stock_digest( int $id ): string {
	$product = wc_get_product( $id );
	return wp_hash( wp_json_encode( shown_counts( $product ? array( $id, ...$product->get_children() ) : array() ) ) );
}

/**
 * WordPress runs its timers only while it has visitors. So the first product
 * page after a quiet spell asks once it is on show, and reloads if it was wrong.
 */
function print_stock_check(): void {
	if ( ! is_product() || ! counts_are_old() ) {
		return;
	}
	$id    = get_queried_object_id();
	$url   = wp_json_encode( add_query_arg( 'id', $id, \WC_AJAX::get_endpoint( 'chat_orders_stock' ) ) );
	$shown = wp_json_encode( stock_digest( $id ) );
	wp_print_inline_script_tag(
		"fetch($url, { method: 'POST' }).then((answer) => answer.json()).then((digest) => {
			if ([$shown, sessionStorage.chatOrdersStock].includes(digest)) return;
			sessionStorage.chatOrdersStock = digest;
			location.replace(location.pathname + location.search);
		});"
	);
}

function answer_stock_check(): void {
	if ( counts_are_old() ) {
		poll();
	}
	wp_send_json( stock_digest( absint( $_GET['id'] ?? 0 ) ) );
}
