// What chat apps add to a copied conversation, in Thai and English.
import { anyOf, words } from "../text/spans"

function wholeLine(...patterns: string[]): RegExp {
  return new RegExp(`^(?:${patterns.join("|")})$`, "i")
}

const HALF_DAY = String.raw`(?: ?(?:[ap]\.?m\.?(?![a-z])|น\.))?`
const TIME = String.raw`\d\d?[:.]\d\d(?:[:.]\d\d)?${HALF_DAY}`
const NUMERIC_DATE = String.raw`\d{1,4}[-/.]\d\d?[-/.]\d{1,4}`
const DATE_WITH_YEAR = String.raw`(?:2[05]\d\d[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.](?:2[05])?\d\d)`
const WEEKDAY = `(?:วัน)?${anyOf(
  words(`จันทร์ อังคาร พุธ พฤหัสบดี พฤหัส ศุกร์ เสาร์ อาทิตย์ จ. อ. พ. พฤ. ศ. ส. อา.
  mon tue wed thu fri sat sun monday tuesday wednesday thursday friday saturday
  sunday today yesterday วันนี้ เมื่อวาน เมื่อวานนี้`),
)}`
const MONTH = String.raw`(?:[ก-๛]{1,3}\.[ก-ฮ]\.|[ก-๛]{3,8}(?:คม|ายน|พันธ์)|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6})`
const WRITTEN_DATE = String.raw`(?:\d\d? ${MONTH}|${MONTH} \d\d?)`
const AT_TIME = `,? (?:at |เวลา )?${TIME}`

export const EXPORT_TITLE = /^\[LINE\] ?(?:.*?(?:with |กับ ?)(?<name>.+))?/
export const SAVED_ON = /^(?:saved on|save date|บันทึกเมื่อ|บันทึกวันที่|วันที่บันทึก):? ?\d/i

/** A line that only says when the next ones were written. */
export const DATE_LINE = wholeLine(
  `(?:${WEEKDAY},? )?${DATE_WITH_YEAR}(?:,? ?\\(?${WEEKDAY}\\)?)?(?:${AT_TIME})?`,
  `(?:${WEEKDAY}(?:ที่)?,? )?${WRITTEN_DATE}(?:,? \\d{4}|(?:,? \\d{2,4})?${AT_TIME})`,
  `${WEEKDAY}${AT_TIME}`,
  String.raw`\d\d?:\d\d${HALF_DAY}`,
  "today|yesterday",
)

/** A notice of the app's own has no name, or no text. */
export const EXPORT_STAMP = new RegExp(
  `^${TIME}\\t(?<name>[^\\t]*)(?:\\t"?|$)`,
  "i",
)
export const WHATSAPP_STAMP = new RegExp(
  `^(?:\\[(?:${TIME},? [\\d/.-]{3,10}|[\\d/.-]{3,10},? ${TIME}|${TIME})\\]|${NUMERIC_DATE},? ${TIME} -) (?:(?<name>[^:]{1,60}):(?: |$))?`,
  "i",
)
/** The name comes next, and only its coming again shows where it ends. */
export const DESKTOP_STAMP = new RegExp(
  String.raw`^\[?\d\d?:\d\d${HALF_DAY}\]? +`,
  "i",
)
/** As people write a conversation out by hand. */
export const ROLE_STAMP =
  /^(?<name>ลูกค้า|ร้านค้า|ร้าน|แม่ค้า|แอดมิน|customer|shop|seller|admin) ?: */i

/** Stands for whoever copied the chat, where the app says "You sent". */
export const SELF = "\0"
export const OWN_TURN = wholeLine(
  "you sent|คุณส่ง(?:แล้ว|ข้อความ)?|คุณได้ส่ง",
  "you sent an? (?:photo|attachment|sticker)\\.?|คุณ(?:ได้)?ส่ง(?:รูปภาพ|รูป|ไฟล์แนบ|สติกเกอร์)(?:แล้ว)?",
  "you replied to .{1,60}|คุณ(?:ได้)?ตอบกลับ.{0,60}",
)
export const TURN_END = wholeLine("enter|ป้อน")
export const REPLY = wholeLine(
  "(?<name>.{1,60}?) (?:replied to (?:you|them|her|him).{0,30}|(?:ได้)?ตอบกลับ(?:คุณ|ตัวเอง|สตอรี่|โฆษณา).{0,20})",
)
/** The next line repeats the message that is answered. */
export const QUOTED = wholeLine("original message:?|ข้อความต้นฉบับ:?")
export const INSTAGRAM = /(?:replied to your story|ตอบกลับสตอรี่ของคุณ)$/i

const ATTACHMENT = anyOf(
  words(`รูป รูปภาพ ภาพ สติกเกอร์ สติ๊กเกอร์ วิดีโอ วีดีโอ ไฟล์ ไฟล์แนบ ข้อความเสียง ตำแหน่ง
  ตำแหน่งที่ตั้ง อัลบั้ม photo photos image sticker stickers video videos file
  attachment voice_message audio location gif media document`),
)

/** Stands for something that is not text, or reports on the chat itself. */
export const NOTICE = wholeLine(
  `[[<(]?${ATTACHMENT}(?: omitted)?[\\]>)]?`,
  `.{0,60}(?:sent an? |ได้ส่ง)${ATTACHMENT}\\.?|<attached: .*>`,
  ".{0,60}(?:ยกเลิก(?:การส่ง)?ข้อความ(?:แล้ว)?|unsent a message\\.?)",
  "(?:this message was|you) deleted.{0,15}|ข้อความนี้ถูกลบ.{0,8}",
  "(?:seen|sent|delivered|edited|เห็นแล้ว|อ่านแล้ว)(?: ?(?:by|โดย|เมื่อ|\\d).{0,40})?",
  "(?:ส่งโดย|ส่งเมื่อ|ส่งแล้วเมื่อ) .{1,40}",
  "(?:replied to (?:your|an) |ตอบกลับ)(?:story|ad|post|สตอรี่|โฆษณา|โพสต์).{0,10}",
  "messages and calls are end-to-end encrypted.*",
  "☎\\D{0,30}(?:\\d\\d?:\\d\\d)?",
)
