import { defineWords } from "./define"
import { moveWords } from "./order-moves"
import { replyWords } from "./order-reply"
import { slipWords } from "./order-slips"
import { timelineWords } from "./order-timeline"

const invoice = defineWords({
  invoiceLink: { en: "Invoice link", th: "ลิงก์ใบแจ้งหนี้" },
  openInvoice: { en: "Open the invoice", th: "เปิดใบแจ้งหนี้" },
  copyLink: { en: "Copy link", th: "คัดลอกลิงก์" },
  linkCopied: { en: "Link copied", th: "คัดลอกลิงก์แล้ว" },
  copyMessage: { en: "Copy message", th: "คัดลอกข้อความ" },
  messageCopied: { en: "Message copied", th: "คัดลอกข้อความแล้ว" },
  share: { en: "Share", th: "แชร์" },
  shareQr: { en: "Share QR", th: "แชร์ QR" },
  localLink: {
    en: "This link opens only on the server's computer. Set PUBLIC_URL there so that customers can open it.",
    th: "ลิงก์นี้เปิดได้เฉพาะบนเครื่องเซิร์ฟเวอร์ ตั้งค่า PUBLIC_URL เพื่อให้ลูกค้าเปิดได้",
  },
  noEmail: { en: "No email – share the link", th: "ไม่มีอีเมล – ส่งลิงก์ให้ลูกค้าแทน" },
  emailNotSetUp: {
    en: "Email is not set up – share the link",
    th: "ยังไม่ได้ตั้งค่าอีเมล – ส่งลิงก์ให้ลูกค้าแทน",
  },
  emailNotSent: { en: "No email sent yet", th: "ยังไม่ได้ส่งอีเมล" },
  "email.order_placed.queued": {
    en: "Sending the order email",
    th: "กำลังส่งอีเมลออเดอร์",
  },
  "email.order_placed.sent": { en: "Order email sent", th: "ส่งอีเมลออเดอร์แล้ว" },
  "email.order_placed.failed": {
    en: "Order email failed",
    th: "ส่งอีเมลออเดอร์ไม่สำเร็จ",
  },
  "email.payment_received.queued": {
    en: "Sending the payment email",
    th: "กำลังส่งอีเมลยืนยันการชำระ",
  },
  "email.payment_received.sent": {
    en: "Payment email sent",
    th: "ส่งอีเมลยืนยันการชำระแล้ว",
  },
  "email.payment_received.failed": {
    en: "Payment email failed",
    th: "ส่งอีเมลยืนยันการชำระไม่สำเร็จ",
  },
  emailOutdated: {
    en: "The total or email address has changed since the last email",
    th: "ยอดรวมหรืออีเมลเปลี่ยนไปหลังส่งอีเมลฉบับล่าสุด",
  },
  sendNewEmail: { en: "Send new email", th: "ส่งฉบับใหม่" },
  resend: { en: "Resend email", th: "ส่งอีเมลอีกครั้ง" },
  resent: { en: "Email queued", th: "กำลังส่งอีเมล" },
})

const correction = defineWords({
  correct: { en: "Correct details", th: "แก้ไขข้อมูล" },
  addDetails: { en: "Add details", th: "เพิ่มข้อมูล" },
  lacksAddress: {
    en: "No address yet. The invoice asks the customer for it.",
    th: "ยังไม่มีที่อยู่ รอลูกค้ากรอกในลิงก์",
  },
  lacksPhone: {
    en: "No phone yet. The invoice asks the customer for it.",
    th: "ยังไม่มีเบอร์โทร รอลูกค้ากรอกในลิงก์",
  },
  nothingPasted: {
    en: "That message has no new name, phone or address",
    th: "ข้อความนี้ไม่มีชื่อ เบอร์โทร หรือที่อยู่ใหม่",
  },
  joins: {
    en: "This is {{name}}'s phone. The order joins their history.",
    th: "เบอร์นี้เป็นของ {{name}} ออเดอร์จะอยู่ในประวัติของลูกค้ารายนี้",
  },
  meanwhile: {
    en: "{{part}} was changed meanwhile to: {{value}}",
    th: "ระหว่างนี้มีผู้แก้ไข{{part}}เป็น: {{value}}",
  },
  "part.customer": { en: "Contact", th: "ข้อมูลติดต่อ" },
  "part.address": { en: "Address", th: "ที่อยู่" },
  "part.note": { en: "Note", th: "หมายเหตุ" },
  "part.tracking_no": { en: "Tracking number", th: "เลขพัสดุ" },
})

