import { defineWords } from "./define"

export const slipWords = defineWords({
  toReview_one: { en: "Transfer to review", th: "ยอดโอนที่รอตรวจสอบ" },
  toReview_other: {
    en: "{{count}} transfers to review",
    th: "ยอดโอนรอตรวจสอบ {{count}} รายการ",
  },
  due: { en: "{{amount}} is due", th: "ยอดที่ต้องชำระ {{amount}}" },
  nothingDue: { en: "Nothing is due", th: "ไม่มียอดค้างชำระ" },
  reported: {
    en: "The customer reported {{amount}}",
    th: "ลูกค้าแจ้งโอน {{amount}}",
  },
  short: {
    en: "{{difference}} less than is due",
    th: "ยอดโอนขาดไป {{difference}}",
  },
  over: {
    en: "{{difference}} more than is due",
    th: "ยอดโอนเกินมา {{difference}}",
  },
  latePaid: {
    en: "Nothing more is due on this order. If the money arrived, confirm it and then refund it.",
    th: "ออเดอร์นี้ไม่มียอดค้างชำระแล้ว หากเงินเข้าจริง ให้ยืนยันแล้วคืนเงินลูกค้า",
  },
  lateCancelled: {
    en: "This order is cancelled. If the money arrived, confirm it and then refund it.",
    th: "ออเดอร์นี้ยกเลิกแล้ว หากเงินเข้าจริง ให้ยืนยันแล้วคืนเงินลูกค้า",
  },
  "reused.accepted": {
    en: "This slip was already used on #{{number}}, and accepted there",
    th: "สลิปนี้เคยใช้แล้วกับ #{{number}} และร้านยืนยันยอดไปแล้ว",
  },
  "reused.pending": {
    en: "This slip also waits for review on #{{number}}",
    th: "สลิปนี้รอตรวจสอบอยู่ใน #{{number}} ด้วย",
  },
  "reused.rejected": {
    en: "This slip was rejected on #{{number}}",
    th: "สลิปนี้เคยถูกปฏิเสธใน #{{number}}",
  },
  "repeated.accepted": {
    en: "Sent again: this slip was already accepted on this order",
    th: "สลิปซ้ำ: ร้านยืนยันสลิปนี้ในออเดอร์นี้ไปแล้ว",
  },
  "repeated.pending": {
    en: "Sent again: this slip already waits on this order",
    th: "สลิปซ้ำ: สลิปนี้รอตรวจสอบในออเดอร์นี้อยู่แล้ว",
  },
  "repeated.rejected": {
    en: "Sent again: this slip was rejected on this order before",
    th: "สลิปซ้ำ: สลิปนี้เคยถูกปฏิเสธในออเดอร์นี้",
  },
  predates: {
    en: "Dated over three days before the order",
    th: "วันที่โอนก่อนวันสั่งซื้อเกิน 3 วัน",
  },
  acceptPart: { en: "Accept as part payment", th: "รับเป็นยอดชำระบางส่วน" },
  correctAmount: { en: "Correct the amount", th: "แก้ไขยอดเงิน" },
  acceptTitle: { en: "Accept what arrived", th: "รับยอดตามที่เข้าจริง" },
  amountArrived: { en: "Amount that arrived", th: "ยอดที่เข้าบัญชี" },
  accept: { en: "Accept this amount", th: "รับยอดนี้" },
  acceptedOn: {
    en: "{{amount}} received on #{{number}}",
    th: "รับยอด {{amount}} ของ #{{number}} แล้ว",
  },
  undo: { en: "Undo", th: "เลิกทำ" },
  nextWaits: {
    en: "A slip waits on #{{number}}",
    th: "มีสลิปรอตรวจใน #{{number}}",
  },
  nextSlip: { en: "Next slip", th: "สลิปถัดไป" },
  "notice.pending": { en: "Transferred", th: "ยอดที่แจ้งโอน" },
  transfers: { en: "Transfers", th: "การแจ้งโอน" },
  "notice.accepted": { en: "Accepted", th: "ยืนยันแล้ว" },
  "notice.rejected": { en: "Rejected", th: "ปฏิเสธแล้ว" },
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
  confirmQuestion: { en: "Confirm this payment?", th: "ยืนยันการชำระนี้หรือไม่" },
  confirmAnyway: { en: "Confirm anyway", th: "ยืนยันตามนี้" },
  reject: { en: "Reject", th: "ปฏิเสธ" },
  rejectTitle: { en: "Reject this transfer", th: "ปฏิเสธการแจ้งโอน" },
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
})
