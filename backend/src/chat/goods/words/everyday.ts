/**
 * Words that say nothing about goods. Any other word beside part of a name
 * ("กระเป๋าหนัง", "hair serum") may mean something that the shop does not sell.
 */
export const everydayWords = `
  สวัสดี หวัดดี ดี ขอบคุณ ขอบใจ ขอโทษ โทษที รบกวน กรุณา ช่วย ฝาก โอเค ได้ ได้เลย ใช่
  นะ น้า น๊า นะค่ะ เนอะ จ้ะ อ่ะ อะ อ๋อ อ้อ เออ อืม งั้น ถ้า ถ้ามี ถ้ายังมี ถ้างั้น ก็ ก้อ ก็ได้ เลย ด้วย หน่อย
  ล่ะ แหละ สิ ซิ เถอะ จัง มาก มากๆ สุด ที่สุด จริง เอง เฉยๆ พอ แค่ เท่านั้น อย่างเดียว ก่อน
  แม่ค้า พ่อค้า แอด แอดมิน ร้าน พี่ น้อง หนู ผม เรา ฉัน ดิฉัน เค้า เขา คุณ ลูกค้า แฟน แม่ พ่อ
  เพื่อน สามี ภรรยา ลูกสาว ลูกชาย หลาน ยาย ป้า ลุง ตัวเอง ชื่อ ผู้รับ
  นี้ นี่ นั้น นั่น โน้น ซึ่ง ของ ให้ ไป มา ไว้ อยู่ เข้า จาก ถึง ตาม ต่อ โดย เพื่อ
  สำหรับ เพราะ ว่า คือ จะ ยัง ต้อง อยาก กำลัง เพิ่ง ค่อย เดี๋ยว ทั้ง ทุก บ้าง สัก ซัก ประมาณ
  เหมือน เหมือนกัน เหมือนเดิม เดิม เดียวกัน อื่น ใหม่ แรก ล่าสุด เหลือ พร้อม พร้อมส่ง
  วันนี้ พรุ่งนี้ เมื่อกี้ ตอนนี้ ตอน คราวนี้ คราวก่อน รอบนี้ ครั้งนี้ ด่วน เร็ว ทัน รอ
  สนใจ น่ารัก น่ากิน อร่อย เผื่อ ติดใจ ลอง ใส่ กิน ทาน เห็น บอก แจ้ง คิด ทำ เก็บ แยก
  เช็ค ตอบ ทัก ขาย ฟรี โปรโมชั่น ไลฟ์ โพสต์ เพจ รูป ภาพ คลิป ลิงก์ สินค้า ออเดอร์
  ของขวัญ ของฝาก วันเกิด บ้าน คอนโด ออฟฟิศ ที่ทำงาน สลิป พัสดุ ใบเสร็จ เรียบร้อย ปกติ ธรรมดา ละกัน แล้วกัน เลยละกัน
  hi hello hey dear good morning afternoon evening ok okay yes yeah yep sure oh
  sorry wait hmm um well so too very really just only still again now today
  tomorrow asap i i'd i'll i'm id ill im i've me my mine we we'd we'll us our you
  your u it it's its they them this that that's these those there here a an the
  some any all of for in on at by with from as about if is are was were be do did
  have has had can could may will would should let let's lets go going looking
  interested try put make give send same other new last first ones kind type
  version shop admin sis bro friend mom mum wife husband sister gift name nice
  while write great cute much many live post photo picture na naka ja`
