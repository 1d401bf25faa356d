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
  "(?:แวะ|เข้า|ขับรถ)(?:ไป|มา|เข้าไป|เข้ามา)?(?:รับ|เอา)",
  "(?:จะ|เดี๋ยว|ขอ|นี้|เย็น|บ่าย|เช้า|โมง)ๆ? ?(?:ไป|มา)(?:รับ|เอา)(?!ลูก)",
  "นัดรับ|นัดเจอ|\\bmeet (?:up|at)\\b|(?:ไป|มา)(?:รับ|เอา|ขน|ยก)[^ ]{0,16}เอง",
  "\\b(?:come|go|drop by|swing by|stop by)(?: to| by)? (?:your|the) (?:shop|store|warehouse|farm|studio)",
  "\\bpick(?:ing)?[ -]?(?:(?:it|them|these|everything) )?up\\b",
  "\\b(?:self[ -]?)?collect\\b",
]

export const paymentWays = {
  cash_on_delivery: [
    "ถึง(?:แล้ว)?ค่อยจ่าย|เก็บ(?:เงิน|ตัง(?:ค์)?)(?:ที่|หน้า|ตอน)|จ่าย(?:เงิน)?(?:สด)?(?:หน้า|ที่)บ้าน|ปลายทาง|ปายทาง|ปลายทาว|ปลายทง|ปลท|เก็บปลาย",
    "จ่าย(?:เงิน)?(?:สด)?(?:ตอน|เมื่อ|กับ)(?:ของ|ได้ของ|รับของ|รับพัสดุ|คนส่ง|พนักงาน|ขนส่ง)",
    "\\bc\\.?o\\.?d\\b|(?:cash|pay) on (?:delivery|arrival)|pay (?:in )?(?:cash )?(?:when|to (?:the )?(?:driver|rider|courier)|the (?:driver|rider|courier))",
  ],
  bank_transfer: [
    "โอน|พร้อมเพ|พรอมเพ|สลิป|เลขบัญชี|เลขบช|เลข บช|ขอบัญชี|ขอบช|สแกน|แสกน|คิวอาร์",
    "\\b(?:transfer\\w*|prompt ?pay|qr|slip|bank (?:account|details)|account number)\\b",
  ],
  online: [
    "บัตรเครดิต|บัตรเดบิต|ตัดบัตร|รูดบัตร|จ่ายบัตร|ผ่านบัตร|\\b(?:credit|debit|by) card\\b",
  ],
}
