import { words } from "../text/spans"

/** Words that names do not contain: one is enough to rule a word out. */
export const NEVER_IN_NAMES = new Set(
  words(`
  promptpay sim paid ดีกว่า
  สวัสดี หวัด ขอบคุณ ขอโทษ รบกวน โอน แล้ว เอา ไม่ ไม่ใช่ ไม่มี ไม่ได้ มั้ย มั๊ย ไหน เท่าไหร่ เท่าไร อะไร
  เมื่อไหร่ ยังไง อย่างไร ทำไม กี่ หรอ เหรอ หรือ เปล่า สั่ง ซื้อ สนใจ สอบถาม ราคา บาท สลิป
  ปลายทาง จัดส่ง พัสดุ สินค้า ออเดอร์ ไซส์ ไซซ์ ขนาด จำนวน นี้ นั้น พรุ่งนี้ วันนี้ เดี๋ยว ด่วน
  ฟรี ยกเลิก แอดมิน แม่ค้า ลูกค้า โอเค เรียบร้อย ฝาก ด้วย หน่อย อยาก ต้องการ ก่อน ถ้า แต่
  เพราะ ให้ เบอร์ โทร ติดต่อ ชำระ จ่าย ลืม ผิด แก้ไข เสื้อ กางเกง กระโปรง กระเป๋า รองเท้า
  ถุงเท้า หมวก กรมท่า เซรั่ม สบู่ แดด เดรส ขนม คือ ต้อง อีก ของขวัญ ใบเสร็จ เฉพาะ ที่
  สะดวก ช่วง ใช้ สำรอง  ไลน์ เวลา โมง ทัก แชท รูป เช็ค รีบ ขนส่ง ก็ได้ เขียน
  hi hello hey thanks thank thx please pls ok okay yes i i'm im you your we my me
  it it's is are am was the a and or for to of in at this that here there how what
  when where can could would want need like have has order buy take send ship
  deliver delivery shipping pay paid payment transfer transferred total price size
  color colour cod cf ems free new same good morning afternoon evening sure much
  not no do does just with from kerry flash xl xxl shirt serum bag dress admin`),
)

/** Words that names may contain, but are not made of alone. */
export const EVERYDAY_WORDS = new Set(
  words(`
  ได้ ค่ะ คะ ครับ ค่า จ้า นะ เลย พี่ น้อง หนู ผม เรา ฉัน เค้า ส่ง รับ มา ไป ถึง ตาม มี ไหม
  ขอ ใช่ วัน ทัน เก็บ เงิน รวม ทั้งหมด กับ และ สี ดำ ขาว ตัว ชิ้น ใบ ใหม่ รอ ตอบ
  คนเดิม ได้รับ ตอน เช้า บ่าย ว่า ก็ คน เพิ่ม ลด จอง พร้อม แบบ ลาย บ้าน งาน ทำงาน
  ชื่อ ข้อมูล รายละเอียด ตกลง เค อัน ล่ะ ละ อ่ะ จาก ทาง ร้าน คุณ ธรรมดา ลงทะเบียน ๆ
  กรุณา ยอด นี่ เปลี่ยน แอด ช่วย ยัง จะ ของ แจ้ง เดิม เหมือน ลิป โปร อยู่ เป็น แม่ พ่อ
  แฟน เพื่อน แถว อื่น กัน ไว้ ถาม ดู ทำ ใส่ หมด
  ka kha krub krab khrap na s m l`),
)
