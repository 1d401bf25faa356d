import { defineWords } from "./define"
import { websiteWords } from "./settings-website"

export const accessWords = defineWords({
  ...websiteWords,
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
})
