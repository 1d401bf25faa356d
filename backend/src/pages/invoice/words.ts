import type { Wording } from "@chat-orders/common/words/language"

export const invoiceWords = {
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
  transferTo: { en: "Transfer to", th: "โอนเข้าบัญชี" },
  orTransferTo: { en: "Or transfer to", th: "หรือโอนเข้าบัญชี" },
  bank: { en: "Bank", th: "ธนาคาร" },
  accountName: { en: "Account name", th: "ชื่อบัญชี" },
  accountNumber: { en: "Account number", th: "เลขที่บัญชี" },
  alreadyPaid: { en: "I have paid", th: "แจ้งโอนเงิน" },

  payNow: { en: "Pay now", th: "ชำระเงิน" },
  payElsewhere: {
    en: "You will pay on the payment provider's page, then come back here.",
    th: "ระบบจะพาไปชำระที่หน้าของผู้ให้บริการ แล้วกลับมาที่หน้านี้",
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
    en: "Your last payment was not taken, and the shop has changed this order. Check it before you pay.",
    th: "ยังไม่มีการตัดเงิน และร้านได้แก้ไขออเดอร์นี้ โปรดตรวจสอบก่อนชำระ",
  },
  stray: {
    en: "An online payment arrived that this order could not take. Contact the shop about it before you pay anything more.",
    th: "มียอดชำระออนไลน์ที่ใช้กับออเดอร์นี้ไม่ได้ โปรดติดต่อร้านก่อนชำระเพิ่ม",
  },

  formTitle: { en: "Tell us you have paid", th: "แจ้งโอนเงิน" },
  rejected: {
    en: "The shop could not confirm your transfer",
    th: "ร้านยังยืนยันการโอนของคุณไม่ได้",
  },
  rejectedNext: {
    en: "If you have paid, there is no need to pay again.",
    th: "หากโอนแล้วไม่ต้องโอนซ้ำ",
  },
  sendAgain: { en: "Send the details again", th: "แจ้งโอนอีกครั้ง" },
  slip: { en: "Slip (optional)", th: "สลิป (ไม่บังคับ)" },
  slipHint: {
    en: "JPEG or PNG, up to 5 MB",
    th: "ไฟล์ JPEG หรือ PNG ไม่เกิน 5 MB",
  },
  slipAgain: { en: "Please choose your slip again", th: "โปรดเลือกสลิปอีกครั้ง" },
  slipPreview: { en: "Your slip", th: "สลิปของคุณ" },
  removeSlip: { en: "Remove", th: "นำออก" },
  amount: { en: "Amount transferred", th: "ยอดที่โอน" },
  paidAt: { en: "Date and time of transfer", th: "วันและเวลาที่โอน" },
  note: { en: "Note to the shop (optional)", th: "ข้อความถึงร้าน (ไม่บังคับ)" },
  send: { en: "Send to the shop", th: "ส่งให้ร้านตรวจสอบ" },
  sending: { en: "Sending…", th: "กำลังส่ง…" },
  checkForm: {
    en: "Not sent yet. Check the marked field.",
    th: "ยังไม่ได้ส่ง โปรดแก้ไขช่องที่มีข้อความสีแดง",
  },
  unsent: {
    en: "It could not be sent. Check your connection and try again.",
    th: "ส่งไม่สำเร็จ โปรดตรวจสอบอินเทอร์เน็ตแล้วลองอีกครั้ง",
  },

  reviewTitle: { en: "Thank you", th: "ขอบคุณ แจ้งโอนเรียบร้อย" },
  reviewText: {
    en: "The shop is checking your transfer. Open this link at any time to follow your order.",
    th: "ร้านกำลังตรวจสอบยอดโอนของคุณ เปิดลิงก์นี้เพื่อดูสถานะได้ทุกเมื่อ",
  },
  confirmingTitle: { en: "Confirming your payment", th: "กำลังยืนยันการชำระเงิน" },
  confirmingText: {
    en: "This takes a moment. There is no need to pay again.",
    th: "โปรดรอสักครู่ ไม่ต้องชำระซ้ำ",
  },
  paidTitle: { en: "Thank you, payment received", th: "ขอบคุณ ได้รับเงินแล้ว" },
  paidText: {
    en: "The shop is getting your order ready.",
    th: "ร้านกำลังเตรียมจัดส่งสินค้าของคุณ",
  },
  shippedTitle: { en: "Your order is on its way", th: "สินค้ากำลังเดินทางไปหาคุณ" },
  shippedText: { en: "Thank you for your order.", th: "ขอบคุณที่อุดหนุนร้านของเรา" },
  tracking: { en: "Tracking number", th: "เลขพัสดุ" },
  cancelledTitle: { en: "This order was cancelled", th: "ออเดอร์นี้ถูกยกเลิกแล้ว" },
  cancelledText: {
    en: "There is nothing to pay. If you have paid already, contact the shop.",
    th: "ไม่ต้องชำระเงิน หากโอนไปแล้วโปรดติดต่อร้าน",
  },
  expiredText: {
    en: "The time to pay has passed. If you have paid already, or still want it, contact the shop.",
    th: "เลยกำหนดชำระเงินแล้ว หากโอนไปแล้วหรือยังต้องการสินค้า โปรดติดต่อร้าน",
  },

  items: { en: "Your order", th: "รายการสินค้า" },
  deliverTo: { en: "Deliver to", th: "ที่อยู่จัดส่ง" },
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
