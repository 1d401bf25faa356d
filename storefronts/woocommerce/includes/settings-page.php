<?php
/**
 * @var array  $form    The settings to show.
 * @var ?array $website The server's account of the link.
 * @var string $error
 */

namespace ChatOrders;

defined( 'ABSPATH' ) || exit;
?>
<div class="wrap">
	<h1>Chat Orders</h1>
	<?php
	if ( $error ) {
		wp_admin_notice( esc_html( $error ), array( 'type' => 'error' ) );
	} elseif ( $website && as_has_scheduled_action( 'chat_orders_send_catalogue' ) ) {
		wp_admin_notice( esc_html__( 'Linked. Your products are still being sent; open this page again in a few minutes.', 'chat-orders' ), array( 'type' => 'info' ) );
	} elseif ( $website ) {
		/* translators: %s: a number. */
		wp_admin_notice( esc_html( sprintf( __( 'Linked. Products shared with your chat orders: %s.', 'chat-orders' ), number_format_i18n( $website['linked_count'] ) ) ), array( 'type' => 'success' ) );
	}
	?>
	<p><?php esc_html_e( 'Stock is counted in the Chat Orders app. Names, prices and pictures are edited on this site.', 'chat-orders' ); ?></p>

	<form method="post">
		<?php wp_nonce_field( 'chat-orders' ); ?>
		<table class="form-table" role="presentation">
			<tr>
				<th scope="row"><label for="chat-orders-address"><?php esc_html_e( 'Server address', 'chat-orders' ); ?></label></th>
				<td><input id="chat-orders-address" name="address" type="text" inputmode="url" class="regular-text code" required placeholder="https://orders.example.com" value="<?php echo esc_attr( $form['address'] ); ?>"></td>
			</tr>
			<tr>
				<th scope="row"><label for="chat-orders-key"><?php esc_html_e( 'Storefront key', 'chat-orders' ); ?></label></th>
				<td>
					<input id="chat-orders-key" name="key" type="text" autocomplete="off" spellcheck="false" class="regular-text code" aria-describedby="chat-orders-key-note"
						placeholder="<?php echo esc_attr( settings()['key'] ? '…' . substr( settings()['key'], -4 ) : 'sf_…' ); ?>"
						value="<?php echo esc_attr( settings()['key'] === $form['key'] ? '' : $form['key'] ); ?>">
					<p class="description" id="chat-orders-key-note"><?php esc_html_e( 'Both are in the app, under Settings → Website.', 'chat-orders' ); ?></p>
				</td>
			</tr>
			<tr>
				<th scope="row"><?php esc_html_e( 'If the server is down', 'chat-orders' ); ?></th>
				<td>
					<label><input name="sell_anyway" type="checkbox" <?php checked( $form['sell_anyway'] ); ?>> <?php esc_html_e( 'Keep selling', 'chat-orders' ); ?></label>
					<p class="description"><?php esc_html_e( 'The same unit may then be sold twice. Otherwise checkout asks the customer to try again later.', 'chat-orders' ); ?></p>
				</td>
			</tr>
		</table>
		<?php submit_button( settings()['linked'] ? __( 'Save and send products', 'chat-orders' ) : __( 'Link this site', 'chat-orders' ) ); ?>
	</form>

	<?php if ( $website && $website['short_sales'] ) : ?>
		<h2><?php esc_html_e( 'Sold without stock', 'chat-orders' ); ?></h2>
		<table class="widefat striped">
			<?php foreach ( $website['short_sales'] as $sale ) : ?>
				<tr>
					<td><a href="<?php echo esc_url( \Automattic\WooCommerce\Utilities\OrderUtil::get_order_admin_edit_url( (int) $sale['id'] ) ); ?>">#<?php echo esc_html( $sale['number'] ); ?></a></td>
					<td><?php echo esc_html( implode( ', ', array_map( fn( $line ) => "{$line['qty']} × {$line['name']} {$line['variant']}", $sale['lines'] ) ) ); ?></td>
				</tr>
			<?php endforeach; ?>
		</table>
	<?php endif; ?>

	<?php if ( $website && $website['problems'] ) : ?>
		<h2><?php echo esc_html( __( 'Products to check', 'chat-orders' ) . ' (' . number_format_i18n( $website['problem_count'] ) . ')' ); ?></h2>
		<table class="widefat striped">
			<?php foreach ( $website['problems'] as $item ) : ?>
				<tr>
					<td><a href="<?php echo esc_url( (string) get_edit_post_link( wp_get_post_parent_id( $item['id'] ) ?: $item['id'] ) ); ?>"><?php echo esc_html( trim( "{$item['name']} {$item['variant']}" ) ?: "#{$item['id']}" ); ?></a></td>
					<td><?php echo esc_html( $item['sku'] ); ?></td>
					<td><?php echo esc_html( $item['reason'] ); ?></td>
				</tr>
			<?php endforeach; ?>
		</table>
	<?php endif; ?>
</div>
