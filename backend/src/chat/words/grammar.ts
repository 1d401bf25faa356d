/**
 * The words that give a sentence its shape, by the part that they play. Lists
 * are split at white space; an underscore stands for a space within an entry.
 */

/** These open a clause, and bear on the goods that follow. */
export const openers = {
  want: `เอา รับ สั่ง สั่งซื้อ ซื้อ จอง จัด จัดมา จัดไป เอฟ ซีเอฟ ยืนยัน คอนเฟิร์ม ต้องการ เหมา อาว
    ขอรับ ขอสั่ง ขอซื้อ ขอจอง ขอลอง cf f want wanna take order buy need get reserve book
    confirm grab send_me give_me get_me i'll_have ill_have go_with go_for i'd_like
    would_like id_like i'd_love would_love put_aside i'll_try i'll_do can_i_have
    could_i_have may_i_have เก็บไว้ กันไว้ เก็บเลย เก็บให้ กันให้ ประสงค์ throw_in ตกลงเอา`,
  /** Asks for goods, or for anything else. */
  request: `ขอ รบกวน ฝาก ใส่มา ใส่เพิ่ม หยิบ try i'll`,
  /** Wants, but may only be asking. */
  fancy: `สนใจ อยากได้ อยากลอง อยากสั่ง อยากซื้อ interested interested_in`,
  /** On top of what was ordered. */
  more: `เพิ่ม อีก บวก เติม more another add extra additional แหม`,
  less: `ลด ลดลง หัก reduce minus less fewer`,
  cancel: `ไม่เอา ไม่ต้อง ไม่รับ ไม่สั่ง ไม่ซื้อ ไม่ต้องการ ไม่อยากได้ ไม่ต้องเอา ไม่ต้องใส่ บ่เอา ม่ายเอา
    มะเอา งด ตัด ลบ ถอน remove drop skip forget scratch don't_want dont_want
    do_not_want don't_need dont_need do_not_need no_need no_longer_want
    no_longer_need take_out take_off leave_out no_more won't_need ปล่อย ไม่ได้สั่ง ไม่ได้เอา ไม่ได้เอฟ didn't_order อย่าเอา ไม่แนะนำ`,
  /** The same, and with no goods it means the whole order. */
  callOff: `ยกเลิก แคนเซิล แคนเซิ่ล cancel nevermind never_mind สละสิทธิ์ ไม่ต้องทำแล้ว cc ปล่อยหลุด`,
  not: `ไม่ ไม่ใช่ ไม่ใส่ ยกเว้น no not don't dont without except `,
  /** What follows gives way. */
  insteadOf: `แทนที่ instead_of rather_than in_place_of`,
  /** What follows gives way to what comes after "to". */
  change: `เปลี่ยน เปลี่ยนจาก เปลียน เปี่ยน แก้ แก้ไข แก้จาก สลับ ปรับ change switch swap replace make ขยับ อัพ อัป อัพเกรด ย้ายไซส์ upgrade bump`,
  to: `เป็น เปน ไปเป็น มาเป็น ให้ครบ ให้เป็น `,
  /** What follows corrects what went before. */
  rather: `เปลี่ยนใจ เอ้ย เอ๊ย เอ้ยย เฮ้ย พิมพ์ผิด รหัสผิด เอฟผิด เลือกผิด พิมผิด บอกผิด กดผิด สั่งผิด ดูผิด จำผิด ไม่สิ ไม่ใช่สิ คิดไปคิดมา
    คิดอีกที คิดดูอีกที no_wait i_mean i_meant actually on_second_thought changed_my_mind หมายถึง หมายถึงว่า`,
  /** What follows is what the customer settles for. */
  then: `งั้น ถ้างั้น ถ้าอย่างนั้น งั้นก็ in_that_case`,
  only: `แค่ เฉพาะ รับแต่ ขอแต่ เอาแต่ only just`,
  /** What is left, of the shop's stock or of the order. */
  left: `เหลือ เหลือแค่ เหลือแต่ มีแค่ ทันแค่ ได้แค่ มีแต่ only_have`,
  keep: `คงไว้ ยังเอา ยังรับ keep`,
  /** What follows repeats the order. */
  recap: `สรุป ทวน รวมเป็น รายการ recap to_confirm summary ทั้งหมดเป็น`,
  have: `มี ยังมี พอมี ขาย หา do_you is_there are_there have has got_any any looking_for พร้อมส่ง สต็อก สต๊อก ในสต็อก ในสต๊อก in_stock available`,
  /** What follows is only talked about. */
  ask: `ถาม สอบถาม ขอถาม ขอสอบถาม ขอดู ขอรูป ขอราคา ขอทราบ ขอรายละเอียด อยากดู อยากรู้ อยากทราบ
    ไม่ทราบว่า สงสัย คืน ขอคืน เคลม ขอเคลม รีวิว does is_the is_this is_it are_the what what's whats
    which when where why how price_of price_for return refund see know ask wondering คืนเงิน ต้องซื้อ ต้องใช้ ต้องสั่ง ควรซื้อ ควรใช้ ควรเอา ต้องเอา do_i_need should_i รับทำ รับสั่งทำ รับตัด รับสกรีน รับผลิต`,
  if: `ถ้า หาก สมมติ สมมุติ if`,
  /** Another day's order. */
  past: `เคย เคยสั่ง เคยซื้อ ได้รับ รอบก่อน รอบที่แล้ว คราวก่อน คราวที่แล้ว ครั้งก่อน ครั้งที่แล้ว เดือนก่อน
    เดือนที่แล้ว อาทิตย์ก่อน อาทิตย์ที่แล้ว สัปดาห์ก่อน สัปดาห์ที่แล้ว ปีก่อน ปีที่แล้ว วันก่อน ล็อตก่อน ล็อตที่แล้ว งวดก่อน
    เมื่อวาน received bought ordered last_time last_week last_month last_order yesterday`,
  /** A day yet to come. */
  later: `ไว้ก่อน ไว้คราวหน้า ไว้รอบหน้า ไว้ทีหลัง ไว้ค่อย ไว้โอกาสหน้า ไว้วันหลัง คราวหน้า รอบหน้า ครั้งหน้า
    โอกาสหน้า วันหลัง งวดหน้า ค่อยสั่ง ค่อยมาสั่ง ค่อยซื้อ ค่อยเอา ค่อยมาเอา ค่อยมาซื้อ ค่อยว่ากัน ขอผ่าน ผ่านก่อน ยังก่อน พักก่อน พักไว้
    next_time maybe_later not_this_time not_now another_time ไว้เดือนหน้า เดือนหน้าค่อย`,
  notYet: `ยังไม่สั่ง ยังไม่เอา ยังไม่รับ ยังไม่ซื้อ ยังไม่ต้อง not_yet hold_off`,
  /** Wants after all what was given up. */
  resume: `ไม่ยกเลิก เอากลับ ใส่กลับ เอาคืนมา รอได้ รอของได้ พรีไว้ i_can_wait i'll_wait`,
  /** Wants all that the shop has left. */
  takeAll: `เอาหมด เหมาหมด รับหมด เอามาหมด เอามาให้หมด มีเท่าไหร่เอา มีเท่าไรเอา เอาเท่าที่มี take_them_all`,
  /** Puts off deciding. */
  ponder: `คิดดูก่อน ขอคิด คิดก่อน ดูก่อน ขอดูก่อน ปรึกษา ตัดสินใจก่อน ทักมาใหม่ ทักใหม่ ทักไปใหม่ มาใหม่นะ
    ถามเฉย ถามไว้ ถามดู แค่ถาม ยังไม่ได้สั่ง ยังไม่ตัดสินใจ รอเงินเดือน เงินเดือนออก
    think_about let_me_think get_back just_asking just_looking just_checking let_you_know กลับไปดู กลับไปคิด ไปวัด ขอถามแฟน ถามแฟนก่อน ถามแม่ก่อน`,
  /** Back to this order, from the past or from a condition. */
  now: `รอบนี้ คราวนี้ ครั้งนี้ วันนี้ ตอนนี้ งวดนี้ ล็อตนี้ เที่ยวนี้ ถ้ามี ถ้ายังมี ถ้าได้ ถ้าทัน ถ้ามีของ แต่ ส่วน this_time
    if_so if_yes if_available but now so`,
  /** Given for nothing. */
  gift: `แถม ของแถม แถมฟรี freebie free_gift`,
  suggest: `แนะนำ recommend suggest how_about what_about would_you_like do_you_want`,
  /** Turns to delivery or payment, so a question after it is not about goods. */
  aside: `ส่ง จัดส่ง ค่าส่ง ค่าจัดส่ง ปลายทาง เก็บปลายทาง เก็บเงิน จ่าย ชำระ โอน บัญชี เลขบัญชี พร้อมเพย์ ที่อยู่
    ใบเสร็จ ใบกำกับ รวม ยอด รวมส่ง ship shipping deliver delivery pay payment cod transfer address total โอนเงิน จ่ายเงิน ชำระเงิน ทั้งหมดเท่าไหร่ ทั้งหมดเท่าไร ทั้งหมดกี่ ทั้งหมดนี้ ค่ารถ ฮวม qr account slip receipt invoice ไปรษณีย์ ไรเดอร์ แมส bank`,
} as const

