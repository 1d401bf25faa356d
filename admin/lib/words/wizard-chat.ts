import { defineWords } from "./define"

/** Pasting, and the questions that a chat leaves. */
export const chatWords = defineWords({
  paste: { en: "Paste from chat", th: "วางจากแชต" },
  message: { en: "Customer's message", th: "ข้อความของลูกค้า" },
  messageHint: {
    en: "Paste one message, or the whole conversation",
    th: "วางข้อความเดียวหรือทั้งบทสนทนาก็ได้",
  },
  readMessage: { en: "Read message", th: "อ่านข้อความ" },
  reading: { en: "Reading the chat…", th: "กำลังอ่านแชต…" },
  messageRead: { en: "Chat read", th: "อ่านแชตแล้ว" },
  notReadYet: { en: "Chat not read yet", th: "ยังไม่ได้อ่านแชต" },
  readOnceBack: {
    en: "The chat is kept, and will be read once you are online",
    th: "เก็บแชตไว้แล้ว ระบบจะอ่านเมื่อกลับมาออนไลน์",
  },
  nothingFound: {
    en: "No goods or details found in this chat",
    th: "ไม่พบสินค้าหรือข้อมูลลูกค้าในแชตนี้",
  },
  pastedBefore: {
    en: "That message is already in this order",
    th: "วางข้อความนี้ในออเดอร์แล้ว",
  },
  pastesFull: {
    en: "This order cannot take more chat. Enter the rest by hand",
    th: "ออเดอร์นี้วางแชตเพิ่มไม่ได้แล้ว กรุณากรอกส่วนที่เหลือเอง",
  },
  tooLong: {
    en: "This chat is too long to read whole. Read its last {{most, number}} characters?",
    th: "แชตนี้ยาวเกินกว่าจะอ่านทั้งหมด อ่านเฉพาะ {{most, number}} ตัวอักษรสุดท้ายหรือไม่",
  },
  readEnd: { en: "Read the end", th: "อ่านช่วงท้าย" },
  fromChat: { en: "From chat: {{found}}", th: "จากแชต: {{found}}" },
  found_goods: { en: "products", th: "สินค้า" },
  found_name: { en: "name", th: "ชื่อ" },
  found_phone: { en: "phone", th: "เบอร์โทร" },
  found_email: { en: "email", th: "อีเมล" },
  found_address: { en: "address", th: "ที่อยู่" },
  found_recipient: { en: "recipient", th: "ผู้รับ" },
  found_delivery: { en: "delivery", th: "วิธีส่ง" },
  found_payment: { en: "payment", th: "วิธีจ่าย" },
  seeChat: { en: "See chat", th: "ดูแชต" },
  pastedChat: { en: "Pasted chat", th: "แชตที่วาง" },
  mark_used: { en: "Used", th: "ใช้ในออเดอร์" },
  mark_unread: { en: "Not understood", th: "อ่านไม่เข้าใจ" },
  undoPaste: { en: "Undo last paste", th: "เลิกทำการวางล่าสุด" },
  whoIsShop: {
    en: "Which of these is your shop? This device will remember",
    th: "ชื่อไหนคือร้านของคุณ เครื่องนี้จะจำไว้ให้",
  },
  shopIs: { en: "{{name}} is read as the shop", th: "อ่าน {{name}} เป็นฝั่งร้าน" },
  forget: { en: "Not the shop", th: "ไม่ใช่ร้าน" },
  whichOne: {
    en: "Which one? × {{qty, number}}",
    th: "แบบไหน × {{qty, number}}",
  },
  thisOne: {
    en: "Add this? × {{qty, number}}",
    th: "เพิ่มสินค้านี้หรือไม่ × {{qty, number}}",
  },
  makes: {
    en: "makes {{qty, number}} in all",
    th: "รวมเป็น {{qty, number}}",
  },
  skip: { en: "Skip", th: "ข้าม" },
  findProduct: { en: "Find product", th: "เลือกสินค้า" },
  rememberAs: {
    en: "Read this as {{label}} from now on?",
    th: "ครั้งต่อไปให้อ่านคำนี้เป็น {{label}} หรือไม่",
  },
  remember: { en: "Remember", th: "จำไว้" },
  justOnce: { en: "Just this once", th: "แค่ครั้งนี้" },
  remembered: { en: "Remembered for the whole shop", th: "จำไว้ให้ทั้งร้านแล้ว" },
  capped: {
    en: "{{label}}: the chat asks for {{wanted, number}}, but only {{qty, number}} can be added",
    th: "{{label}}: ลูกค้าขอ {{wanted, number}} แต่ใส่ได้เพียง {{qty, number}}",
  },
  soldOut: {
    en: "{{label}} is out of stock, so it was left out",
    th: "{{label}} หมด จึงไม่ได้ใส่ในออเดอร์",
  },
  leftOut: {
    en: "{{label}}: the chat asks for {{wanted, number}}, and none could be added",
    th: "{{label}}: ลูกค้าขอ {{wanted, number}} แต่ยังไม่ได้ใส่ในออเดอร์",
  },
  kept: {
    en: "{{label}}: the chat now says {{wanted, number}}, and your {{qty, number}} was kept",
    th: "{{label}}: ล่าสุดในแชตเป็น {{wanted, number}} แต่คงไว้ที่ {{qty, number}} ตามที่คุณใส่",
  },
  recap: {
    en: "{{label}}: the shop's recap has {{wanted, number}}, and this order {{qty, number}}",
    th: "{{label}}: ร้านสรุปไว้ {{wanted, number}} แต่ในออเดอร์นี้มี {{qty, number}}",
  },
  makeIt: {
    en: "Make it {{wanted, number}}",
    th: "เปลี่ยนเป็น {{wanted, number}}",
  },
  keepCount: { en: "Keep {{qty, number}}", th: "คงไว้ {{qty, number}}" },
  otherTotal: {
    en: "The shop said {{stated}}, but these goods come to {{read}} before delivery",
    th: "ร้านแจ้งยอด {{stated}} แต่สินค้าในออเดอร์นี้รวม {{read}} ก่อนค่าส่ง",
  },
  truncated: {
    en: "This chat names too many goods to read at once. Check the end of its list",
    th: "แชตนี้มีสินค้ามากเกินกว่าจะอ่านได้ในครั้งเดียว กรุณาตรวจสอบรายการช่วงท้าย",
  },
  lacks_delivery: {
    en: "The shop has no such delivery method",
    th: "ร้านไม่มีวิธีจัดส่งที่ลูกค้าขอ",
  },
  lacks_payment: {
    en: "The shop has no such payment method",
    th: "ร้านไม่มีวิธีชำระเงินที่ลูกค้าขอ",
  },
  postcodeCorrected: {
    en: "The postcode was corrected to {{postcode}}, to fit the address",
    th: "แก้รหัสไปรษณีย์เป็น {{postcode}} ให้ตรงกับที่อยู่แล้ว",
  },
  postcodeQueried: {
    en: "This postcode does not fit the address",
    th: "รหัสไปรษณีย์นี้ไม่ตรงกับที่อยู่",
  },
  contested: {
    en: "The chat gives another {{what}}",
    th: "{{what}}ในแชตไม่ตรงกับที่กรอกไว้",
  },
  takeChats: { en: "Use the chat's", th: "ใช้ตามแชต" },
  keepIt: { en: "Leave as is", th: "คงไว้ตามเดิม" },
})
