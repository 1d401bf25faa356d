/** Words that add nothing to a sentence: with only these, goods stand alone. */
export const fillers = `
  นะ น้า น๊า น่ะ นะค่ะ เนอะ เนาะ อ่ะ อะ อ่า อ๋อ อ้อ อ่อ เออ เอ่อ อืม อุ้ย อุ๊ย อ้าว โอ้ โห ว้าว อ่าว ก็ ก้อ ก้
  เลย หน่อย แหละ สิ ซิ เถอะ ก่อน แล้ว มา ไป ไว้ ให้ จะ สัก ซัก ประมาณ ลอง ดู ที ของ ที่ ทั้ง
  สวัสดี หวัดดี ดีค่ะ ขอบคุณ ขอบใจ ขอโทษ โทษที ขออภัย กรุณา ช่วย เดี๋ยว เดี๋ยวนะ ลืม เกือบลืม สินค้า ออเดอร์
  แม่ค้า พ่อค้า แอด แอดมิน พี่ น้อง หนู ผม เรา ฉัน ดิฉัน เค้า ป้า ลุง เจ๊ เฮีย ซิส คุณ ลูกค้า
  hi hello hey dear oh ah sorry wait hmm um well i i'd i'll i'm id ill im me my
  we we'll us the of in a an some thanks thank thank_you thx na naka ja let's lets
  will would can could may omg wow ooh hmmm ข้อ ทิ้ง พิม ยก เรื่อง`

/**
 * Other words that say nothing about goods. Any word that is in no list, beside
 * part of a name ("กระเป๋าหนัง", "hair serum"), may be goods that the shop lacks.
 */
export const everydayWords = `
  ร้าน เขา แฟน แม่ พ่อ เพื่อน สามี ภรรยา เมีย ผัว ลูกสาว ลูกชาย หลาน ยาย ย่า ปู่ ตา อา พี่สาว พี่ชาย
  น้องสาว น้องชาย ญาติ หัวหน้า เจ้านาย ลูกน้อง ครู ครอบครัว ตัวเอง ชื่อ ผู้รับ ใคร เธอ มัน เด็ก ผู้ใหญ่
  ดี จัง มาก สุด ที่สุด จริง เอง เฉย นิด นิดนึง นิดหน่อย เยอะ น้อย หลาย เกิน กว่า ค่อนข้าง แน่ แน่นอน ชัวร์
  โน้น นู้น ซึ่ง อยู่ เข้า จาก ถึง ตาม ต่อ โดย เพื่อ สำหรับ เพราะ ว่า คือ ยัง ต้อง อยาก กำลัง เพิ่ง ค่อย ทุก
  คง น่าจะ อาจ ควร กัน ใน นอก หน้า ตรง แถวนี้ ใกล้ ไกล ระหว่าง จน ตั้งแต่ เมื่อ พอดี เผื่อ ไม่ได้ ไม่ค่อย ไม่รู้
  ไม่แน่ใจ ไม่ทัน ไม่อยู่ ไม่สะดวก ไม่รีบ ไม่ไหว ไม่ว่าง ไม่เกิน ไม่เคย อย่า อย่าลืม อีกที อีกครั้ง อีกรอบ อีกแล้ว
  เหมือน เหมือนกัน อื่น ใหม่ เก่า ล่าสุด พรุ่งนี้ มะรืน เมื่อกี้ ตะกี้ เมื่อคืน เมื่อเช้า คืนนี้ ตอน ตอนแรก
  ทีแรก ทีเดียว เช้า เที่ยง เย็น ค่ำ ดึก ช่วง สิ้นเดือน จันทร์ อังคาร พุธ พฤหัส ศุกร์ เสาร์ ปีใหม่ สงกรานต์
  ด่วน เร็ว ไว ช้า รีบ ทัน รอ นาน แป๊บ แปป แป๊บนึง แปปนึง สักครู่ บ่อย ประจำ ตลอด เสร็จ
  น่ารัก น่ากิน น่าสนใจ อร่อย สวย ชอบ ถูกใจ ติดใจ เริ่ด ปัง เยี่ยม คุ้ม แพง ถูก เสียดาย เหมาะ สะดวก ง่าย ยาก โอ
  ใส่ กิน ทาน ชิม ใช้ เห็น บอก แจ้ง คิด ทำ เก็บ แยก แบ่ง เลือก คละ เช็ค เช็ก ตอบ ทัก คุย พิมพ์ เขียน อ่าน
  รู้ ทราบ รับทราบ เข้าใจ จำ เจอ กลัว ห่วง แวะ กลับ ผ่าน เปิด ปิด วาง ติด ถ่าย วัด นับ หาร แจก ถวาย ทำบุญ
  ไหว้ เลี้ยง เที่ยว ประชุม เรียน ทำงาน ย้าย อุดหนุน ตัดสินใจ ขายดี ขายต่อ ลดราคา ส่วนลด เพิ่มเติม รับประกัน รับรอง
  ฟรี ส่งฟรี โปรโมชั่น ไลฟ์ โพสต์ เพจ สตอรี่ แชท รูป ภาพ คลิป ลิงก์ ของขวัญ ของฝาก วันเกิด งาน การ์ด โบว์
  บ้าน คอนโด หอ ออฟฟิศ ที่ทำงาน โรงเรียน บริษัท สลิป พัสดุ เลข ตังค์ เรียบร้อย ปกติ ธรรมดา พิเศษ ผิด
  หมดอายุ ออกกำลัง ออกงาน กันกระแทก บับเบิ้ล แตก ระวัง ขนส่ง ล็อต
  good morning afternoon evening very really still again today tomorrow asap i've
  mine we'd our you your u it's its they that's there here all for on at by with
  from as about is are was were be do did had should let go going looking put
  give send other new last ones kind type version shop admin sis bro friend mom
  mum dad wife husband sister brother daughter son girlfriend boyfriend gift name
  nice while write great cute much many live post photo picture to like love loved
  use got fine right cool lovely awesome her him his she he their wants likes says
  said think maybe because out off up back over already anymore stock
  left free home work office birthday present saw ready soon quick
  than though anyway oops haha lol เงินเดือน เงินสด เป็นเงิน มีเงิน เงินออก เงินเข้า เอาไป เอาไว้ ซื้อให้ ซื้อเป็น สั่งให้ ทำเป็น ใช้เป็น จำเป็น เป็นคน เป็นของ ให้ไว้ก่อน กลางวัน กลางคืน กลางเดือน ส่วนใหญ่ เล็กน้อย ตอนกลาง ไม่มีคน ไม่มีใคร ไม่มีปัญหา ไม่มีเวลา ไม่มีแอป ไม่มีเงิน งบหมด เงินหมด หมดเขต หมดเลยไหม คนอื่น ค่ารถ ขาดไม่ได้ ที่เป็น ไม่เป็น ก็เป็น น่าจะเป็น เปลี่ยนให้ มาเปลี่ยน ไว้เปลี่ยน บ่ได้ บ่ต้อง หื้อ สลับกัน เอามาทำ พร้อมกัน หลุดจอง คนรับ รับขวัญ รับไว้ให้ จัดกระเป๋า จัดงาน จัดฟัน รับของ รอรับ รับสาย รับรู้ เอาใจ ลดน้ำหนัก later after before tonight around next week class under tell call come came a_bit a_lot a_little a_while a_moment a_question รับปริญญา รับแขก รับน้อง ตำ โดน สอย กด เท่าที่ เท่า better กรุงไทย กรุงศรี ไทยพาณิชย์ กสิกร กสิกรไทย ออมสิน ทหารไทย`
