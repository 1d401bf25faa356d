// Turns of phrase that vary too much for a word list.
import { anyOf, words } from "../text/spans"
import { deliveryWays } from "./methods"

export function anyPattern(patterns: string[], flags = "i"): RegExp {
  return new RegExp(patterns.join("|"), flags)
}

function oneOf(list: string): RegExp {
  return new RegExp(`^${anyOf(words(list))}$`)
}

const ROUND = "(?:รอบ|คราว|ครั้ง|งวด)"
const RELATIVE = anyOf(
  words("แม่ พ่อ เพื่อน แฟน ลูก หลาน น้อง พี่สาว พี่ชาย ยาย ย่า ญาติ ครู หัวหน้า"),
)
const ABOUT_DETAILS = anyOf(
  words("เบอร์ ที่อยู่ ชื่อ เลขที่ ส่ง โอน ปลายทาง รหัสไป address number phone"),
)
const OBJECTION = anyOf(
  words(
    "ไม่ใช่ ผิด ไม่ได้สั่ง ไม่ถูก เกินมา ขาดไป ตกไป เปลี่ยน wrong mistake didn't_order i_said change",
  ),
)

/** What a customer may say of the order as a whole. */
export const CUSTOMER_NEWS = {
  paid: /(?:โอน|จ่าย|ชำระ)(?:เงิน|ให้|ไป)*(?:แล้ว|เรียบร้อย|ละ)|\b(?:transferred|paid)\b/i,
  received: anyPattern([
    "(?<!ยัง|ไม่)(?:ได้รับ(?:ของ|สินค้า|พัสดุ)?|ได้ของ|ถึง)(?:เรียบร้อย|ครบ)?แล้ว(?!ค่อย|โทร|จะ|ให้|ช่วย)",
    anyOf(words("received arrived")),
  ]),
  thisTime: anyPattern([
    `${ROUND}(?:นี้|ก่อน|ที่แล้ว)`,
    anyOf(
      words(
        "เดือนนี้ สั่งอีกรอบ สั่งใหม่ รอบใหม่ last_time this_time order_again new_order",
      ),
    ),
  ]),
  object: new RegExp(`^(?!.*(?:${ABOUT_DETAILS}|\\d{5})).*?${OBJECTION}`, "i"),
  /** Agrees to a change that only the shop has spelt out. */
  change: /เปลี่ยน(?:ตาม|เลย|ก็ได้|ให้(?:เลย|หน่อย|ด้วย))/,
  sameAddress: /(?<!ไม่ใช่|ไม่เอา)(?:ที่อยู่|ส่งที่|ส่ง)(?:เดิม|เหมือนเดิม)|same address/i,
  gift: anyPattern([
    `(?:ส่ง|ซื้อ|สั่ง)[^ ]{0,12}(?:ให้|ฝาก)(?:คุณ)?${RELATIVE}`,
    `(?:(?<!เ)ชื่อ|เบอร์|ที่อยู่|อีเมล)(?:ของ)?${RELATIVE}(?!ค้า)|(?:เป็น|ส่ง)ของขวัญ|เซอร์ไพร`,
    "\\b(?:(?<!not )a (?:gift|present)(?! box| set)|surprise)\\b",
    "\\b(?:for|to) (?:my|a) (?:\\w*friend|mom|mum|mother|dad|father|sister|brother|wife|husband)",
  ]),
}

