<?php
/** Reserves an order's units before any money is taken. */

namespace ChatOrders;

use Automattic\WooCommerce\StoreApi\Exceptions\RouteException;

defined( 'ABSPATH' ) || exit;

function hook_checkout(): void {
	// The classic checkout, after WooCommerce's own hold.
	add_action(
		'woocommerce_checkout_order_created',
		function ( \WC_Order $order ): void {
			$refusal = reserve( $order );
			if ( $refusal ) {
				throw new \Exception( esc_html( $refusal ) );
			}
		},
		20
	);
	// The block checkout, and whatever else pays through the Store API.
	add_action(
		'woocommerce_store_api_checkout_order_processed',
		function ( \WC_Order $order ): void {
			$refusal = reserve( $order );
			if ( $refusal ) {
				throw new RouteException( 'chat_orders_refused', esc_html( $refusal ), 400 );
			}
		}
	);
	// Paying for an existing order. WooCommerce takes no payment while an error is on show.
	add_action(
		'woocommerce_before_pay_action',
		function ( \WC_Order $order ): void {
			$refusal = reserve( $order );
			if ( $refusal ) {
				wc_add_notice( esc_html( $refusal ), 'error' );
			}
		}
	);

	add_filter( 'woocommerce_query_for_reserved_stock', __NAMESPACE__ . '\held_by_others', 10, 3 );
	add_filter( 'woocommerce_product_is_in_stock', fn( $in_stock, $product ) => $in_stock || visitor_holds( $product ), 10, 2 );
	add_filter( 'woocommerce_can_reduce_order_stock', __NAMESPACE__ . '\before_reducing', PHP_INT_MAX, 2 );
}

/** Returns what to tell the customer, if the order cannot go ahead. */
function reserve( \WC_Order $order ): ?string {
	// As the block checkout does, so that this attempt can be seen to fail too.
	if ( $order->has_status( 'failed' ) ) {
		$order->update_status( 'pending' );
	}
	try {
		report_order( '/checkout', $order->get_id(), microtime( true ) );
		return null;
	} catch ( Failure $failure ) {
		if ( 'out_of_stock' === $failure->reason ) {
			return $failure->getMessage();
		}
		wc_get_logger()->error( "Checkout of order {$order->get_id()}: {$failure->getMessage()}", array( 'source' => QUEUE ) );
		return settings()['sell_anyway'] || ! settings()['linked']
			? null
			: __( 'We cannot check our stock just now. You have not been charged. Please try again in a few minutes.', 'chat-orders' );
	} finally {
		order_changed( $order->get_id() );
	}
}

function remember_hold( int $order_id, array $units, int $seconds ): void {
	if ( $seconds > 0 ) {
		set_transient( "chat_orders_held_$order_id", $units, $seconds );
	} else {
		delete_transient( "chat_orders_held_$order_id" );
	}
}

/** The units that the server holds for an unpaid order, by product id. */
function hold_of( $order_id ): array {
	return $order_id ? array_filter( get_transient( "chat_orders_held_$order_id" ) ?: array() ) : array();
}

/**
 * WooCommerce takes other orders' holds off the count. Ours are off it already,
 * this order's too, and a customer who tries again must find those still there.
 */
function held_by_others( string $query, $product_id, $order_id ): string {
	return is_counted( $product_id ) ? sprintf( 'SELECT %d FROM DUAL', -( hold_of( $order_id )[ $product_id ] ?? 0 ) ) : $query;
}

function visitor_holds( \WC_Product $product ): bool {
	$session = WC()->session;
	$held    = $session ? hold_of( $session->get( 'order_awaiting_payment' ) ) + hold_of( $session->get( 'store_api_draft_order' ) ) : array();
	return isset( $held[ $product->get_id() ] );
}

/** WooCommerce is about to take the order off its count, which would be the second time. */
function before_reducing( $will_reduce, \WC_Order $order ) {
	if ( $will_reduce ) {
		foreach ( hold_of( $order->get_id() ) as $id => $units ) {
			wc_update_product_stock( $id, $units, 'increase', true );
		}
		remember_hold( $order->get_id(), array(), 0 );
	}
	return $will_reduce;
}
