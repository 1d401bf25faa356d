/**
 * The words that give a message its shape, by the part that they play. Lists
 * are split at white space; an underscore stands for a space within an entry.
 */
export const grammar = {
  /** What follows is wanted. */
  want: `เอา รับ สั่ง สั่งซื้อ ซื้อ ขอ จอง อยากได้ ต้องการ จัด จัดมา เอฟ ซีเอฟ ตกลง
    ยืนยัน คอนเฟิร์ม รายการ เหลือแค่ เหลือแต่ cf f want wanna take order buy need
    like get reserve book confirm send_me give_me can_i_have could_i_have
    may_i_have i'll_have ill_have go_with keep i'd_love would_love`,
  /** What follows comes on top of what was said. */
  more: `เพิ่ม อีก more another add extra`,
  /** What follows, or else what went before, is not wanted. */
  cancel: `ไม่เอา ไม่ต้อง ไม่รับ ไม่สั่ง ไม่ซื้อ ไม่ต้องการ ไม่อยากได้ ยกเลิก แคนเซิล งด เอาออก
    ตัดออก ขอผ่าน ไว้ก่อน ไว้คราวหน้า ไว้รอบหน้า ไว้ทีหลัง cancel cc remove drop skip forget
    scratch nevermind never_mind don't_want dont_want do_not_want don't_need
    dont_need do_not_need no_need no_longer_want no_longer_need take_out`,
  /** What follows is not wanted. */
  not: `ไม่ ไม่ใช่ ไม่ใส่ ตัด ลบ ยกเว้น no not don't dont without except
    no_more instead_of rather_than`,
  /** The goods just before it are not wanted: "เอาหมวกออก". */
  out: `ออก out off`,
  /** Opens a change: what follows gives way to what comes after "to". */
  change: `เปลี่ยน เปลี่ยนจาก แก้ แก้จาก change switch swap replace`,
  to: `เป็น to`,
  /** What follows takes the place of what went before. */
  rather: `เปลี่ยนเป็น เปลี่ยนไปเป็น แก้เป็น เปลี่ยนใจ เอ้ย เอ๊ย พิมพ์ผิด ลดเหลือ เพิ่มเป็น
    ไม่สิ ไม่ใช่สิ no_wait make_it make_that i_mean i_meant`,
  /** What follows takes the place of another variant of the same goods. */
  prefer: `ขอเป็น เอาเป็น เอาแค่ ขอแค่ รับแค่ actually`,
  /** The counts that follow repeat the order, and add nothing to it. */
  recap: `สรุป ทวน recap to_confirm`,
  /** What went before does. */
  better: `ดีกว่า`,
  /** What went before takes the place of something else. */
  instead: `แทน instead`,
  /** What follows is only talked about. */
  ask: `มี ยังมี ถาม สอบถาม ขอถาม ขอสอบถาม ขอดู ขอรูป ขอราคา ขอทราบ ขอรายละเอียด
    ดู อยากรู้ อยากทราบ ได้รับ เคย เคยสั่ง เคยซื้อ คืน ขอคืน เคลม ขอเคลม
    แถม ถ้าเอา ถ้าซื้อ ถ้าสั่ง if_i_buy if_i_order รีวิว ชอบ ใช้ ไม่ทราบว่า i_use do_you does is_there are_there is_the is_this are_the what what's
    whats which when where how price_of price_for received got bought ordered
    return refund love loved see know ask wondering`,
  /** The goods on either side of it are only talked about. */
  remark: `ที่สั่ง ที่ซื้อ ที่ได้ ที่ส่งมา ที่เคยสั่ง ที่เคยซื้อ ขอคิด ค่อยสั่ง ค่อยมาสั่ง
    i_ordered i_bought`,
  /** All that went before is about an earlier order, counts included. */
  complaint: `ได้มา ยังไม่ได้ของ ยังไม่ได้รับ ยังไม่ถึง ชำรุด ส่งผิด ส่งมาผิด ไม่ครบ ถึงไหน
    ส่งแล้วใช่ ส่งยัง ส่งหรือยัง ส่งรึยัง broken damaged`,
  /** What went before is only talked about. */
  question: `? ไหม มั้ย มั๊ย มัย ไหมคะ หรอ เหรอ หรือเปล่า รึเปล่า ป่าว หรือไม่ หรือยัง ยังไง
    อย่างไร อะไร ไหน เมื่อไหร่ เมื่อไร สวย สวยมาก น่ารักมาก ดีมาก ชอบมาก ถูกใจ ถึงแล้ว ได้แล้ว
    ยังไม่ได้ หมด อร่อยมาก ใช้ดี รอบที่แล้ว คราวที่แล้ว ครั้งที่แล้ว
    last_time available in_stock arrived restock`,
  /** The goods just before it were ordered on another day. */
  past: `ไปแล้ว ไปเมื่อ ไปเมื่อวาน ไว้เมื่อ เมื่อวาน yesterday last_week last_month`,
  /** Asks a price or a number, which people also do as they order. */
  howMuch: `เท่าไหร่ เท่าไร เท่าไห่ เท่ารัย กี่ how_much how_many`,
  /** Turns to delivery or payment, so a question after it is not about goods. */
  aside: `ส่ง จัดส่ง ปลายทาง เก็บเงิน จ่าย ชำระ บัญชี เลขบัญชี พร้อมเพย์ ที่อยู่ ทั้งหมด
    ship shipping deliver delivery pay payment cod transfer address`,
  and: `กับ และ แล้วก็ แล้วก้อ ละก็ ส่วน แต่ + & and also but then`,
  or: `หรือ or`,
  /** Ends a sentence. */
  end: `ค่ะ คะ ค่า ค้า ค๊ะ คร่า ครับ คับ ค้าบ คร้าบ ครับผม ฮะ จ้า จ้ะ จ๊ะ จ้าา งับ แล้ว
    please pls plz thanks thank thx ka kha krub krab kub`,
  each: `อย่างละ สีละ ไซส์ละ ไซซ์ละ ไซละ แบบละ รสละ กลิ่นละ ลายละ ขนาดละ เบอร์ละ รุ่นละ
    ชนิดละ สูตรละ each of_each`,
  every: `ทุกสี ทุกไซส์ ทุกแบบ ทุกรส ทุกกลิ่น ทุกลาย ทุกขนาด ทุกเบอร์ ทั้งสองสี ทั้งสองแบบ
    ทั้งสองรส ทั้งสองขนาด ทั้งคู่ both every all_colours all_colors`,
  /** The number beside it is a quantity. */
  times: `x × * = จำนวน คูณ qty quantity`,
  /** Introduces a variant. */
  label: `สี รส รสชาติ กลิ่น ลาย แบบ สูตร color colour colors colours flavor flavour
    scent`,
  /** Introduces a variant, so the number after it is no quantity. */
  sizeLabel: `ไซส์ ไซซ์ ไซต์ ไซร์ ไซด์ ไซ ขนาด เบอร์ เอว อก รุ่น เฉด size sizes sz waist
    number shade model eu #`,
  codeLabel: `รหัส โค้ด sku code`,
  /** The number after it is neither a quantity nor a variant. */
  beforeFigure: `ราคา ละ ยอด โอน รวม ค่าส่ง ลด งบ วันที่ สูง หนัก น้ำหนัก อายุ โทร ข้อ ห้อง
    ซอย หมู่ ที่ เลขที่ เวลา ฿ $ @ price total tel room`,
  /** The number before it is neither a quantity nor a variant. */
  afterFigure: `บาท บ .- % วัน โมง ทุ่ม นาที ชั่วโมง เดือน ปี ขวบ อาทิตย์ สัปดาห์ ครั้ง รอบ
    คน อย่าง baht bath thb usd day days week weeks month months years hours am pm
    st nd rd th times kids people`,
  dozen: `โหล dozen dozens`,
} as const

