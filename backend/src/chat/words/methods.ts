import { words } from "../text/spans"

/**
 * What customers call each way of delivery. A shop's method is that way if its
 * name has one of the words. The more telling ways come first.
 */
export const deliveryWays = [
  "ems อีเอ็มเอส อีเอมเอส",
  "ลงทะเบียน ลทบ registered",
  "flash แฟลช แฟรช แฟลต แฟลซ แฟส แฟช",
  "kerry kex เคอรี่ เคอร์รี่ เคอรี เคอร์รี",
  "j&t jt j_and_t jnt เจแอนด์ที เจแอนที เจที",
  "shopee spx ช้อปปี้",
  "ninja นินจา",
  "dhl",
  "best_express เบสท์",
  "nim นิ่มซี่เส็ง นิ่มเอ็กซ์เพรส ส่งนิ่ม",
  "inter_express inter อินเตอร์",
  "grab แกร็บ แกรบ แกร๊บ แกร้บ แกร็ป แกรป แกร๊ป",
  "lalamove ลาล่ามูฟ ลาลามูฟ ลาล่า",
  "lineman line_man ไลน์แมน",
].map(words)

/** Words for a kind of carrier. They choose a method where the shop has only one such. */
export const deliveryKinds = [
  {
    called: words(
      "ส่งแช่เย็น ส่งแช่แข็ง ส่งแบบแช่เย็น ส่งแบบแช่แข็ง ส่งแบบเย็น รถเย็น รถห้องเย็น ขนส่งเย็น คุมอุณหภูมิ cold_chain chilled_delivery frozen_delivery",
    ),
    carriers: words("เย็น แช่แข็ง อุณหภูมิ chilled frozen cold cool"),
  },
  {
    called: words(
      "messenger rider same_day แมสเซนเจอร์ เมสเซนเจอร์ แมสเซ็นเจอร์ ส่งแมส เรียกแมส ไรเดอร์ เรียกรถ",
    ),
    carriers: words("grab lalamove lineman line_man แกร็บ ลาลามูฟ ไลน์แมน แมส"),
  },
  {
    called: words("ไปรษณีย์ ไปรษณี ส่งปณ ส่ง_ปณ thailand_post thai_post"),
    carriers: words("ems ลงทะเบียน"),
  },
]

/** Patterns, since people say these in many ways. */
export const pickup = [
  "(?:รับ|เอา|ยก|ขน)(?:ของ|สินค้า)?(?:เอง|ด้วยตัวเอง|ด้วยตนเอง)",
  "(?:รับ|เอา)(?:ของ|สินค้า)?(?:ที่|หน้า|ที่หน้า)(?:ร้าน|สวน|ฟาร์ม|โกดัง|โรงงาน|สาขา|บูธ|ตลาด|สตูดิโอ)",
  "(?:แวะ|เข้า|ขับรถ|ขี่รถ|มอไซค์)(?:ไป|มา|เข้าไป|เข้ามา)?(?:รับ|เอา)",
  "(?:จะ|เดี๋ยว|ขอ|นี้|เย็น|บ่าย|เช้า|โมง)ๆ? ?(?:ไป|มา)(?:รับ|เอา)(?!ลูก|น้อง|หลาน|แฟน)",
  "(?<!\\S)(?:มา|ไป)(?:รับ|เอา)(?=ค|จ้)|นัดรับ|นัดเจอ|\\bmeet (?:up|at)\\b|(?:ไป|มา)(?:รับ|เอา|ขน|ยก)[^ ]{0,16}เอง",
  "\\b(?:come|go|drop by|swing by|stop by)(?: to| by)? (?:your|the) (?:shop|store|warehouse|farm|studio)",
  "\\bpick(?:ing)?[ -]?(?:(?:it|them|these|everything) )?up\\b",
  "\\b(?:self[ -]?)?collect\\b",
]

