import { defineWords } from "./define"

export const methodWords = defineWords({
  delivery: { en: "Delivery methods", th: "วิธีจัดส่ง" },
  deliveryCaption: { en: "Couriers and their fees", th: "ขนส่งและค่าส่ง" },
  noDelivery: { en: "No delivery methods yet", th: "ยังไม่มีวิธีจัดส่ง" },
  addDelivery: { en: "Add delivery method", th: "เพิ่มวิธีจัดส่ง" },
  editDelivery: { en: "Edit delivery method", th: "แก้ไขวิธีจัดส่ง" },
  deliveryExample: {
    en: "EMS, Flash…",
    th: "EMS, Flash…",
  },
  fee: { en: "Fee ({{currency}})", th: "ค่าส่ง ({{currency}})" },
  feeHint: { en: "Enter 0 for free delivery", th: "กรอก 0 หากส่งฟรี" },
  pickup: { en: "Customer picks up", th: "ลูกค้ามารับเอง" },
  pickupHint: { en: "Orders need no address", th: "ออเดอร์ไม่ต้องมีที่อยู่จัดส่ง" },
  methodsPurpose: {
    en: "Staff choose from the active methods when they place an order.",
    th: "พนักงานจะเลือกได้เฉพาะวิธีที่เปิดใช้งานเมื่อสร้างออเดอร์",
  },
  methodInUse: {
    en: "Orders use this method, so it cannot be deleted. Switch it off in the list to stop offering it.",
    th: "มีออเดอร์ใช้วิธีนี้อยู่จึงลบไม่ได้ หากไม่ต้องการใช้แล้ว ให้ปิดสวิตช์ในหน้ารายการ",
  },
  deleteMethod: { en: "Delete method", th: "ลบวิธีนี้" },
  deleteMethodWarning: {
    en: "No order uses this method. Deleting it cannot be undone.",
    th: "ยังไม่มีออเดอร์ใช้วิธีนี้ เมื่อลบแล้วจะกู้คืนไม่ได้",
  },
  methodGone: { en: "This method no longer exists", th: "ไม่มีวิธีนี้แล้ว" },
  methodDeleted: { en: "Method deleted", th: "ลบแล้ว" },
  payment: { en: "Payment methods", th: "วิธีชำระเงิน" },
  paymentCaption: {
    en: "Transfer, PromptPay, online, cash on delivery",
    th: "โอนเงิน พร้อมเพย์ ออนไลน์ ปลายทาง",
  },
  noPayment: { en: "No payment methods yet", th: "ยังไม่มีวิธีชำระเงิน" },
  addPayment: { en: "Add payment method", th: "เพิ่มวิธีชำระเงิน" },
  editPayment: { en: "Edit payment method", th: "แก้ไขวิธีชำระเงิน" },
  kind: { en: "Kind of payment", th: "ประเภทการชำระเงิน" },
  bank_transfer: { en: "Bank transfer", th: "โอนเงินผ่านธนาคาร" },
  online: { en: "Online card or wallet", th: "บัตรหรือวอลเล็ตออนไลน์" },
  cash_on_delivery: { en: "Cash on delivery", th: "เก็บเงินปลายทาง" },
  cashHint: {
    en: "These orders ship before they are paid. Mark each as collected when the courier pays you.",
    th: "ออเดอร์จะส่งได้ก่อนชำระเงิน เมื่อขนส่งโอนเงินให้ร้านแล้ว ให้บันทึกรับเงินที่ออเดอร์นั้น",
  },
  retireQuestion: { en: "Switch off {{name}}?", th: "ปิดใช้ {{name}} หรือไม่" },
  retire: { en: "Switch off", th: "ปิดใช้งาน" },
  shipsUnpaid: {
    en: "They can then ship before they are paid",
    th: "ออเดอร์เหล่านี้จะส่งได้ก่อนชำระเงิน",
  },
  noReplacement: { en: "None for now", th: "ยังไม่เลือก" },
  noReplacementHint: {
    en: "Their invoices tell the customer to ask the shop how to pay",
    th: "ใบแจ้งหนี้จะแจ้งให้ลูกค้าสอบถามวิธีชำระเงินจากร้าน",
  },
  notOffered: { en: "Not offered", th: "ยังใช้ไม่ได้" },
  noProvider: {
    en: "Online payment is not offered, because no payment provider is connected. Whoever runs your server can connect one.",
    th: "ยังรับชำระออนไลน์ไม่ได้ เพราะยังไม่ได้เชื่อมต่อผู้ให้บริการรับชำระเงิน โปรดแจ้งผู้ดูแลเซิร์ฟเวอร์ของร้าน",
  },
  label: { en: "Label", th: "ชื่อที่แสดง" },
  labelHint: {
    en: "Staff and customers see this name",
    th: "พนักงานและลูกค้าจะเห็นชื่อนี้",
  },
  bankAccount: { en: "Bank account", th: "บัญชีธนาคาร" },
  bank: { en: "Bank", th: "ธนาคาร" },
  accountName: { en: "Account name", th: "ชื่อบัญชี" },
  accountNumber: { en: "Account number", th: "เลขที่บัญชี" },
  promptPay: { en: "PromptPay", th: "พร้อมเพย์" },
  promptPayId: { en: "PromptPay ID", th: "หมายเลขพร้อมเพย์" },
  promptPayHint: {
    en: "A mobile number, or a national, tax or e-wallet ID. Invoices then show a QR for the exact amount, and the bank account may stay empty.",
    th: "เบอร์มือถือ เลขบัตรประชาชน เลขผู้เสียภาษี หรือเลข e-Wallet ใบแจ้งหนี้จะมี QR ตามยอดที่ต้องจ่าย และเว้นบัญชีธนาคารว่างไว้ได้",
  },
  testQr: { en: "Test QR", th: "QR ทดสอบ" },
  testQrSteps: {
    en: "Scan this in your banking app, or open a screenshot of it there. Check that the recipient's name is yours. There is no need to pay.",
    th: "สแกนด้วยแอปธนาคาร หรือแคปหน้าจอแล้วเปิดในแอปธนาคาร จากนั้นตรวจว่าชื่อผู้รับเงินถูกต้อง โดยไม่ต้องโอนจริง",
  },
})
