import { defineWords } from "./define"

/** Pasting, and what happens to a draft while it waits. */
export const draftWords = defineWords({
  paste: { en: "Paste from chat", th: "วางจากแชต" },
  message: { en: "Customer's message", th: "ข้อความของลูกค้า" },
  messageHint: {
    en: "Paste the goods, name, phone or address here",
    th: "วางรายการสินค้า ชื่อ เบอร์โทร หรือที่อยู่ที่นี่",
  },
  messageTooLong: {
    en: "This is too long to read at once. Keep just the order",
    th: "ข้อความยาวเกินไป ลบให้เหลือเฉพาะส่วนที่สั่งซื้อ",
  },
  readMessage: { en: "Read message", th: "อ่านข้อความ" },
  messageRead: { en: "Message read", th: "อ่านข้อความแล้ว" },
  nothingFound: {
    en: "No goods or details found in that message",
    th: "ไม่พบสินค้าหรือข้อมูลลูกค้าในข้อความนี้",
  },
  pastedBefore: {
    en: "That message is already in this order",
    th: "วางข้อความนี้ในออเดอร์แล้ว",
  },
  fromChat: { en: "From chat: {{found}}", th: "จากแชต: {{found}}" },
  found_name: { en: "name", th: "ชื่อ" },
  found_phone: { en: "phone", th: "เบอร์โทร" },
  found_email: { en: "email", th: "อีเมล" },
  found_address: { en: "address", th: "ที่อยู่" },
  undo: { en: "Undo", th: "เลิกทำ" },
  whichOne: {
    en: "Which “{{text}}”? × {{qty, number}}",
    th: "“{{text}}” แบบไหน × {{qty, number}}",
  },
  skip: { en: "Skip", th: "ข้าม" },
  stillOpen: {
    en: "Not in the order until a variant is chosen: {{goods}}",
    th: "ยังไม่อยู่ในออเดอร์จนกว่าจะเลือกแบบ: {{goods}}",
  },
  choose: { en: "Choose", th: "เลือก" },
  capped: {
    en: "{{label}}: the chat asks for {{from, number}}, but only {{to, number}} can be added",
    th: "{{label}}: ลูกค้าขอ {{from, number}} แต่ใส่ได้เพียง {{to, number}}",
  },
  soldOut: {
    en: "{{label}} is out of stock, so it was left out",
    th: "{{label}} หมด จึงไม่ได้ใส่ในออเดอร์",
  },
  recounted: {
    en: "{{label}}: quantity changed from {{from, number}} to {{to, number}}",
    th: "{{label}}: เปลี่ยนจำนวนจาก {{from, number}} เป็น {{to, number}}",
  },
  kept: {
    en: "{{label}}: the chat says {{from, number}}, and your {{to, number}} was kept",
    th: "{{label}}: ในแชตระบุ {{from, number}} แต่คงไว้ที่ {{to, number}} ตามที่คุณใส่",
  },
  full: {
    en: "{{label}} does not fit: an order holds {{most, number}} products",
    th: "ใส่ {{label}} ไม่ได้ ออเดอร์หนึ่งมีได้ {{most, number}} รายการ",
  },
  dropped: {
    en: "{{label}} was taken out, as the chat asks",
    th: "นำ {{label}} ออกแล้วตามที่ลูกค้าแจ้ง",
  },
  doubted: {
    en: "{{label}} is still in the order, but the chat may cancel or change it. Check it",
    th: "{{label}} ยังอยู่ในออเดอร์ แต่ลูกค้าอาจขอยกเลิกหรือเปลี่ยน กรุณาตรวจสอบ",
  },
  truncated: {
    en: "This message names too many goods to read at once. Check the end of its list, and paste what is missing",
    th: "ข้อความนี้มีสินค้ามากเกินกว่าจะอ่านได้ในครั้งเดียว ตรวจสอบรายการท้ายข้อความ แล้ววางส่วนที่ขาด",
  },
  otherAddress: {
    en: "The chat gives another address. What you typed was kept",
    th: "ที่อยู่ในแชตไม่ตรงกับที่คุณกรอก ระบบคงส่วนที่คุณกรอกไว้",
  },
  takeAddress: { en: "Use the chat's", th: "ใช้ตามแชต" },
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