/** These bear on the goods before them. */
export const closers = {
  question: `? ไหม มั้ย มั๊ย มัย ม้าย ไม๊ มะ ป่ะ ปะ บ่ หรอ เหรอ หรือเปล่า รึเปล่า รึป่าว หรือป่าว ป่าว เปล่า
    หรือไม่ หรือยัง รึยัง ใช่ไหม ใช่มั้ย ใช่ป่าว ใช่ป่ะ ยังคะ ยังครับ ใหม มั้ยย ป้ะ ป๊ะ มั้ยอะ ไหมเอ่ย มั้ยเอ่ย ก่อ ก่ หม้าย เรอะ`,
  /** Asks which, how or when. */
  which: `ยังไง อย่างไร ไง อะไร ไร ไหน เมื่อไหร่ เมื่อไร ทำไม บ้าง ต่างกัน ล่ะ ละคะ ละครับ หละ`,
  mayI: `ได้ไหม ได้มั้ย ได้มั๊ย ได้ป่าว ได้ปะ ได้ป่ะ ได้มะ ได้เปล่า ได้บ่ ได้หรือเปล่า ได้รึเปล่า ทันไหม ทันมั้ย ทันป่าว can_you could_you can_i could_i may_i can_we`,
  howMuch: `เท่าไหร่ เท่าไร เท่าไห่ เท่ารัย เท่าไหร เท่าใด กี่ how_much how_many`,
  instead: `แทน instead`,
  better: `ดีกว่า`,
  /** It will do. */
  settle: `ก็ได้ ก้อได้ ก้ได้ ละกัน แล้วกัน ก็แล้วกัน then is_fine is_ok will_do sounds_right sounds_fine sounds_great it_is`,
  enough: `พอ ก็พอ พอแล้ว enough`,
  alone: `อย่างเดียว เท่านั้น`,
  too: `ด้วย too also as_well ตวย โตย`,
  out: `ออก เอาออก ตัดออก`,
  same: `เดิม เหมือนเดิม เท่าเดิม ตามเดิม คงเดิม เดียวกัน same `,
  asMany: `เท่ากัน same_amount same_quantity`,
  soldOut: `หมด ของหมด หมดแล้ว ไม่มี ไม่มีขาย ไม่ได้ขาย ไม่ได้ทำ เลิกขาย เลิกผลิต ขาดตลาด ขาดสต็อก ของขาด ยังไม่เข้า
    ไม่เหลือ ไม่พอ sold_out out_of_stock don't_have dont_have no_have don't_sell
    don't_carry not_available unavailable is_out are_out ขาด หมดเกลี้ยง เกลี้ยงแต่ เกลี้ยงตู้ เกลี้ยงร้าน มีคนได้ไป คนอื่นได้ไป มีคนจอง มีคนเอฟ ขายไปแล้ว ไม่ได้จำหน่าย เกลี้ยงเลย เกลี้ยงแล้ว finish finished บ่มี ม่ายมี`,
  /** About goods that the customer already has. */
  remark: `ที่ซื้อ ที่ส่งมา ซื้อไป ซื้อมา ได้มา ได้ของ ยังไม่ได้ของ ยังไม่ได้รับ ยังไม่ถึง ชำรุด ส่งผิด ส่งมาผิด
    ไม่ครบ ถึงไหน ถึงแล้ว ส่งยัง ส่งหรือยัง มีแล้ว มีอยู่แล้ว ยังไม่หมด ยังเหลือ ใกล้หมด จะหมด ใช้หมด กินหมด
    ใช้อยู่ broken damaged arrived already_have ไปเมื่อวาน ได้มาแค่ มีคน ยาวไป สั้นไป เล็กไป ใหญ่ไป แพงไป เยอะไป น้อยไป เกินไป หวานไป เผ็ดไป เข้มไป อ่อนไป มากไป คับไป หลวมไป หนักไป too_big too_small too_much too_many too_long too_expensive ไม่หมด ที่เอาไป ที่รับไป ที่ให้มา ที่ใช้อยู่ ที่มีอยู่ ที่เอฟไป เอฟไป ที่ได้มา ที่ได้รับ ที่ได้ไป`,
  /** About goods that were ordered, in this order or another. */
  ordered: `ที่สั่ง สั่งไป สั่งไว้ ที่จอง`,
} as const

