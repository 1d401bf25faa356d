import { defineWords } from "./define"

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
  resend: { en: "Resend email", th: "ส่งอีเมลอีกครั้ง" },
  resent: { en: "Email queued", th: "กำลังส่งอีเมล" },
})

/** The reply that staff paste into the chat. */
const reply = defineWords({
  replyOpening: {
    en: "Thank you, {{name}}! Here is your order #{{number}}",
    th: "ขอบคุณที่สั่งซื้อ สรุปออเดอร์ #{{number}} ของ {{name}}",
  },
  replyPay: {
    en: "Check your order and pay here:",
    th: "ตรวจสอบรายการและชำระเงินได้ที่",
  },
  replyPayBy: {
    en: "Check your order and pay by {{moment}}:",
    th: "ตรวจสอบรายการและชำระเงินภายใน {{moment}} ได้ที่",
  },
  replyFollow: { en: "Follow your order here:", th: "ติดตามออเดอร์ได้ที่" },
})

const transfer = defineWords({
  transferToReview: { en: "Transfer to review", th: "ยอดโอนที่รอตรวจสอบ" },
  transfers: { en: "Transfers", th: "การแจ้งโอน" },
  transferred: { en: "Transferred", th: "ยอดที่แจ้งโอน" },
  orderTotal: { en: "Order total {{total}}", th: "ยอดออเดอร์ {{total}}" },
  "notice.accepted": { en: "Accepted", th: "ยืนยันแล้ว" },
  "notice.rejected": { en: "Rejected", th: "ปฏิเสธแล้ว" },
  "notice.pending": { en: "Not reviewed", th: "ไม่ได้ตรวจสอบ" },
  short: {
    en: "{{difference}} less than the total",
    th: "น้อยกว่ายอดรวม {{difference}}",
  },
  over: {
    en: "{{difference}} more than the total",
    th: "มากกว่ายอดรวม {{difference}}",
  },
  reused: {
    en: "This slip was already used on #{{number}}",
    th: "สลิปนี้เคยใช้แล้วกับ #{{number}}",
  },
  checkBank: {
    en: "Check that the money is in your bank account before you confirm.",
    th: "ตรวจสอบว่าเงินเข้าบัญชีแล้วก่อนกดยืนยัน",
  },
  slip: { en: "Transfer slip", th: "สลิปโอนเงิน" },
  noSlip: { en: "No slip", th: "ไม่มีสลิป" },
  enlargeSlip: { en: "Enlarge the slip", th: "ขยายสลิป" },
  zoomIn: { en: "Zoom in", th: "ซูมเข้า" },
  zoomOut: { en: "Zoom out", th: "ซูมออก" },
  confirm: { en: "Confirm payment", th: "ยืนยันการชำระ" },
  confirmed: { en: "Payment confirmed", th: "ยืนยันการชำระแล้ว" },
  confirmQuestion: { en: "Confirm this payment?", th: "ยืนยันการชำระนี้หรือไม่" },
  confirmAnyway: { en: "Confirm anyway", th: "ยืนยันตามนี้" },
  confirmFinal: {
    en: "The customer reported {{amount}} for a total of {{total}}. A paid order cannot be changed or cancelled.",
    th: "ลูกค้าแจ้งโอน {{amount}} จากยอดรวม {{total}} ออเดอร์ที่ชำระแล้วจะแก้ไขหรือยกเลิกไม่ได้",
  },
  reject: { en: "Reject", th: "ปฏิเสธ" },
  rejectTitle: { en: "Reject this transfer", th: "ปฏิเสธการแจ้งโอน" },
  rejected: { en: "Transfer rejected", th: "ปฏิเสธการแจ้งโอนแล้ว" },
  reason: { en: "Reason", th: "เหตุผล" },
  reasonHint: {
    en: "The customer sees this on the invoice and can report again.",
    th: "ลูกค้าจะเห็นข้อความนี้ในใบแจ้งหนี้ และแจ้งโอนใหม่ได้",
  },
  enterSlip: { en: "Enter a slip from chat", th: "บันทึกสลิปจากแชต" },
  chooseSlip: { en: "Choose the slip", th: "เลือกรูปสลิป" },
  removeSlip: { en: "Remove the slip", th: "เอาสลิปออก" },
  amount: { en: "Amount", th: "จำนวนเงิน" },
  paidAt: { en: "Transfer time", th: "เวลาที่โอน" },
  note: { en: "Note", th: "หมายเหตุ" },
  saveTransfer: { en: "Save transfer", th: "บันทึกการโอน" },
  stray: {
    en: "{{amount}} was paid online but did not pay this order. Refund it or settle it with the customer. Reference: {{reference}}",
    th: "มียอดชำระออนไลน์ {{amount}} ที่ไม่ได้นำมาชำระออเดอร์นี้ กรุณาคืนเงินหรือตกลงกับลูกค้า เลขอ้างอิง: {{reference}}",
  },
})

