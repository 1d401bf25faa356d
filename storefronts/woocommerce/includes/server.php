<?php
/** Calls to the shop's Chat Orders server, which holds every rule. */

namespace ChatOrders;

defined( 'ABSPATH' ) || exit;

const QUEUE = 'chat-orders';

final class Failure extends \Exception {
	/** The server's error code, or "unreachable". */
	public string $reason;

	public function __construct( string $reason, string $message ) {
		parent::__construct( $message );
		$this->reason = $reason;
	}
}

function settings(): array {
	return get_option( 'chat_orders_settings', array() ) + array(
		'address'     => '',
		'key'         => '',
		'sell_anyway' => false,
		'linked'      => false,
	);
}

/**
 * A GET where there is no body.
 *
 * @throws Failure With a message for the owner.
 */
function call( string $path, ?array $body = null, int $timeout = 8, ?array $settings = null ): array {
	// One request waits for a silent server only once.
	static $silence = null;
	if ( $silence ) {
		throw $silence;
	}

	$settings ??= settings();
	$response   = wp_remote_request(
		"{$settings['address']}/storefront/website$path",
		array(
			'method'      => null === $body ? 'GET' : 'POST',
			'timeout'     => $timeout,
			'redirection' => 0,
			'headers'     => array(
				'Authorization'   => "Bearer {$settings['key']}",
				'Content-Type'    => 'application/json',
				'Accept-Language' => substr( determine_locale(), 0, 2 ),
			),
			'body'        => null === $body ? null : wp_json_encode( array( 'site' => get_option( 'home' ) ) + $body, JSON_UNESCAPED_UNICODE ),
		)
	);
	if ( is_wp_error( $response ) ) {
		/* translators: %s: the network's own error. */
		$silence = new Failure( 'unreachable', sprintf( __( 'The Chat Orders server cannot be reached: %s', 'chat-orders' ), $response->get_error_message() ) );
		throw $silence;
	}

	$answer = (array) json_decode( wp_remote_retrieve_body( $response ), true );
	if ( isset( $answer['stock'] ) || array_key_exists( 'website', $answer ) ) {
		return $answer;
	}
	if ( ! isset( $answer['code'], $answer['message'] ) || 'not_found' === $answer['code'] ) {
		throw new Failure( 'unreachable', __( 'No Chat Orders server answers at this address.', 'chat-orders' ) );
	}
	// The owner has unlinked the site in the app, so WooCommerce counts by itself again.
	if ( 'not_linked' === $answer['code'] ) {
		update_option( 'chat_orders_settings', array( 'linked' => false ) + settings() );
	}
	throw new Failure( $answer['code'], $answer['message'] );
}

/** Leaves a job in WooCommerce's queue. Its last argument counts the tries so far. */
function queue( string $job, $subject, int $tries = 0 ): void {
	as_schedule_single_action( time() + min( 15 * ( $tries + 1 ), 300 ), $job, array( $subject, $tries ), QUEUE );
}

/** Runs a job, and queues it again until the server has taken it. */
function persist( string $job, $subject, int $tries, callable $send ): void {
	try {
		$send();
	} catch ( Failure $failure ) {
		wc_get_logger()->warning( "$job " . wp_json_encode( $subject ) . ': ' . $failure->getMessage(), array( 'source' => QUEUE ) );
		if ( ! in_array( $failure->reason, array( 'invalid', 'too_large', 'not_linked', 'other_website' ), true ) ) {
			queue( $job, $subject, $tries + 1 );
		}
	}
}

/** Before WooCommerce's own last step, which updates the parents of saved variations. */
function at_end_of_request( callable $work ): void {
	add_action( 'shutdown', $work, 5, 0 );
}