export const paymentWays = {
  cash_on_delivery: [
    "ถึง(?:แล้ว)?ค่อยจ่าย|เก็บ(?:เงิน|ตัง(?:ค์)?)(?:ที่|หน้า|ตอน)|จ่าย(?:เงิน)?(?:สด)?(?:หน้า|ที่)บ้าน|ปลายทาง|ปายทาง|ปลายทาว|ปลายทง|ปลท|เก็บปลาย",
    "(?:จ่าย|ชำระ)(?:เงิน)?(?:สด)?(?:ตอน|เมื่อ|กับ)(?:ของ|ได้ของ|รับของ|รับพัสดุ|คนส่ง|คนขับ|พนักงาน|ขนส่ง)",
    "\\bc\\.?o\\.?d\\b|(?:cash|pay) on (?:delivery|arrival)|pay (?:in )?(?:cash )?(?:when|to (?:the )?(?:driver|rider|courier)|the (?:driver|rider|courier))",
  ],
  bank_transfer: [
    "โอน|พร้อมเพ|พรอมเพ|สลิป|เลขบัญชี|เลขบช|เลข บช|ขอบัญชี|ขอบช|สแกน|แสกน|คิวอาร์",
    "\\b(?:transfer\\w*|prompt ?pay|qr|slip|money sent|bank (?:account|details)|account number)\\b",
  ],
  online: [
    "บัตรเครดิต|บัตรเดบิต|ตัดบัตร|รูดบัตร|จ่ายบัตร|ผ่านบัตร|\\b(?:credit|debit|by) card\\b",
  ],
}

/** What the words before and after a method make of it. */
export const METHOD_PHRASES = {
  refusedBefore:
    /(?:ไม่(?:เอา|ต้อง|ใช่|สะดวก|อยาก|ชอบ|มี|รับ|ได้|ว่าง|ถนัด)?|อย่า|ห้าม|งด|ยกเลิก|เปลี่ยนจาก|แทน|\b(?:no|not|don't|can't|instead of))(?: ?(?:ส่ง|ใช้|แบบ|บริการ|เก็บ|เงิน|จ่าย|ไป|มา|เข้า|do|have|use|want|offer))* ?$/i,
  refusedAfter:
    /^[^ ]{0,12}? ?(?:ไม่(?:ได้|เป็น|เอา|ไหว|สะดวก|มี|ทัน|ดี|เข้า|ผ่าน|รับ)|(?<!เ)ช้า|แพง|ชอบ(?:โยน|ทำ|มา)|ทำของ|not available)/i,
  askedBefore:
    /(?:(?<!สา)มี|ถ้า|ค่า|หรือ|\b(?:do you|is|if|or|how much))(?: ?(?:ส่ง|บริการ|เก็บ|เงิน|แบบ|have|do|accept|offer|take|for|is|the))* ?$/i,
  askedAfter:
    /^(?! ?(?:เข้า|ไป|ที่|ได้)) ?[^ ]{0,14}? ?(?:ไหม|มั้ย|มั๊ย|ป่าว|หรอ|เหรอ|เท่าไ|กี่|ยังไง|หรือ)/,
  requestedAfter:
    /^.{0,24}?(?:ได้|ทัน)(?:ไหม|มั้ย|มั๊ย|ป่าว|ปะ|ป่ะ|มะ|เปล่า|หรือเปล่า|รึเปล่า|ใช่)|^[^.,]{0,30}\?/,
  pastBefore:
    /(?:รอบ|คราว|ครั้ง|ที|ตอน)(?:ก่อน|ที่แล้ว|แรก)(?!.*(?:นี้| ขอ| เอา)).{0,20}$|last time(?!.*this time).{0,20}$/i,
  /** These make a second method in one line the choice, and not a reason for the first. */
  preferredBefore: /(?:เป็น|เอา|ขอ|งั้น|เอ้ย|จะ|to)(?: ?(?:ส่ง|เก็บ|เงิน))* ?$/,
  preferredAfter: /^ ?(?:ดีกว่า|แทน|ละกัน|instead)/,
  sentenceEnd: /ค่ะ|คะ|ครับ|คับ|จ้า|นะ|แล้ว/,
  /** As a filled-in form repeats them: "ชำระ (โอน/ปลายทาง): โอน". */
  formOptions:
    /\([^()/]{1,40}\/[^()]{1,40}\)|(?<!\S)[^ :/]{1,20} ?\/ ?[^:]{1,30}:/g,
  shopProposes: /^.{0,30}(?:ไหม|มั้ย|นะ|เนอะ|ดีค|หรือ|\?)/,
  shopCan:
    /(?:can (?:send|ship|deliver|do)(?: it)?(?: by| via| with)?|แนะนำ(?:ส่ง|เป็น)?) ?$/i,
  shopRefuses: /^(?:ขอโทษ|ขออภัย|ไม่(?:ได้|มี|รับ)|sorry|no\b)/i,
  either: /หรือ|มี.{2,20}กับ|\bor\b/,
  promptPay: /พร้อมเพ|prompt ?pay|qr/i,
}

/** A shop's own method may be called by one of these in its name, after ส่ง. */
export const deliverySpeeds = words("ด่วน ธรรมดา")
