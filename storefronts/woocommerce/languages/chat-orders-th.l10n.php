<?php

return array(
	'language' => 'th',
	'messages' => array(
		'Sells from the same stock as your chat orders.' => 'ขายจากสต็อกเดียวกับออเดอร์ทางแชต',
		'The Chat Orders server cannot be reached: %s' => 'ติดต่อเซิร์ฟเวอร์ Chat Orders ไม่ได้: %s',
		'No Chat Orders server answers at this address.' => 'ไม่พบเซิร์ฟเวอร์ Chat Orders ตามที่อยู่นี้',
		'We cannot check our stock just now. You have not been charged. Please try again in a few minutes.' => 'ขณะนี้ร้านตรวจสอบสต็อกไม่ได้ ยังไม่มีการเรียกเก็บเงิน โปรดลองใหม่ในอีกสักครู่',
		'Chat Orders settings' => 'ตั้งค่า Chat Orders',
		'This site does not share its stock with your chat orders yet.' => 'เว็บไซต์นี้ยังไม่ได้ใช้สต็อกร่วมกับออเดอร์ทางแชต',
		'Change this stock in the Chat Orders app. A quantity typed here is replaced within a minute.' => 'โปรดแก้สต็อกของสินค้านี้ในแอป Chat Orders จำนวนที่กรอกที่นี่จะถูกแทนที่ภายในหนึ่งนาที',
		'Linked. Your products are still being sent; open this page again in a few minutes.' => 'เชื่อมต่อแล้ว กำลังส่งข้อมูลสินค้า โปรดเปิดหน้านี้อีกครั้งในอีกสักครู่',
		'Linked. Products shared with your chat orders: %s.' => 'เชื่อมต่อแล้ว มีสินค้าที่ใช้ร่วมกับออเดอร์ทางแชต %s รายการ',
		'Stock is counted in the Chat Orders app. Names, prices and pictures are edited on this site.' => 'นับสต็อกในแอป Chat Orders ส่วนชื่อ ราคา และรูปสินค้า แก้ไขที่เว็บไซต์นี้',
		'Server address' => 'ที่อยู่เซิร์ฟเวอร์',
		'Storefront key' => 'คีย์สำหรับเว็บร้าน',
		'Both are in the app, under Settings → Website.' => 'ดูทั้งสองอย่างได้ในแอป ที่ ตั้งค่า → เว็บไซต์',
		'If the server is down' => 'เมื่อติดต่อเซิร์ฟเวอร์ไม่ได้',
		'Keep selling' => 'ขายต่อไป',
		'The same unit may then be sold twice. Otherwise checkout asks the customer to try again later.' => 'สินค้าชิ้นเดียวกันอาจถูกขายซ้ำได้ หากไม่เลือก หน้าชำระเงินจะแจ้งให้ลูกค้าลองใหม่ภายหลัง',
		'Save and send products' => 'บันทึกและส่งข้อมูลสินค้า',
		'Link this site' => 'เชื่อมต่อเว็บไซต์นี้',
		'Sold without stock' => 'ขายไปโดยสต็อกไม่พอ',
		'Products to check' => 'สินค้าที่ต้องตรวจสอบ',
	),
);