export const orderWords = defineWords({
  ...invoice,
  ...correction,
  ...moveWords,
  ...replyWords,
  ...slipWords,
  ...timelineWords,
  title: { en: "Order", th: "ออเดอร์" },
  numbered: { en: "Order #{{number}}", th: "ออเดอร์ #{{number}}" },
  expires: {
    en: "Cancels itself if not paid by {{moment}}",
    th: "จะยกเลิกอัตโนมัติหากไม่ชำระภายใน {{moment}}",
  },
  remaining: { en: "{{amount}} remaining", th: "ค้างชำระ {{amount}}" },
  toCollect: {
    en: "{{amount}} to collect in cash",
    th: "เก็บเงินปลายทาง {{amount}}",
  },
  toRefund: {
    en: "The shop owes the customer {{amount}}",
    th: "ร้านต้องคืนเงินลูกค้า {{amount}}",
  },
  unconfirmed: {
    en: "The customer has not confirmed the order yet.",
    th: "ลูกค้ายังไม่ได้กดยืนยันออเดอร์",
  },
  stray: {
    en: "{{amount}} was paid online when the order no longer asked for it. Reference: {{reference}}",
    th: "มียอดชำระออนไลน์ {{amount}} เข้ามาหลังจากออเดอร์เลิกเรียกเก็บแล้ว เลขอ้างอิง: {{reference}}",
  },
  retired: {
    en: "“{{method}}” is no longer in use, so the invoice shows no way to pay. Edit the order, or give the customer another account.",
    th: "ร้านเลิกใช้ “{{method}}” แล้ว ใบแจ้งหนี้จึงไม่มีช่องทางชำระ โปรดแก้ไขออเดอร์หรือแจ้งบัญชีอื่นให้ลูกค้า",
  },
  cameBack: { en: "{{count}} returned", th: "รับคืนแล้ว {{count}} ชิ้น" },
  items: { en: "Items", th: "รายการสินค้า" },
  edit: { en: "Edit order", th: "แก้ไขออเดอร์" },
  customer: { en: "Customer", th: "ลูกค้า" },
  call: { en: "Call {{name}}", th: "โทรหา {{name}}" },
  mail: { en: "Email {{name}}", th: "ส่งอีเมลถึง {{name}}" },
  unverified: {
    en: "Matched to a saved customer by phone alone. Check that it is the same person.",
    th: "จับคู่กับลูกค้าเดิมจากเบอร์โทรเท่านั้น โปรดตรวจว่าเป็นคนเดียวกัน",
  },
  noPhone: { en: "No phone", th: "ไม่มีเบอร์โทร" },
  toPack: { en: "To pack", th: "รายการที่ต้องแพ็ก" },
  shipping: { en: "Delivery", th: "การจัดส่ง" },
  pickup: { en: "Pickup", th: "รับสินค้าเอง" },
  followParcel: { en: "Follow the parcel", th: "ติดตามพัสดุ" },
  address: { en: "Deliver to", th: "ที่อยู่จัดส่ง" },
  copyAddress: { en: "Copy address", th: "คัดลอกที่อยู่" },
  addressCopied: { en: "Address copied", th: "คัดลอกที่อยู่แล้ว" },
  delivery: { en: "Delivery method", th: "วิธีจัดส่ง" },
  payment: { en: "Payment method", th: "วิธีชำระเงิน" },
  staffNote: { en: "Note for staff", th: "หมายเหตุภายในร้าน" },
  tracking: { en: "Tracking number", th: "เลขพัสดุ" },
  trackingHint: {
    en: "The customer sees it on the invoice.",
    th: "ลูกค้าจะเห็นเลขนี้ในใบแจ้งหนี้",
  },
  copyTracking: { en: "Copy tracking number", th: "คัดลอกเลขพัสดุ" },
  trackingCopied: { en: "Tracking number copied", th: "คัดลอกเลขพัสดุแล้ว" },
})
