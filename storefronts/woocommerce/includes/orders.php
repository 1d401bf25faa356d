<?php
/** Reports each order as it stands after every change. The server works out what that does to stock. */

namespace ChatOrders;

defined( 'ABSPATH' ) || exit;

function hook_orders(): void {
	add_action( 'woocommerce_after_order_object_save', __NAMESPACE__ . '\order_saved' );
	add_action( 'woocommerce_ajax_order_items_added', fn( $items, $order ) => order_saved( $order ), 10, 2 );
	// In its own tables, WooCommerce trashes and deletes orders. Among the posts, WordPress does.
	foreach ( array( 'woocommerce_trash_order', 'woocommerce_untrash_order', 'woocommerce_delete_order' ) as $hook ) {
		add_action( $hook, __NAMESPACE__ . '\order_changed' );
	}
	foreach ( array( 'trashed_post', 'untrashed_post', 'before_delete_post' ) as $hook ) {
		add_action( $hook, fn( $id ) => 'shop_order' === get_post_type( $id ) && order_changed( $id ) );
	}

	add_action( 'woocommerce_restore_order_item_stock', fn( $item, $after, $before, $order ) => put_back( $order, item_id( $item ), $after - $before ), 10, 4 );
	add_action( 'woocommerce_restock_refunded_item', fn( $id, $before, $after, $order ) => put_back( $order, (string) $id, $after - $before ), 10, 4 );
	add_action( 'chat_orders_send_order', __NAMESPACE__ . '\send_order', 10, 2 );
	add_action( 'chat_orders_catch_up', fn( $since ) => queue_orders( array( 'date_modified' => ">=$since" ) ) );
}

function order_saved( \WC_Abstract_Order $order ): void {
	if ( 'shop_order' === $order->get_type() && ! $order->has_status( array( 'auto-draft', 'draft', 'checkout-draft' ) ) ) {
		order_changed( $order->get_id() );
	}
}

/** Queued first, so that the report goes out even if this request dies. */
function order_changed( int $id ): void {
	static $changed_at = array();
	if ( ! isset( $changed_at[ $id ] ) ) {
		queue( 'chat_orders_send_order', $id );
		at_end_of_request(
			function () use ( $id, &$changed_at ): void {
				try {
					report_order( '/order', $id, $changed_at[ $id ] );
				} catch ( Failure $left_to_the_queue ) {
					return;
				}
			}
		);
	}
	$changed_at[ $id ] = microtime( true );
}

/** For an order from before the link, only this tells the server that units came back. */
function put_back( \WC_Order $order, string $id, float $qty ): void {
	$key = "chat_orders_put_back_{$order->get_id()}";
	$qty = max( $qty, 0 );
	set_transient( $key, array( ...( get_transient( $key ) ?: array() ), compact( 'id', 'qty' ) ), WEEK_IN_SECONDS );
	order_changed( $order->get_id() );
}

/** From the item's own record, since its getters forget a product that was deleted. */
function item_id( \WC_Order_Item $item ): string {
	return (string) absint( wc_get_order_item_meta( $item->get_id(), '_variation_id' ) ?: wc_get_order_item_meta( $item->get_id(), '_product_id' ) );
}

function describe_line( \WC_Order_Item_Product $item ): array {
	$product = $item->get_product();
	return array(
		'id'         => item_id( $item ),
		'qty'        => max( (float) apply_filters( 'woocommerce_order_item_quantity', $item->get_quantity(), $item->get_order(), $item ), 0 ),
		'refunded'   => abs( $item->get_order()->get_qty_refunded_for_item( $item->get_id() ) ),
		'restocked'  => (float) $item->get_meta( '_restock_refunded_items' ),
		'backorders' => $product && $product->backorders_allowed(),
	);
}

function describe_order( int $id ): array {
	$order = wc_get_order( $id );
	if ( ! $order instanceof \WC_Order ) {
		return array(
			'number' => (string) $id,
			'status' => 'deleted',
		);
	}
	$created = $order->get_date_created();
	return array(
		'number'        => (string) $order->get_order_number(),
		'status'        => $order->get_status(),
		'paid'          => (bool) $order->is_paid(),
		'stock_reduced' => (bool) $order->get_data_store()->get_stock_reduced( $id ),
		'age_seconds'   => $created ? time() - $created->getTimestamp() : 0,
		'hold_minutes'  => absint( get_option( 'woocommerce_hold_stock_minutes' ) ),
		'lines'         => array_values( array_map( __NAMESPACE__ . '\describe_line', $order->get_items() ) ),
	);
}

/**
 * What is read of the order is no older than `$as_of`, whatever this request has cached.
 *
 * @throws Failure
 */
function report_order( string $path, int $id, float $as_of ): void {
	$answer = call(
		$path,
		describe_order( $id ) + array(
			'id'       => (string) $id,
			'as_of'    => $as_of,
			'put_back' => get_transient( "chat_orders_put_back_$id" ) ?: array(),
		)
	);
	delete_transient( "chat_orders_put_back_$id" );
	if ( isset( $answer['held'] ) ) {
		remember_hold( $id, $answer['held'], $answer['held_seconds'] );
	}
	show_stock( $answer['stock'] );
}

function send_order( int $id, int $tries = 0 ): void {
	persist( 'chat_orders_send_order', $id, $tries, fn() => report_order( '/order', $id, WP_START_TIMESTAMP ) );
}

function queue_orders( array $query ): void {
	$all_ids = array(
		'type'   => 'shop_order',
		'limit'  => -1,
		'return' => 'ids',
	);
	foreach ( wc_get_orders( $query + $all_ids ) as $id ) {
		as_enqueue_async_action( 'chat_orders_send_order', array( $id, 0 ), QUEUE );
	}
}

/** The last month's have units on the shelf. Older ones were only never completed. */
function queue_unfinished_orders(): void {
	queue_orders(
		array(
			'status'       => array( 'pending', 'on-hold', 'processing' ),
			'date_created' => '>' . ( time() - MONTH_IN_SECONDS ),
		)
	);
}
