<?php

defined( 'WP_UNINSTALL_PLUGIN' ) || exit;

delete_option( 'chat_orders_settings' );
delete_option( 'chat_orders_counted' );
delete_option( 'chat_orders_last_poll' );
