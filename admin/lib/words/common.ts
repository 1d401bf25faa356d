import { defineWords } from "./define"

export const commonWords = defineWords({
  appName: { en: "Chat Orders", th: "Chat Orders" },
  back: { en: "Back", th: "ย้อนกลับ" },
  close: { en: "Close", th: "ปิด" },
  cancel: { en: "Cancel", th: "ยกเลิก" },
  save: { en: "Save", th: "บันทึก" },
  saved: { en: "Saved", th: "บันทึกแล้ว" },
  edit: { en: "Edit", th: "แก้ไข" },
  delete: { en: "Delete", th: "ลบ" },
  retry: { en: "Retry", th: "ลองอีกครั้ง" },
  all: { en: "All", th: "ทั้งหมด" },
  optional: { en: "Optional", th: "ไม่บังคับ" },
  loading: { en: "Loading", th: "กำลังโหลด" },
  clearSearch: { en: "Clear search", th: "ล้างคำค้นหา" },
  showPassword: { en: "Show password", th: "แสดงรหัสผ่าน" },
  hidePassword: { en: "Hide password", th: "ซ่อนรหัสผ่าน" },
  items_one: { en: "{{count}} item", th: "{{count}} ชิ้น" },
  items_other: { en: "{{count}} items", th: "{{count}} ชิ้น" },
  offline: { en: "Offline", th: "ออฟไลน์" },
  connect: { en: "Connect to the internet", th: "กรุณาเชื่อมต่ออินเทอร์เน็ต" },
  timedOut: {
    en: "The server took too long to answer",
    th: "เซิร์ฟเวอร์ตอบช้าเกินไป",
  },
  unreachable: {
    en: "Could not reach the server",
    th: "เชื่อมต่อเซิร์ฟเวอร์ไม่ได้",
  },
  wentWrong: { en: "Something went wrong", th: "เกิดข้อผิดพลาด" },
  notRefreshed: {
    en: "Could not refresh, so this may be out of date",
    th: "โหลดข้อมูลล่าสุดไม่ได้ ข้อมูลนี้อาจไม่เป็นปัจจุบัน",
  },
  noApp: {
    en: "No app on this device can open that",
    th: "ไม่มีแอปในเครื่องที่เปิดรายการนี้ได้",
  },
  copyFailed: {
    en: "Could not copy. Select the text and copy it instead",
    th: "คัดลอกไม่ได้ กรุณาเลือกข้อความแล้วคัดลอกเอง",
  },
  unreadablePicture: {
    en: "Could not read that picture. Choose a JPEG or PNG",
    th: "อ่านรูปนี้ไม่ได้ กรุณาเลือกไฟล์ JPEG หรือ PNG",
  },
  discardQuestion: {
    en: "Discard your changes?",
    th: "ทิ้งข้อมูลที่แก้ไขไว้หรือไม่",
  },
  overrule: {
    en: "Save again to replace it with yours.",
    th: "กดบันทึกอีกครั้งเพื่อใช้ข้อมูลของคุณแทน",
  },
  discard: { en: "Discard", th: "ทิ้งข้อมูล" },
  keepEditing: { en: "Keep editing", th: "แก้ไขต่อ" },
  facebook: { en: "Facebook", th: "Facebook" },
  line: { en: "LINE", th: "LINE" },
  instagram: { en: "Instagram", th: "Instagram" },
  other: { en: "Other", th: "อื่น ๆ" },
})
