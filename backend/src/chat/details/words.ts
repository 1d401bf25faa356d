import { words } from "../text/spans"

export const PARTICLES = words(`
  ค่ะ คะ ค่า ค้าา คร้า ค๊ะ ครับ ครับผม คับ ค้าบ คร้าบ งับ จ้า จ้ะ จ๊ะ ฮะ`)

/** These soften a particle that follows them: ด้วยนะคะ. */
export const SOFTENERS = words("นะ น่ะ ด้วย หน่อย เลย")

/** Whom a parcel is sent for: ส่งให้แม่, then ชื่อแม่ and เบอร์แม่. */
export const RELATIONS = words("แม่ พ่อ แฟน เพื่อน ลูก น้อง พี่ ยาย ป้า")

export const NAME_LABELS = words(`
  ชื่อ ชื่อ_นามสกุล ชื่อ_สกุล ชื่อจริง ชื่อผู้รับ ชื่อคนรับ ชื่อลูกค้า ผู้รับ คนรับ
  ผู้รับสินค้า ผู้รับของ ผู้รับพัสดุ ชื่อผู้รับสินค้า my_name_is name_is name's full_name name recipient receiver recipient_name attn`)

export const SURNAME_LABELS = words("นามสกุล surname last_name")

export const ADDRESS_LABELS = words(`
  ที่อยู่ ที่อยุ่ ที่อยู ทีอยู่ ที่อยู่จัดส่ง ที่อยู่ในการจัดส่ง ที่อยู่สำหรับจัดส่ง
  ที่อยู่ผู้รับ ที่อยู่ใหม่ ที่อยู่ปัจจุบัน ที่จัดส่ง สถานที่จัดส่ง
  address address_is addr shipping_address delivery_address`)

/** A name, an address or both may follow. */
export const DELIVERY_LABELS = words(`
  ชื่อ_ที่อยู่ ชื่อและที่อยู่ ส่งที่ ส่งมาที่ ส่งไปที่ ส่งให้ ส่งถึง ส่งของที่
  จัดส่งที่ กรุณาส่ง ส่งของมาที่ ส่งที่นี่ ส่งมาที่นี่
  ship_to send_to deliver_to send_it_to ship_it_to deliver_it_to`)

/** What follows is neither the name nor the address. */
export const ASIDE_LABELS = words(`
  หมายเหตุ ปักชื่อ สลักชื่อ สกรีนชื่อ เขียนชื่อ พิมพ์ชื่อ ป้ายชื่อ เขียนว่า ปักว่า สลักว่า ชื่อเล่น ชื่อเฟส ชื่อเฟซ ชื่อไลน์ ชื่อบัญชี ชื่อสินค้า ไอดีไลน์ ไลน์ไอดี
  เลขพัสดุ เลขบัญชี เลขผู้เสียภาษี เลขประจำตัว line_id id_line line: fb: ig: ไลน์:
  facebook note: remark tax_id สินค้า: รายการ:`)

export const SENDER_LABELS = words(`
  ผู้ส่ง คนส่ง ผู้ฝากส่ง ส่งในนาม sender from:`)
/** These are set aside only where a recipient or a new address is given too. */
export const BUYER_LABELS = words(
  "ผู้สั่ง คนสั่ง ผู้ซื้อ ผู้โอน จาก: จากคุณ ที่อยู่เก่า ที่อยู่เดิม from old_address",
)
export const RECIPIENT_LABELS = words(`
  ผู้รับ คนรับ ส่งถึง ส่งให้ ส่งไปให้ ที่อยู่ใหม่ recipient receiver ship_to send_to
  deliver_to new_address`)

export const PHONE_LABELS = words(`
  เบอร์ เบอ เบอร โทร โทรศัพท์ มือถือ ติดต่อ หมายเลข สำรอง ผู้รับ คนรับ ได้ที่ หรือ
  tel telephone phone mobile mob cell call contact whatsapp number no is my me or`)
export const ACCOUNT_LABELS = words(`
  บัญชี บช บ/ช พร้อมเพย์ พัสดุ ภาษี บัตร ออเดอร์ แฟกซ์ โทรสาร
  account acc promptpay tracking order fax`)
export const EMAIL_LABELS = words("อีเมล อีเมล์ อีเมลล์ เมล เมล์ เมลล์ e_mail mail")