/** These shape a list, a number or an answer. */
export const others = {
  and: `กับ กะ และ แล้วก็ แล้วก้อ แล้วก้ ละก็ ละก้อ พร้อมกับ + & and plus พร้อม ที่เหลือ the_rest`,
  or: `หรือ รึ or`,
  /** Ends a sentence. */
  end: `ค่ะ คะ ค่า ค้า ค๊ะ ค๊า คร่า คร้า ค่ะะ ค้าบ คร้าบ ครับ คับ ครัช ครับผม คับผม ฮะ ฮับ จ้า จ้ะ จ๊ะ จ่ะ จร้า จ๊า งับ
    ขอรับ เจ้า เด้อ please pls plz ka kha krub krab kub khrap เน้อ เด้อค่ะ นะคะ นะครับ นะจ๊ะ`,
  yes: `ได้ ได้เลย โอเค โอเช เค เคร เคค ตกลง ใช่ ถูกต้อง ถูกแล้ว ตามนั้น ตามนี้ ครบ ok okay okk oke k yes yeah yep
    yup sure alright correct deal perfect sounds_good go_on go_ahead 👍 👌 ดีเลย ดีค่ะ ดีครับ ก็ดี เยี่ยม great no_worries`,
  no: `ไม่เป็นไร ไม่ดีกว่า ไม่ละ ไม่ล่ะ แค่นี้ เอาเท่าที่สั่ง เท่านี้ แค่นั้น ไม่สนใจ ไม่ชอบ no_thanks no_thank_you nope that's_all
    thats_all that's_it`,
  each: `อย่างละ สีละ ไซส์ละ ไซซ์ละ ไซละ แบบละ รสละ กลิ่นละ ลายละ ขนาดละ เบอร์ละ รุ่นละ ชนิดละ สูตรละ ไส้ละ
    พันธุ์ละ น้ำหนักละ เรื่องละ each of_each`,
  every: `ทุกสี ทุกไซส์ ทุกแบบ ทุกรส ทุกกลิ่น ทุกลาย ทุกขนาด ทุกเบอร์ ทุกอย่าง ทุกสูตร ทุกไส้ ทุกตัว ทุกอัน ครบทุกสี ครบสี
    ทั้งคู่ ให้หมด ทั้งหมด ทั้งออเดอร์ both every everything all_colours all_colors all_of_them`,
  /** The number beside it is a count. */
  times: `x × * = จำนวน คูณ qty quantity`,
  /** Introduces a variant. */
  label: `สี รส รสชาติ กลิ่น ลาย แบบ สูตร อย่าง ชนิด color colour colors colours flavor flavour
    flavors flavours scent`,
  /** The same, and the number after it is no count. */
  sizeLabel: `ไซส์ ไซซ์ ไซต์ ไซร์ ไซด์ ไซส ไซ ไซ้ ขนาด เบอร์ เบอ เอว รุ่น เฉด size sizes sz waist
    number shade model eu #`,
  codeLabel: `รหัส โค้ด sku code`,
  /** The number after it is a price. */
  beforePrice: `ราคา ละ งบ ฿ $ @ price`,
  currency: `บาท บ .- baht bath thb usd`,
  /** The number after it is neither a count nor a variant. */
  beforeFigure: `วันที่ สูง หนัก น้ำหนัก อก สะโพก อายุ โทร ห้อง ซอย หมู่ เลขที่ เวลา บ่าย ตี วันละ ครั้งละ เดือนละ
    tel room คนละ บ้านละ`,
  /** The same for the number before it. */
  afterFigure: `% วัน โมง ทุ่ม นาที ชั่วโมง ชม เดือน ปี ขวบ อาทิตย์ สัปดาห์ ครั้ง รอบ คน ท่าน น มื้อ
    มกรา กุมภา มีนา เมษา พฤษภา มิถุนา กรกฎา สิงหา กันยา ตุลา พฤศจิกา ธันวา day days week
    weeks month months year years hour hours minutes am pm st nd rd th times yo yrs kids person people`,
  dozen: `โหล dozen dozens`,
  /** Points at goods without naming them. */
  this: `นี้ นี่ นั้น นั่น เนี้ย นี้แหละ it that this them those these`,
} as const
