import type { Wording } from "@chat-orders/common/words/language"
import { formWords } from "./form-words"
import { outcomeWords } from "./outcome-words"

export const invoiceWords = {
  ...formWords,
  ...outcomeWords,

  invoice: { en: "Invoice", th: "ใบแจ้งหนี้" },
  order: { en: "Order", th: "ออเดอร์" },
  preview: {
    en: "Open to check your order and its payment.",
    th: "เปิดเพื่อตรวจสอบรายการและการชำระเงิน",
  },
  languageName: { en: "English", th: "ไทย" },
  copy: { en: "Copy", th: "คัดลอก" },
  copied: { en: "Copied", th: "คัดลอกแล้ว" },
  changed: { en: "This order has changed.", th: "ออเดอร์นี้มีการเปลี่ยนแปลง" },
  seeLatest: { en: "See the latest", th: "ดูข้อมูลล่าสุด" },
  demo: {
    en: "Demo shop. Do not pay real money.",
    th: "ร้านตัวอย่าง โปรดอย่าโอนเงินจริง",
  },

  amountDue: { en: "Amount due", th: "ยอดที่ต้องชำระ" },
  leftToPay: { en: "Left to pay", th: "ยอดคงเหลือที่ต้องชำระ" },
  paidSoFar: { en: "The shop has received {}", th: "ร้านได้รับแล้ว {}" },
  shippedOwing: {
    en: "Your order has left the shop, and this is still to be paid.",
    th: "ร้านส่งมอบสินค้าแล้ว และยังมียอดนี้ค้างชำระ",
  },
  seeItems: { en: "Check your order", th: "ดูรายการสินค้า" },
  payBy: { en: "Pay by", th: "ชำระภายใน" },
  orCancelled: {
    en: "After that, the order is cancelled.",
    th: "หากเลยกำหนด ออเดอร์จะถูกยกเลิก",
  },
  promptPay: { en: "PromptPay", th: "พร้อมเพย์" },
  qr: { en: "PromptPay QR for", th: "QR พร้อมเพย์ ยอด" },
  saveQr: { en: "Save QR", th: "บันทึก QR" },
  samePhone: {
    en: "On this phone? Save or screenshot the QR, then pick it from Scan in your bank's app.",
    th: "จ่ายด้วยเครื่องนี้: บันทึกหรือแคปหน้าจอ QR แล้วเลือกรูปจากเมนูสแกนในแอปธนาคาร",
  },
  showLarge: { en: "Enlarge", th: "ขยาย QR" },
  screenshot: { en: "Take a screenshot now", th: "แคปหน้าจอนี้ได้เลย" },
  thenScan: {
    en: "Or press and hold the QR to save it. Then pick that picture from Scan in your bank's app.",
    th: "หรือกดค้างที่ QR เพื่อบันทึก แล้วเลือกรูปจากเมนูสแกนในแอปธนาคาร",
  },
  done: { en: "Done", th: "เรียบร้อย" },
  transferTo: { en: "Transfer to", th: "โอนเข้าบัญชี" },
  orTransferTo: { en: "Or transfer to", th: "หรือโอนเข้าบัญชี" },
  bank: { en: "Bank", th: "ธนาคาร" },
  accountName: { en: "Account name", th: "ชื่อบัญชี" },
  accountNumber: { en: "Account number", th: "เลขที่บัญชี" },
  alreadyPaid: { en: "I have paid", th: "แจ้งโอนเงิน" },
  detailsAfter: {
    en: "Once you have paid, send your slip and your details below.",
    th: "หลังโอน โปรดส่งสลิปและข้อมูลผู้รับด้านล่าง",
  },
  retired: {
    en: "The shop no longer takes payment this way. Ask in the chat how to pay.",
    th: "ร้านปิดช่องทางชำระเงินนี้แล้ว โปรดสอบถามช่องทางอื่นกับร้าน",
  },

  cashOnDelivery: { en: "Cash on delivery", th: "เก็บเงินปลายทาง" },
  atDoor: { en: "To pay on delivery", th: "ยอดชำระเมื่อได้รับพัสดุ" },
  atCounter: { en: "To pay at pickup", th: "ยอดชำระเมื่อมารับสินค้า" },
  confirmOrder: { en: "Confirm order", th: "ยืนยันออเดอร์" },
  payLater: {
    en: "There is nothing to pay until you get your order.",
    th: "ยังไม่ต้องโอน ชำระเมื่อได้รับสินค้า",
  },

  payNow: { en: "Pay now", th: "ชำระเงิน" },
  payElsewhere: {
    en: "You will pay on the payment provider's page, then come back here.",
    th: "ระบบจะพาไปชำระที่หน้าของผู้ให้บริการ และกลับมาที่หน้านี้",
  },
  onlineOff: {
    en: "Online payment is not available now. Ask the shop for another way to pay.",
    th: "ขณะนี้ยังชำระออนไลน์ไม่ได้ โปรดสอบถามช่องทางอื่นกับร้าน",
  },
  declined: {
    en: "Your last payment did not go through. You can try again.",
    th: "การชำระเงินครั้งล่าสุดไม่สำเร็จ ลองใหม่ได้อีกครั้ง",
  },
  outdated: {
    en: "Your last payment was not taken, and this order has changed. Check it before you pay.",
    th: "ยังไม่มีการตัดเงิน และออเดอร์นี้มีการเปลี่ยนแปลง โปรดตรวจสอบก่อนชำระ",
  },
  uncounted: {
    en: "An online payment arrived in another currency. Contact the shop before you pay more.",
    th: "มียอดชำระออนไลน์เข้ามาเป็นสกุลเงินอื่น โปรดติดต่อร้านก่อนชำระเพิ่ม",
  },

  items: { en: "Your order", th: "รายการสินค้า" },
  returnedQty: { en: "{} returned", th: "คืนแล้ว {} ชิ้น" },
  deliverTo: { en: "Deliver to", th: "ที่อยู่จัดส่ง" },
  pickupBy: { en: "Pickup by", th: "ผู้มารับสินค้า" },
  notGiven: { en: "Not given yet.", th: "ยังไม่ได้ระบุ" },
  fillIn: { en: "Fill it in", th: "กรอกข้อมูล" },
  deliveryMethod: { en: "Delivery by", th: "วิธีจัดส่ง" },
  paymentMethod: { en: "Payment by", th: "วิธีชำระเงิน" },
  questions: {
    en: "Questions? Reply in the chat, or contact the shop.",
    th: "มีคำถาม? ทักแชตหรือติดต่อร้านได้เลย",
  },

  missingTitle: { en: "We cannot find this order", th: "ไม่พบออเดอร์นี้" },
  missingText: {
    en: "The link may be cut short or out of date. Ask the shop to send it again.",
    th: "ลิงก์อาจไม่ครบหรือถูกเปลี่ยนแล้ว โปรดขอลิงก์ใหม่จากร้าน",
  },
  downTitle: { en: "This page cannot open right now", th: "ยังเปิดหน้านี้ไม่ได้" },
  downText: {
    en: "Your order is safe. Try again in a few minutes.",
    th: "ออเดอร์ของคุณยังอยู่ครบ โปรดลองใหม่ในอีกสักครู่",
  },
  tryAgain: { en: "Try again", th: "ลองอีกครั้ง" },
} satisfies Record<string, Wording>