const timeline = defineWords({
  timeline: { en: "Timeline", th: "ประวัติออเดอร์" },
  "event.placed": { en: "Order placed", th: "สร้างออเดอร์" },
  "event.edited": { en: "Order edited", th: "แก้ไขออเดอร์" },
  "event.transfer_reported": { en: "Transfer reported", th: "แจ้งโอนเงิน" },
  "event.payment_confirmed": { en: "Transfer accepted", th: "ยืนยันยอดโอน" },
  "event.payment_rejected": { en: "Transfer not accepted", th: "ปฏิเสธยอดโอน" },
  "event.paid_online": { en: "Paid online", th: "ชำระออนไลน์" },
  "event.shipped": { en: "Order shipped", th: "จัดส่งสินค้า" },
  "event.cancelled": { en: "Order cancelled", th: "ยกเลิกออเดอร์" },
  "event.expired": {
    en: "Cancelled: not paid in time",
    th: "ยกเลิกเพราะเลยกำหนดชำระ",
  },
  "event.email_resent": { en: "Email sent again", th: "ส่งอีเมลอีกครั้ง" },
  "event.stray_payment": {
    en: "Unexpected online payment",
    th: "มียอดชำระออนไลน์ที่ไม่ได้ใช้",
  },
  "actor.member": { en: "Staff", th: "พนักงาน" },
  "actor.customer": { en: "Customer", th: "ลูกค้า" },
  "actor.system": { en: "Automatic", th: "อัตโนมัติ" },
})

export const orderWords = defineWords({
  ...invoice,
  ...reply,
  ...transfer,
  ...timeline,
  title: { en: "Order", th: "ออเดอร์" },
  numbered: { en: "Order #{{number}}", th: "ออเดอร์ #{{number}}" },
  expires: {
    en: "Cancels itself if not paid by {{moment}}",
    th: "จะยกเลิกอัตโนมัติหากไม่ชำระภายใน {{moment}}",
  },
  items: { en: "Items", th: "รายการสินค้า" },
  edit: { en: "Edit order", th: "แก้ไขออเดอร์" },
  customer: { en: "Customer", th: "ลูกค้า" },
  call: { en: "Call {{name}}", th: "โทรหา {{name}}" },
  mail: { en: "Email {{name}}", th: "ส่งอีเมลถึง {{name}}" },
  address: { en: "Deliver to", th: "ที่อยู่จัดส่ง" },
  copyAddress: { en: "Copy address", th: "คัดลอกที่อยู่" },
  addressCopied: { en: "Address copied", th: "คัดลอกที่อยู่แล้ว" },
  delivery: { en: "Delivery method", th: "วิธีจัดส่ง" },
  payment: { en: "Payment method", th: "วิธีชำระเงิน" },
  staffNote: { en: "Note for staff", th: "หมายเหตุภายในร้าน" },
  ship: { en: "Mark shipped", th: "บันทึกการจัดส่ง" },
  shipped: { en: "Marked as shipped", th: "บันทึกการจัดส่งแล้ว" },
  tracking: { en: "Tracking number", th: "เลขพัสดุ" },
  trackingHint: {
    en: "The customer sees it on the invoice.",
    th: "ลูกค้าจะเห็นเลขนี้ในใบแจ้งหนี้",
  },
  copyTracking: { en: "Copy tracking number", th: "คัดลอกเลขพัสดุ" },
  trackingCopied: { en: "Tracking number copied", th: "คัดลอกเลขพัสดุแล้ว" },
  cancel: { en: "Cancel order", th: "ยกเลิกออเดอร์" },
  cancelQuestion: {
    en: "Cancel order #{{number}}?",
    th: "ยกเลิกออเดอร์ #{{number}} หรือไม่",
  },
  cancelMeans: {
    en: "Its stock is released and its invoice can no longer be paid. This cannot be undone.",
    th: "สินค้าที่จองไว้จะคืนเข้าสต็อก และลูกค้าจะชำระเงินไม่ได้อีก ยกเลิกแล้วย้อนกลับไม่ได้",
  },
  cancelWithTransfer: {
    en: "The customer has reported a transfer. If the money arrived, you will need to refund it.",
    th: "ลูกค้าแจ้งโอนเงินแล้ว หากเงินเข้าบัญชี ร้านต้องคืนเงินให้ลูกค้าเอง",
  },
  keep: { en: "Keep order", th: "เก็บออเดอร์ไว้" },
  cancelled: { en: "Cancelled and stock released", th: "ยกเลิกและคืนสต็อกแล้ว" },
})
