import { defineWords } from "./define"

export const signInWords = defineWords({
  title: { en: "Sign in", th: "เข้าสู่ระบบ" },
  tagline: {
    en: "From a chat to a paid order",
    th: "เปลี่ยนแชตให้เป็นออเดอร์",
  },
  email: { en: "Email", th: "อีเมล" },
  password: { en: "Password", th: "รหัสผ่าน" },
  forgot: {
    en: "Forgot your password? Ask the shop owner.",
    th: "ลืมรหัสผ่าน? เจ้าของร้านตั้งรหัสใหม่ให้ได้",
  },
  expired: {
    en: "Your session ended. Sign in again; your drafts are kept.",
    th: "เซสชันหมดอายุ กรุณาเข้าสู่ระบบอีกครั้ง ฉบับร่างยังอยู่ครบ",
  },
  removed: {
    en: "You are no longer a member of this shop.",
    th: "บัญชีของคุณถูกนำออกจากร้านแล้ว",
  },
  server: { en: "Server address", th: "ที่อยู่เซิร์ฟเวอร์" },
  changeServer: { en: "Server: {{host}}", th: "เซิร์ฟเวอร์: {{host}}" },
  badServer: {
    en: "Enter an address such as https://orders.example.com",
    th: "กรอกที่อยู่ เช่น https://orders.example.com",
  },
})