/** These may be written against the name. */
export const TITLES = words(`
  คุณ คุณแม่ คุณพ่อ คุณยาย คุณย่า คุณปู่ คุณป้า คุณลุง คุณน้า คุณครู ครู อาจารย์ นาย นาง นางสาว น.ส. น.ส นส. ด.ช. ด.ญ. เด็กชาย เด็กหญิง ดร. นพ. พญ. ทพ. ทพญ.
  ผศ. รศ. ว่าที่_ร.ต. ว่าที่ร้อยตรี ร.ต. ร.ท. ร.อ. พ.ต. พ.ท. พ.อ. ด.ต. ส.อ. จ.ส.อ.
  ส.ต.ต. ส.ต.ท. ส.ต.อ. ร.ต.ต. ร.ต.ท. ร.ต.อ. พ.ต.ต. พ.ต.ท. พ.ต.อ.
  mr mrs ms miss dr khun k.`)

/** Words that start like a title. */
export const NOT_TITLES = words(`
  คุณภาพ คุณลูกค้า คุณพี่ นางแบบ นายแบบ นางรอง นางเลิ้ง`)

/** Parts of a surname that stand as words of their own. */
export const NAME_LINKS = words("ณ แซ่ บิน บินติ na van von de bin")

/** Words of a street address that are clear even inside other text. */
export const STREET_WORDS = words(`
  บ้านเลขที่ เลขที่ หมู่บ้าน หมู่ที่ ถนน ซอย คอนโด อาคาร หอพัก บริษัท โรงเรียน
  โรงพยาบาล มหาวิทยาลัย ทางหลวง`)

/** Words of a street address that count only at the start of a word. */
export const STREET_OPENERS = words(`
  ม. ถ. ซ. มบ. บ. ตรอก บ้าน ตึก แฟลต ชุมชน ร้าน วัด ตลาด หจก. บจก. บมจ. รร. ร.ร.
  รพ. ร.พ. อบต. สภ. สน. โรงแรม โรงงาน วิทยาลัย คณะ สำนักงาน ศูนย์ ธนาคาร กระทรวง
  กรมการ กรมทหาร กรมสรรพ กรมส่งเสริม กรมชล กรมป่าไม้ กรมศุลกากร
  กรมวิชาการ กรมพัฒนา กรมที่ดิน กรมประมง
  แผนก ฝ่าย เทศบาล องค์การ สถานี นิคมอุตสาหกรรม โครงการ ค่าย คลินิก สาขา ห้าง
  อู่ ตู้_ปณ ภายใน เดอะ ที่ทำการ ที่ว่าการ ปั๊ม เซเว่น เซ็นทรัล หอใน หอหญิง หอชาย
  soi thanon mooban moo_baan baan house_no`)

/** Words of a street address that count only before a number. */
export const NUMBERED_WORDS = words(`
  หมู่ หมู ม แยก ห้อง ชั้น ชั้นที่ หอ กม moo m. room floor unit no. apt`)

/** These close the name of a road or a building. */
export const STREET_CLOSERS = words(`
  road rd street st avenue ave alley lane building bldg tower condo condominium
  bungalow bungalows guesthouse guest_house lodge suites towers garden gardens heights clinic cafe village ville hotel resort apartment residence residences mansion villa court
  place plaza square centre center complex mall park estate hostel co. ltd company school university hospital
  อพาร์ทเม้นท์ อพาร์ทเมนท์ อพาร์ตเมนต์ แมนชั่น เรสซิเดนซ์ วิลล์ วิลล่า วิลเลจ เพลส
  ทาวเวอร์ พลาซ่า พาร์ค รีสอร์ท คอร์ท จำกัด`)

export const LANDMARK_WORDS = words(`
  ตรงข้าม ใกล้ ข้าง ติดกับ เยื้อง หลังวัด หน้าวัด หลังตลาด หน้าตลาด ปากซอย ท้ายซอย
  จุดสังเกต opposite near behind next_to`)

export const COUNTING_WORDS = words(`
  ตัว ชิ้น ใบ คู่ อัน ชุด กล่อง ขวด หลอด แพ็ค แพค แพ็ก ถุง กระปุก ซอง แท่ง เล่ม ผืน
  เส้น ก้อน ลัง โหล กิโล โล กก ห่อ แผง เซ็ต เซต ตลับ เรือน เครื่อง บาท ฿ .-
  pcs pc piece pieces pack packs set sets box boxes bottle bottles pair pairs
  ml kg baht thb`)
