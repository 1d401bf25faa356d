import { defineWords } from "./define"

export const deviceWords = defineWords({
  title: { en: "This device", th: "เครื่องนี้" },
  language: { en: "App language", th: "ภาษาของแอป" },
  sound: { en: "Sound for a new slip", th: "เสียงเมื่อมีสลิปใหม่" },
  soundCaption: { en: "While the app is open", th: "ขณะเปิดแอปอยู่" },
  another: { en: "Open on another phone", th: "เปิดในมือถือเครื่องอื่น" },
  anotherCaption: { en: "Scan, then install", th: "สแกนแล้วติดตั้งได้เลย" },
  anotherSteps: {
    en: "Scan this with the other phone's camera. Then choose Install in Chrome, or Share and Add to Home Screen in Safari.",
    th: "ใช้กล้องของมือถืออีกเครื่องสแกน แล้วเลือก “ติดตั้ง” ใน Chrome หรือกดแชร์แล้วเลือก “เพิ่มไปยังหน้าจอโฮม” ใน Safari",
  },
  localOnly: {
    en: "This address opens only on the server's own computer. Set PUBLIC_URL on the server first.",
    th: "ที่อยู่นี้เปิดได้เฉพาะในเครื่องเซิร์ฟเวอร์ ต้องตั้งค่า PUBLIC_URL ที่เซิร์ฟเวอร์ก่อน",
  },
  copyAddress: { en: "Copy address", th: "คัดลอกลิงก์" },
  addressCopied: { en: "Address copied", th: "คัดลอกลิงก์แล้ว" },
  install: { en: "Install the app", th: "ติดตั้งแอป" },
  installCaption: {
    en: "Then share chats and slips straight into it",
    th: "แล้วแชร์แชตหรือสลิปเข้าแอปได้ทันที",
  },
  updateReady: { en: "A new version is ready", th: "มีเวอร์ชันใหม่แล้ว" },
  update: { en: "Update", th: "อัปเดต" },

  savedNow: { en: "Saved copy, from just now", th: "ข้อมูลในเครื่อง อัปเดตเมื่อสักครู่" },
  savedMinutes: {
    en: "Saved copy, from {{count}} min ago",
    th: "ข้อมูลในเครื่อง อัปเดตเมื่อ {{count}} นาทีก่อน",
  },
  savedHours: {
    en: "Saved copy, from {{count}} hours ago",
    th: "ข้อมูลในเครื่อง อัปเดตเมื่อ {{count}} ชั่วโมงก่อน",
  },
  savedDays: {
    en: "Saved copy, from {{count}} days ago",
    th: "ข้อมูลในเครื่อง อัปเดตเมื่อ {{count}} วันก่อน",
  },

  sharedChat: { en: "Shared chat", th: "แชตที่แชร์มา" },
  sharedSlip: { en: "Shared slip", th: "สลิปที่แชร์มา" },
  whichOrder: { en: "Which order is it for?", th: "เป็นของออเดอร์ไหน" },
  startOrder: { en: "Start a new order", th: "เริ่มออเดอร์ใหม่" },
  addToDraft: { en: "Add it to a draft", th: "เพิ่มลงในฉบับร่าง" },
  noneOwing: { en: "No order is waiting for money", th: "ไม่มีออเดอร์ที่รอชำระเงิน" },
  noneOwingMatch: {
    en: "No unpaid order matches",
    th: "ไม่พบออเดอร์ค้างชำระที่ตรงกัน",
  },
  searchOwing: { en: "Search unpaid orders", th: "ค้นหาออเดอร์ค้างชำระ" },
  slipWaits: {
    en: "The slip stays on this device until you save or discard it.",
    th: "สลิปจะอยู่ในเครื่องนี้จนกว่าจะบันทึกหรือทิ้ง",
  },
  waiting_one: { en: "1 shared item is waiting", th: "มี 1 รายการที่แชร์มารออยู่" },
  waiting_other: {
    en: "{{count}} shared items are waiting",
    th: "มี {{count}} รายการที่แชร์มารออยู่",
  },
  open: { en: "Open", th: "เปิด" },
})
