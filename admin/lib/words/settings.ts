import { defineWords } from "./define"
import { accessWords } from "./settings-access"
import { methodWords } from "./settings-methods"

export const settingsWords = defineWords({
  ...accessWords,
  ...methodWords,
  title: { en: "Settings", th: "ตั้งค่า" },
  ownersOnly: {
    en: "Settings are for the shop owner",
    th: "หน้าตั้งค่าสำหรับเจ้าของร้านเท่านั้น",
  },
  askOwner: {
    en: "Ask the owner to change products, delivery or payment.",
    th: "หากต้องการแก้ไขสินค้า วิธีจัดส่ง หรือวิธีชำระเงิน โปรดแจ้งเจ้าของร้าน",
  },
  selling: { en: "Selling", th: "การขาย" },
  shop: { en: "Shop", th: "ร้านค้า" },
  productsCaption: {
    en: "Prices, stock and import",
    th: "ราคา สต็อก และการนำเข้า",
  },
  nextDelivery: {
    en: "Next step: add a delivery method",
    th: "ขั้นต่อไป: เพิ่มวิธีจัดส่ง",
  },
  nextPayment: {
    en: "Next step: add a payment method",
    th: "ขั้นต่อไป: เพิ่มวิธีชำระเงิน",
  },
  nextProducts: {
    en: "Next step: add or import products",
    th: "ขั้นต่อไป: เพิ่มหรือนำเข้าสินค้า",
  },
  setUp: { en: "Set up", th: "ตั้งค่าเลย" },
  name: { en: "Name", th: "ชื่อ" },
  inactive: { en: "Inactive", th: "ปิดใช้งาน" },
  deleteQuestion: { en: "Delete {{name}}?", th: "ลบ {{name}} หรือไม่" },
  choosePicture: { en: "Choose picture", th: "เลือกรูป" },
  removePicture: { en: "Remove", th: "นำรูปออก" },
  limit: { en: "Time limit on unpaid orders", th: "กำหนดเวลาชำระเงิน" },
  limitEffect: {
    en: "An order still unpaid after this time is cancelled and its stock released, unless a transfer awaits review. A new limit applies only to new orders.",
    th: "ออเดอร์ที่ไม่ชำระภายในเวลานี้จะถูกยกเลิกและคืนสต็อก ยกเว้นออเดอร์ที่รอตรวจสอบยอดโอน เวลาที่ตั้งใหม่มีผลกับออเดอร์ใหม่เท่านั้น",
  },
  noLimit: { en: "No limit", th: "ไม่กำหนด" },
  minutes_one: { en: "{{count}} minute", th: "{{count}} นาที" },
  minutes_other: { en: "{{count}} minutes", th: "{{count}} นาที" },
  hours_one: { en: "{{count}} hour", th: "{{count}} ชั่วโมง" },
  hours_other: { en: "{{count}} hours", th: "{{count}} ชั่วโมง" },
  days_one: { en: "{{count}} day", th: "{{count}} วัน" },
  days_other: { en: "{{count}} days", th: "{{count}} วัน" },
  profile: { en: "Shop profile", th: "ข้อมูลร้าน" },
  shownToCustomers: {
    en: "On invoices and emails",
    th: "แสดงในใบแจ้งหนี้และอีเมล",
  },
  logo: { en: "Logo", th: "โลโก้" },
  shopName: { en: "Shop name", th: "ชื่อร้าน" },
  contactEmail: { en: "Contact email", th: "อีเมลติดต่อ" },
  contactEmailHint: {
    en: "Customers' replies go here",
    th: "อีเมลที่ลูกค้าตอบกลับจะส่งมาที่นี่",
  },
  contactPhone: { en: "Contact phone", th: "เบอร์โทรติดต่อ" },
  language: { en: "Language", th: "ภาษา" },
  region: { en: "Region", th: "ประเทศและสกุลเงิน" },
  country: { en: "Country", th: "ประเทศ" },
  countryHint: {
    en: "Used to read local phone numbers",
    th: "ใช้อ่านเบอร์โทรในประเทศ",
  },
  time_zone: { en: "Time zone", th: "เขตเวลา" },
  time_zoneHint: {
    en: "Order and transfer times are in this zone",
    th: "ใช้กับเวลาของออเดอร์และการโอนเงิน",
  },
  search: { en: "Search", th: "ค้นหา" },
  noMatch: {
    en: "Nothing matches. Try fewer letters",
    th: "ไม่พบรายการ ลองพิมพ์ให้สั้นลง",
  },
  searchForMore: { en: "Search to find the rest", th: "พิมพ์ค้นหาเพื่อดูรายการอื่น" },
  currency: { en: "Currency", th: "สกุลเงิน" },
  currencyHint: {
    en: "Fixed once the shop has products, fees or PromptPay",
    th: "เปลี่ยนไม่ได้เมื่อร้านมีสินค้า ค่าส่ง หรือพร้อมเพย์แล้ว",
  },
})