/** A number before one of these is a date. */
export const months = `ม.ค ก.พ มี.ค เม.ย พ.ค มิ.ย ก.ค ส.ค ก.ย ต.ค พ.ย ธ.ค มกรา กุมภา มีนา เมษา
  พฤษภา มิถุนา กรกฎา สิงหา กันยา ตุลา พฤศจิกา ธันวา`

/** All that may follow "เอา" or "ไม่เอา" where it is about the goods just named. */
export const afterthoughts = `นะ น้า ละ ล่ะ เลย ด้วย ก่อน ดีกว่า ละกัน แล้วกัน อัน ตัว นี้ นั้น
  it that this them those`

/** What goods are counted in. The words of one line mean the same. */
export const classifiers = `
  ชิ้น pc pcs piece pieces ea unit units item items
  แพ็ค แพ็ก แพค แพก pack packs pk packet packets
  คู่ pair pairs
  กล่อง box boxes
  ขวด bottle bottles
  ชุด เซ็ต เซต เซ็ท set sets
  หลอด tube tubes
  กระปุก jar jars
  ซอง sachet sachets
  แผ่น sheet sheets
  ม้วน roll rolls
  กระป๋อง cans tin tins
  เม็ด tablets capsules
  แก้ว cup cups
  กระถาง pot pots
  เล่ม copy copies`

export const otherClassifiers = `ตัว ใบ อัน ถุง ห่อ แท่ง ตลับ ก้อน ผืน เส้น วง ต้น ลูก ผล
  หวี กำ มัด ช่อ ดอก ถ้วย จาน ชาม ไม้ ลัง แผง ถาด เครื่อง เรือน ด้าม คัน หลัง ฟอง ถัง กระสอบ
  แกลลอน ตะกร้า โถ กิ่ง หัว ดวง บาน พวง ตู้`

/** Number words, besides the Thai tens and hundreds that are made from these. */
export const thaiDigits = "หนึ่ง สอง สาม สี่ ห้า หก เจ็ด แปด เก้า"
export const englishNumbers = `one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen
  twenty`
export const otherNumbers = {
  นึง: 1,
  เดียว: 1,
  ครึ่ง: 0.5,
  half: 0.5,
  "half a": 0.5,
  couple: 2,
  thirty: 30,
  forty: 40,
  fifty: 50,
}
