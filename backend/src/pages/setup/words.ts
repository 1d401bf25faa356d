import { limits } from "@chat-orders/common/rules/limits"
import type { Language } from "@chat-orders/common/words/language"

const en = {
  title: "Set up your shop",
  welcome:
    "Welcome! One short form, and you can start taking orders from your chats.",
  shop: "Your shop",
  shop_name: "Shop name",
  shopNameHint: "Customers see it on invoices and in emails.",
  currency: "Currency",
  currencyHint: "It is fixed once you add a product or a fee.",
  country: "Country",
  time_zone: "Time zone",
  language: "Language of invoices and emails",
  owner: "Your owner account",
  name: "Your name",
  email: "Email",
  emailHint:
    "You sign in with it. Customers also see it and reply to it, until you change that in Settings.",
  password: "Password",
  passwordHint: `At least ${limits.passwordMinLength} characters.`,
  create: "Create shop",
  next: "Next, sign in with this email and password.",
  check:
    "The shop is not created yet. Check the marked fields, and enter the password again.",
  spent: "This link was used or has expired",
  spentIfDone: "If your shop is already set up, sign in to it.",
  signIn: "Go to sign in",
  spentIfNot:
    "If not, restart the server, which prints a new link. Its add-shop command prints one too.",
}

const th: typeof en = {
  title: "ตั้งค่าร้านของคุณ",
  welcome: "ยินดีต้อนรับ! กรอกแบบฟอร์มสั้น ๆ นี้ แล้วเริ่มรับออเดอร์จากแชตได้เลย",
  shop: "ร้านของคุณ",
  shop_name: "ชื่อร้าน",
  shopNameHint: "ลูกค้าจะเห็นชื่อนี้ในใบแจ้งหนี้และอีเมล",
  currency: "สกุลเงิน",
  currencyHint: "เปลี่ยนไม่ได้เมื่อเพิ่มสินค้าหรือค่าส่งแล้ว",
  country: "ประเทศ",
  time_zone: "เขตเวลา",
  language: "ภาษาของใบแจ้งหนี้และอีเมล",
  owner: "บัญชีเจ้าของร้าน",
  name: "ชื่อของคุณ",
  email: "อีเมล",
  emailHint: "ใช้เข้าสู่ระบบ และเป็นอีเมลที่ลูกค้าใช้ติดต่อร้าน จนกว่าจะเปลี่ยนในหน้าตั้งค่า",
  password: "รหัสผ่าน",
  passwordHint: `อย่างน้อย ${limits.passwordMinLength} ตัวอักษร`,
  create: "สร้างร้าน",
  next: "จากนั้นเข้าสู่ระบบด้วยอีเมลและรหัสผ่านนี้",
  check: "ยังไม่ได้สร้างร้าน โปรดตรวจสอบช่องที่แจ้งไว้ แล้วกรอกรหัสผ่านอีกครั้ง",
  spent: "ลิงก์นี้ถูกใช้แล้วหรือหมดอายุ",
  spentIfDone: "หากตั้งค่าร้านเรียบร้อยแล้ว เข้าสู่ระบบได้เลย",
  signIn: "ไปหน้าเข้าสู่ระบบ",
  spentIfNot: "หากยังไม่ได้ตั้งค่า ให้เริ่มเซิร์ฟเวอร์ใหม่หรือใช้คำสั่ง add-shop เพื่อรับลิงก์ใหม่",
}

export const setupWords: Record<Language, typeof en> = { en, th }