export const SHOP_PHRASES = {
  shipped: anyPattern([
    "ส่ง(?:ของ|ออก|ให้|ไป){0,3}(?:เรียบร้อย)?แล้ว(?!จะ|แจ้ง)",
    "(?:เลขพัสดุ|เลขแทร|tracking).{0,12}[a-z\\d]{8}",
    "\\b[a-z]{2,4}\\d{4}[a-z\\d]{5,}\\b|\\bshipped\\b",
  ]),
  calledOff: /ยกเลิก(?:ออเดอร์|รายการ)?(?:ให้|เรียบร้อย)|order (?:is )?cancel+ed/i,
  /** Asks for a number that is no count of goods. */
  asksOtherNumber:
    /กี่(?:ขวบ|เดือน|ปี|คน|ท่าน|โมง|วัน)|(?:มี|เลี้ยง)[^ ]{0,12}กี่|(?:อายุ|หนัก|สูง|งบ|กว้าง|ยาว)[^ ]{0,10}(?:เท่าไ|กี่)/,
  /** The goods are lacking, whatever other words stand by. */
  lacksGoods:
    /(?:ของ|สินค้า|นี้)(?:หมด|ขาด)|sold out|out of stock|ไม่(?:มี|ได้ขาย)(?:ขาย|เลย|นะ)*(?:ค่|คะ|คร|จ้|ค้|$)/i,
  /** It is a digit or some money that is lacking. */
  lacksOther: /เบอร์|ที่อยู่|ยอด/,
  hasOnly: /(?:มี|เหลือ)แต่|only have/i,
  hasLeft: /\bleft\b/i,
}

const TOTAL = anyOf(
  words("รวม ฮวม ยอด ค่าของ ค่าสินค้า ทั้งหมด ทั้งสิ้น เป็นเงิน สุทธิ total ="),
)
const FEE = anyOf([
  ...words(
    "ส่ง ค่ารถ ค่าวิ่ง ค่ากล่อง ค่าแพ็ค ค่าบริการ ค่าห่อ ปลายทาง ไรเดอร์ cod ship shipping delivery postage rider",
  ),
  ...deliveryWays.flat(),
])

export const BILL_PHRASES = {
  amount:
    /(?<![\d.,/:a-z-])(?:\d{1,3}(?:,\d{3})+|[1-9]\d{1,5})(?:\.\d\d)?(?![\d/:%]|-\d|,\d| ?(?:กรัม|มล|วัน|ชิ้น|ซม|นิ้ว|g\b|ml\b))/gi,
  totalBefore: new RegExp(`(?<!ห|สุด|ไม่)${TOTAL}[^\\d\\n]{0,18}$`, "i"),
  totalAfter:
    /^ ?(?:baht |thb |บาท ?)?(?:(?:in )?total|รวม(?:ค่า)?ส่ง(?![^ ]* ?\d))/i,
  feeBefore: new RegExp(`${FEE}(?!.{0,12}(?:ฟรี|free))[^\\d\\n]{0,12}$`, "i"),
  unitPrice: /(?<!อย่าง|แ)ละ|each|per\b/i,
  includesFee:
    /(?<!ไม่)[รฮ]วม(?:ค่า|ส่ง)|ปลายทาง|ยอดโอน|incl|with (?:ship|deliv)/i,
}

