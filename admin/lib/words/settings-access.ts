import { defineWords } from "./define"

export const accessWords = defineWords({
  account: { en: "Your account", th: "บัญชีของคุณ" },
  signOut: { en: "Sign out", th: "ออกจากระบบ" },
  changePassword: { en: "Change password", th: "เปลี่ยนรหัสผ่าน" },
  ownPasswordEffect: {
    en: "Your other devices will be signed out.",
    th: "อุปกรณ์เครื่องอื่นของคุณจะออกจากระบบ",
  },
  currentPassword: { en: "Current password", th: "รหัสผ่านปัจจุบัน" },
  newPassword: { en: "New password", th: "รหัสผ่านใหม่" },
  password: { en: "Password", th: "รหัสผ่าน" },
  passwordHint: {
    en: "At least {{min, number}} characters",
    th: "อย่างน้อย {{min, number}} ตัวอักษร",
  },
  passwordChanged: { en: "Password changed", th: "เปลี่ยนรหัสผ่านแล้ว" },
  email: { en: "Email", th: "อีเมล" },
  staff: { en: "Staff accounts", th: "บัญชีพนักงาน" },
  staffCaption: { en: "Who can take orders", th: "ผู้ที่รับออเดอร์ได้" },
  staffPurpose: {
    en: "Staff take orders, confirm payments and see customers. They cannot open Settings.",
    th: "พนักงานรับออเดอร์ ยืนยันการชำระเงิน และดูข้อมูลลูกค้าได้ แต่เข้าหน้าตั้งค่าไม่ได้",
  },
  noStaff: { en: "No staff yet", th: "ยังไม่มีพนักงาน" },
  addStaff: { en: "Add staff", th: "เพิ่มพนักงาน" },
  tellStaff: {
    en: "They sign in with this email and password, so pass both on to them.",
    th: "พนักงานจะใช้อีเมลและรหัสผ่านนี้เข้าสู่ระบบ โปรดแจ้งให้เขาทราบ",
  },
  setPassword: { en: "Set password", th: "ตั้งรหัสผ่าน" },
  staffPasswordEffect: {
    en: "A new password signs {{email}} out on every device.",
    th: "เมื่อตั้งรหัสผ่านใหม่ {{email}} จะออกจากระบบในทุกอุปกรณ์",
  },
  remove: { en: "Remove", th: "นำออก" },
  removeQuestion: { en: "Remove {{name}}?", th: "นำ {{name}} ออกจากร้านหรือไม่" },
  removeWarning: {
    en: "They are signed out at once. The orders that they took stay.",
    th: "พนักงานจะออกจากระบบทันที ออเดอร์ที่เคยรับไว้ยังอยู่ครบ",
  },
  staffRemoved: { en: "Removed from the shop", th: "นำออกจากร้านแล้ว" },
  keys: { en: "Storefront keys", th: "คีย์สำหรับเว็บร้าน" },
  keysCaption: { en: "Share stock with your website", th: "ใช้สต็อกร่วมกับเว็บไซต์" },
  keysPurpose: {
    en: "With a key, your website reads these products and sells from the same stock. A key opens nothing else.",
    th: "เว็บไซต์ของร้านใช้คีย์เพื่ออ่านข้อมูลสินค้าและขายจากสต็อกเดียวกัน คีย์ใช้เข้าถึงข้อมูลอื่นไม่ได้",
  },
  noKeys: { en: "No keys yet", th: "ยังไม่มีคีย์" },
  newKey: { en: "New key", th: "สร้างคีย์ใหม่" },
  createKey: { en: "Create key", th: "สร้างคีย์" },
  keyNameHint: {
    en: "Where it will be used, such as your website's name",
    th: "ใช้ที่ไหน เช่น ชื่อเว็บไซต์ของร้าน",
  },
  unnamedKey: { en: "Unnamed key", th: "คีย์ไม่มีชื่อ" },
  keyShownOnce: {
    en: "Copy this key now. It will not be shown again.",
    th: "คัดลอกคีย์นี้เก็บไว้ตอนนี้ เพราะจะไม่แสดงอีก",
  },
  copyKey: { en: "Copy key", th: "คัดลอกคีย์" },
  keyCopied: { en: "Key copied", th: "คัดลอกคีย์แล้ว" },
  done: { en: "Done", th: "เสร็จสิ้น" },
  revoke: { en: "Revoke", th: "เพิกถอน" },
  revokeQuestion: { en: "Revoke {{name}}?", th: "เพิกถอน {{name}} หรือไม่" },
  revokeWarning: {
    en: "A website that uses this key stops selling at once. This cannot be undone.",
    th: "เว็บไซต์ที่ใช้คีย์นี้จะขายไม่ได้ทันที และนำคีย์กลับมาใช้อีกไม่ได้",
  },
  keyRevoked: { en: "Key revoked", th: "เพิกถอนคีย์แล้ว" },
})
