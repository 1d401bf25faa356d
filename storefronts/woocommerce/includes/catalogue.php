<?php
/** Sends the site's products and variations: all of them daily, and each as it is saved. */

namespace ChatOrders;

defined( 'ABSPATH' ) || exit;

const ITEMS_AT_ONCE = 100;
const PRODUCT_TYPES = array( 'product', 'product_variation' );

function hook_catalogue(): void {
	add_action( 'woocommerce_before_product_object_save', __NAMESPACE__ . '\product_saving' );
	add_action( 'woocommerce_updated_product_stock', fn( $id ) => is_counted( $id ) || product_changed( $id ) );
	// WordPress itself saves titles, publishes, trashes and deletes.
	foreach ( array( 'save_post', 'deleted_post' ) as $hook ) {
		add_action( $hook, fn( $id, $post ) => in_array( $post->post_type, PRODUCT_TYPES, true ) && product_changed( $id ), 10, 2 );
	}

	add_action( 'chat_orders_send_items', __NAMESPACE__ . '\send_items', 10, 2 );
	add_action( 'chat_orders_send_catalogue', __NAMESPACE__ . '\send_catalogue', 10, 2 );
	add_action( 'chat_orders_daily', __NAMESPACE__ . '\send_catalogue', 10, 0 );
	// First at once, for what changed while the plugin was off.
	if ( ! wp_next_scheduled( 'chat_orders_daily' ) ) {
		wp_schedule_event( time(), 'daily', 'chat_orders_daily' );
	}
}

function product_saving( \WC_Product $product ): void {
	$id      = $product->get_id();
	$ignored = is_counted( $id ) ? array( 'manage_stock', 'stock_quantity', 'stock_status' ) : array();
	if ( $id && array_diff( array_keys( $product->get_changes() ), $ignored ) ) {
		product_changed( $id );
	}
}

function product_changed( int $id ): void {
	static $changed = array();
	if ( ! $changed ) {
		at_end_of_request(
			function () use ( &$changed ): void {
				send_with_variations( array_keys( $changed ) );
			}
		);
	}
	$changed[ $id ] = true;
}

function send_with_variations( array $ids ): void {
	$variations = get_posts(
		array(
			'post_type'       => 'product_variation',
			'post_status'     => 'any',
			'post_parent__in' => $ids,
			'fields'          => 'ids',
			'numberposts'     => -1,
		)
	);
	$batches    = array_chunk( array_unique( array( ...$ids, ...$variations ) ), ITEMS_AT_ONCE );
	foreach ( array_slice( $batches, 1 ) as $batch ) {
		queue( 'chat_orders_send_items', $batch );
	}
	send_items( $batches[0] );
}

function plain_text( string $html ): string {
	return html_entity_decode( $html, ENT_QUOTES, 'UTF-8' );
}

/** What a customer in the shop's own country pays today. */
function full_price( \WC_Product $product ): string {
	$price = $product->get_price( 'edit' );
	if ( ! is_numeric( $price ) ) {
		return '';
	}
	if ( $product->is_taxable() && ! wc_prices_include_tax() ) {
		$price += array_sum( \WC_Tax::calc_tax( $price, \WC_Tax::get_base_tax_rates( $product->get_tax_class( 'unfiltered' ) ) ) );
	}
	return number_format( (float) $price, wc_get_price_decimals(), '.', '' );
}

/** A variation's own `get_attribute` misses a taxonomy with a Thai name, whose key is percent-encoded. */
function option_names( \WC_Product_Variation $variation ): array {
	$names = array();
	foreach ( $variation->get_attributes() as $key => $value ) {
		$term    = get_term_by( 'slug', $value, urldecode( $key ) );
		$names[] = plain_text( $term ? $term->name : $value );
	}
	return $names;
}

function describe_item( \WC_Product $product ): array {
	$is_variation = $product instanceof \WC_Product_Variation;
	$parent       = $is_variation ? wc_get_product( $product->get_parent_id() ) : $product;
	return array(
		'id'         => (string) $product->get_id(),
		'type'       => $product->get_type(),
		'published'  => $parent && 'publish' === $parent->get_status() && 'publish' === $product->get_status(),
		'sku'        => $product->get_sku( 'edit' ),
		'name'       => $parent ? plain_text( $parent->get_name( 'edit' ) ) : '',
		'attributes' => $is_variation ? option_names( $product ) : array(),
		'price'      => full_price( $product ),
		'image_url'  => (string) wp_get_attachment_image_url( $product->get_image_id(), 'woocommerce_thumbnail' ),
		'stock'      => $product->get_manage_stock( 'edit' ) ? (float) $product->get_stock_quantity( 'edit' ) : null,
		'in_stock'   => 'outofstock' !== $product->get_stock_status( 'edit' ),
	);
}

/** @throws Failure */
function post_items( array $ids, bool $more, int $timeout ): array {
	_prime_post_caches( $ids );
	$items   = array();
	$removed = array();
	foreach ( $ids as $id ) {
		$product = wc_get_product( $id );
		if ( $product && 'trash' !== $product->get_status() ) {
			$items[] = describe_item( $product );
		} else {
			$removed[] = (string) $id;
		}
	}
	return call( '/items', compact( 'items', 'removed', 'more' ), $timeout );
}

function send_items( array $ids, int $tries = 0 ): void {
	persist( 'chat_orders_send_items', $ids, $tries, fn() => show_stock( post_items( $ids, false, 8 )['stock'] ) );
}

/** Sends pages for ten seconds, and leaves the rest to the queue. */
function send_catalogue( int $after = 0, int $tries = 0 ): void {
	$send = function () use ( $after ): void {
		global $wpdb;
		$deadline = time() + 10;
		do {
			$ids   = $wpdb->get_col( $wpdb->prepare( "SELECT ID FROM $wpdb->posts WHERE post_type IN (%s, %s) AND ID > %d ORDER BY ID LIMIT %d", array( ...PRODUCT_TYPES, $after, ITEMS_AT_ONCE ) ) );
			$more  = count( $ids ) === ITEMS_AT_ONCE;
			$after = (int) end( $ids );
			post_items( $ids, $more, 30 );
			if ( wp_cache_supports( 'flush_runtime' ) ) {
				wp_cache_flush_runtime();
			}
		} while ( $more && time() < $deadline );

		if ( $more ) {
			as_enqueue_async_action( 'chat_orders_send_catalogue', array( $after, 0 ), QUEUE );
		} else {
			queue_unfinished_orders();
			poll();
		}
	};
	persist( 'chat_orders_send_catalogue', $after, $tries, $send );
}