/** Words whose sense hangs on their neighbours. */
export const IDIOMS = {
  /** "ลองดู" and "ใส่มาเลย" say yes to goods, where they open a clause. */
  takesOffer:
    /^(?:ลอง(?!ถาม|คิด|เช็|วัด|หา|แล้ว|ใส่|ใช้|กิน|ทา)|(?:ใส่|ติด|ตำ|โดน|สอย|กด)(?:ไป|มา|เลย|ด้วย|ให้)*(?:ค่|คั|คร|จ้|นะ|$))/m,
  /** These ask for the counted goods that follow them. */
  putsIn: oneOf("ใส่ ลอง"),
  /** After "just", these make it "only". */
  limited: /^ (?:the|an?|one|two|\d|want|need|take|keep|send|give)/i,
  pastVerb: oneOf("ซื้อ สั่ง"),
  /** After ไป, these make it say what for, and not when. */
  purpose: oneOf("ให้ ลอง ด้วย เลย ก่อน"),
  /** Before "last time", these make it a model for this time. */
  likeBefore: /(?:เหมือน|เดียวกับ|แบบ|เท่า|like|as).{0,4}$/,
  takesOut: /\b(?:take|leave)\b.* (?:off|out)$/i,
  inPlaceOf: oneOf("to for with"),
  sum: oneOf("รวม total"),
  phoneLabel: oneOf("เบอร์ เบอ number"),
  /** These say that the goods before them are gone, where ไม่มี may take those after it. */
  usedUp: /หมด|ขาด/,
  /** In "ไม่ใช่ สีแดง", with its space, red is what is right. */
  interjectedNo: /ไม่ใช่ๆ? /,
  newSubject: /^(?:i|my|we)\b/,
  /** These follow their classifier: ตัวนึง is one ตัว. */
  trailingOne: oneOf("นึง นึ่ง หนึ่ง เดียว"),
  /** After one of these, a classifier alone is one: อีกตัว, สักขวด. */
  impliesOne: oneOf("อีก สัก ซัก ยก a an another"),
  /** A unit that is one of itself with no number: ถุงโล, ขีดละ 55. */
  wholeUnit: oneOf("โล กิโล ขีด ลิตร ปอนด์ kilo"),
  /** "ทั้งสองสี" is both, and not two. */
  allOf: oneOf("ทั้ง all"),
  /** A polite ending too, in the north. */
  beforeNickname: oneOf("เจ้า"),
  /** Colours that are far more often money. */
  seldomColour: oneOf("เงิน"),
  /** A no to more goods, which keeps those so far. */
  thatsAll: oneOf("แค่นี้ เท่านี้ แค่นั้น that's_all thats_all that's_it"),
  /** Classifiers that name no goods, so that "เอาใบครับ" is one. */
  onlyCounts: oneOf("ใบ ตัว อัน ชิ้น"),
  /** After these, นี้ points at no goods. */
  day: oneOf("จันทร์ อังคาร พุธ พฤหัส ศุกร์ เสาร์ อาทิตย์ เดือน ปี คืน เย็น บ่าย เช้า ช่วง แถว"),
  beforeOrdinal: oneOf("อัน ตัว แบบ อย่าง รุ่น สี ชุด เรื่อง ลาย รส กลิ่น the"),
  beforePosition: oneOf("ที่ ข้อ"),
  article: oneOf("the this that which"),
  /** Classifiers that suit any goods. */
  anyUnit: oneOf("ชิ้น อัน โหล"),
  /** Classifiers that hold as many as the shop says. */
  crate: oneOf("ลัง แพ็ค กล่อง กระสอบ มัด"),
  laughter: /^5{3,}$/,
  month: /^ ?(?:[มกพสตธ]|มี|เม|มิ)\.[คพย]/,
}

export const DETAIL_PHRASES = {
  correction: anyPattern([
    "เปลี่ยน|แก้(?!ว)|ที่ถูก|สลับ|ผิด|ไม่ใช่|ย้าย|แทน|ดีกว่า|(?:เอา|ใช้)อันนี้|(?:ที่อยู่|เบอร์)ใหม่",
    "(?:ใช้|ใส่|เอา)(?:เบอร์(?:นี้)?)? ?0\\d|เบอร์(?:นั้น|แรก|เก่า|เมื่อกี้)",
    anyOf(words("change wrong instead sorry actually correction typo")),
  ]),
  /** These name an account, or ask about the shop. */
  notTheCustomer:
    /(?:โอน|บัญชี|บช).*ชื่อ.*(?:ใช่|ถูก|หรอ)|ชื่อบัญชี|(?:ใบเสร็จ|บิล|ใบกำกับ)[^ ]{0,8}ชื่อ|(?:สลิป|โอน)[^ ]{0,12}ชื่อ|ชื่อ(?:คน|ผู้)โอน|ร้านอยู่|หน้าร้าน/,
  shopAsks:
    /(?:ขอ|แจ้ง|รบกวน).{0,8}(?:ชื่อ|ที่อยู่)|ชื่อ(?:อะไร|ผู้รับ|ด้วย)|ตำบล|อำเภอ|จังหวัด|\b(?:name|address)\b/i,
  /** Labels of one form that holds two people or addresses. */
  twoParties: /ผู้ส่ง|ผู้สั่ง|ผู้ซื้อ|คนส่ง|คนสั่ง|ผู้รับ|ที่อยู่(?:เก่า|เดิม)|^จาก|sender|from:/i,
}
