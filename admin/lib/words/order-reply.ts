import { defineWords } from "./define"

/** The reply that staff paste into the chat. `_details` is for an order that lacks them. */
export const replyWords = defineWords({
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
  replyPayRest: { en: "Pay the rest here:", th: "ชำระยอดที่เหลือได้ที่" },
  replyConfirm: {
    en: "Check and confirm your order here:",
    th: "ตรวจสอบและยืนยันออเดอร์ได้ที่",
  },
  replyPay_details: {
    en: "Fill in your details and pay here:",
    th: "กรอกข้อมูลผู้รับและชำระเงินได้ที่",
  },
  replyPayBy_details: {
    en: "Fill in your details and pay by {{moment}}:",
    th: "กรอกข้อมูลผู้รับและชำระเงินภายใน {{moment}} ได้ที่",
  },
  replyFollow_details: {
    en: "Please fill in your details here:",
    th: "กรุณากรอกข้อมูลผู้รับที่",
  },
  replyPayRest_details: {
    en: "Fill in your details and pay the rest here:",
    th: "กรอกข้อมูลผู้รับและชำระยอดที่เหลือได้ที่",
  },
  replyConfirm_details: {
    en: "Fill in your details and confirm your order here:",
    th: "กรอกข้อมูลผู้รับและยืนยันออเดอร์ได้ที่",
  },
  replyChecking: {
    en: "We are checking your transfer",
    th: "ร้านกำลังตรวจสอบยอดโอน",
  },
  replyCash: {
    en: "Pay {{amount}} on delivery",
    th: "เก็บเงินปลายทาง {{amount}}",
  },
  replyCashPickup: {
    en: "Pay {{amount}} when you pick it up",
    th: "ชำระ {{amount}} ตอนรับสินค้า",
  },
  replyPaid: { en: "Paid in full", th: "ชำระครบแล้ว" },
  replyPickup: { en: "Pickup: {{method}}", th: "รับสินค้าเอง: {{method}}" },
})
