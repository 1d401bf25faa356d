import { defineWords } from "./define"

/** What happens to a draft while it waits. */
export const draftWords = defineWords({
  full: {
    en: "{{label}} does not fit: an order holds {{most, number}} products",
    th: "ใส่ {{label}} ไม่ได้ ออเดอร์หนึ่งมีได้ {{most, number}} รายการ",
  },
  repriced: {
    en: "{{label}} is now {{to}} (was {{from}})",
    th: "{{label}} เปลี่ยนราคาเป็น {{to}} (เดิม {{from}})",
  },
  withdrawn: {
    en: "{{label}} is no longer offered",
    th: "{{label}} ไม่เปิดให้ใช้แล้ว",
  },
  seen: { en: "OK", th: "รับทราบ" },
  shortLine: {
    en: "{{label}}: {{qty, number}} wanted, only {{left, number}} left",
    th: "{{label}}: ต้องการ {{qty, number}} แต่เหลือเพียง {{left, number}}",
  },
  goneLine: { en: "{{label}} has run out", th: "{{label}} หมดแล้ว" },
  fit: { en: "Fit to stock", th: "ปรับตามสต็อก" },
  overtaken: {
    en: "Order #{{number}} has changed since you began, so these edits cannot be saved over it",
    th: "ออเดอร์ #{{number}} มีการเปลี่ยนแปลงหลังจากที่คุณเริ่มแก้ไข จึงบันทึกทับไม่ได้",
  },
  startAgain: { en: "Start again", th: "เริ่มใหม่" },
  notEditable: {
    en: "Order #{{number}} is no longer awaiting payment, so it cannot be edited",
    th: "ออเดอร์ #{{number}} ไม่ได้รอชำระเงินแล้ว จึงแก้ไขไม่ได้",
  },
  drafts: {
    en: "Drafts ({{total, number}})",
    th: "ฉบับร่าง ({{total, number}})",
  },
  allDrafts: { en: "Show all drafts", th: "ดูฉบับร่างทั้งหมด" },
  resume: { en: "Resume draft: {{title}}", th: "ทำต่อ: {{title}}" },
  notConfirmed: { en: "Not confirmed", th: "ยังไม่ยืนยัน" },
  discardOf: { en: "Discard draft: {{title}}", th: "ทิ้งฉบับร่าง: {{title}}" },
  discardQuestion: { en: "Discard this draft?", th: "ทิ้งฉบับร่างนี้หรือไม่" },
  discardLoses: {
    en: "What was entered for {{title}} will be lost.",
    th: "ข้อมูลที่กรอกไว้ของ {{title}} จะหายไป",
  },
  discardUnanswered: {
    en: "The order for {{title}} may have gone through. Discarding the draft does not cancel it.",
    th: "ออเดอร์ของ {{title}} อาจถูกบันทึกไปแล้ว การทิ้งฉบับร่างไม่ได้ยกเลิกออเดอร์",
  },
  draftUnsaved: {
    en: "Could not keep the draft on this device. Free some space",
    th: "เก็บฉบับร่างในเครื่องไม่ได้ กรุณาเพิ่มพื้นที่ว่าง",
  },
  unreadable_one: {
    en: "{{count}} draft cannot be opened. It is kept on this device, so try updating the app.",
    th: "เปิดฉบับร่าง {{count}} รายการไม่ได้ ข้อมูลยังอยู่ในเครื่อง ลองอัปเดตแอป",
  },
  unreadable_other: {
    en: "{{count}} drafts cannot be opened. They are kept on this device, so try updating the app.",
    th: "เปิดฉบับร่าง {{count}} รายการไม่ได้ ข้อมูลยังอยู่ในเครื่อง ลองอัปเดตแอป",
  },
  discardUnreadable_one: {
    en: "Discard {{count}} unreadable draft?",
    th: "ทิ้งฉบับร่างที่เปิดไม่ได้ {{count}} รายการหรือไม่",
  },
  discardUnreadable_other: {
    en: "Discard {{count}} unreadable drafts?",
    th: "ทิ้งฉบับร่างที่เปิดไม่ได้ {{count}} รายการหรือไม่",
  },
  discardForGood: {
    en: "This cannot be undone. Your other drafts stay.",
    th: "ทิ้งแล้วกู้คืนไม่ได้ ฉบับร่างอื่นยังอยู่ครบ",
  },
  draftsUnreadable: {
    en: "Could not read the drafts on this device",
    th: "อ่านฉบับร่างในเครื่องไม่ได้",
  },
})
