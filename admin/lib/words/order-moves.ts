import { defineWords } from "./define"

/** What a move will do, shown before it is made. */
const effects = defineWords({
  "effect.received": {
    en: "{{amount}} recorded as received",
    th: "บันทึกรับเงิน {{amount}}",
  },
  "effect.givenBack": {
    en: "{{amount}} recorded as given back",
    th: "บันทึกคืนเงิน {{amount}}",
  },
  "effect.notReceived": {
    en: "{{amount}} no longer counted as received",
    th: "ไม่นับยอด {{amount}} เป็นเงินที่ได้รับ",
  },
  writtenOff: { en: "{{amount}} written off", th: "ร้านยกให้ {{amount}}" },
  surplusKept: { en: "{{amount}} kept by the shop", th: "ร้านเก็บไว้ {{amount}}" },
  writeOffReversed: {
    en: "Write-off of {{amount}} reversed",
    th: "ยกเลิกยอดที่เคยปิดไว้ {{amount}}",
  },
  "effect.owesUs": {
    en: "The customer will owe {{amount}}",
    th: "ลูกค้าจะค้างชำระ {{amount}}",
  },
  "effect.weOwe": {
    en: "The shop will owe {{amount}}",
    th: "ร้านจะต้องคืนเงิน {{amount}}",
  },
  "effect.even": { en: "Nothing will be owed", th: "จะไม่มียอดค้างต่อกัน" },
  "effect.slipsWait_one": {
    en: "{{count}} slip will wait for review",
    th: "จะมีสลิปรอตรวจสอบ {{count}} ใบ",
  },
  "effect.slipsWait_other": {
    en: "{{count}} slips will wait for review",
    th: "จะมีสลิปรอตรวจสอบ {{count}} ใบ",
  },
  "effect.sameStock": { en: "Stock stays as it is", th: "สต็อกไม่เปลี่ยน" },
  "effect.sold_one": {
    en: "{{count}} reserved item is sold",
    th: "สินค้าที่จองไว้ {{count}} ชิ้นนับเป็นขายแล้ว",
  },
  "effect.sold_other": {
    en: "{{count}} reserved items are sold",
    th: "สินค้าที่จองไว้ {{count}} ชิ้นนับเป็นขายแล้ว",
  },
  "effect.reserved_one": {
    en: "{{count}} item is reserved again",
    th: "สินค้า {{count}} ชิ้นกลับเป็นจองไว้",
  },
  "effect.reserved_other": {
    en: "{{count}} items are reserved again",
    th: "สินค้า {{count}} ชิ้นกลับเป็นจองไว้",
  },
  "effect.gone_one": {
    en: "{{count}} item leaves the shelf",
    th: "สินค้า {{count}} ชิ้นออกจากคลัง",
  },
  "effect.gone_other": {
    en: "{{count}} items leave the shelf",
    th: "สินค้า {{count}} ชิ้นออกจากคลัง",
  },
  "effect.onSale_one": {
    en: "{{count}} item goes back on sale",
    th: "สินค้า {{count}} ชิ้นกลับเข้าสต็อกพร้อมขาย",
  },
  "effect.onSale_other": {
    en: "{{count}} items go back on sale",
    th: "สินค้า {{count}} ชิ้นกลับเข้าสต็อกพร้อมขาย",
  },
})

/** The toast after a move. */
const done = defineWords({
  "done.payment_confirmed": { en: "Payment confirmed", th: "ยืนยันการชำระแล้ว" },
  "done.part_paid": { en: "Payment accepted", th: "รับยอดแล้ว" },
  "done.payment_rejected": { en: "Transfer rejected", th: "ปฏิเสธการแจ้งโอนแล้ว" },
  "done.payment_undone": { en: "Payment undone", th: "ยกเลิกการรับยอดแล้ว" },
  "done.collected": { en: "Marked as collected", th: "บันทึกรับเงินแล้ว" },
  "done.refunded": { en: "Refund recorded", th: "บันทึกการคืนเงินแล้ว" },
  "done.settled": { en: "Nothing is owed now", th: "ปิดยอดแล้ว" },
  "done.shipped": { en: "Marked as shipped", th: "บันทึกการจัดส่งแล้ว" },
  "done.handedOver": { en: "Marked as handed over", th: "บันทึกการส่งมอบแล้ว" },
  "done.returned": { en: "Return recorded", th: "บันทึกการรับคืนแล้ว" },
  "done.cancelled": {
    en: "Cancelled and stock released",
    th: "ยกเลิกและคืนสต็อกแล้ว",
  },
})

export const moveWords = defineWords({
  ...effects,
  ...done,
  more: { en: "More", th: "เพิ่มเติม" },
  handedOver: { en: "Handed over", th: "ส่งมอบแล้ว" },
  cancelMeans: {
    en: "Its invoice can no longer be paid. This cannot be undone.",
    th: "ลูกค้าจะชำระเงินไม่ได้อีก ยกเลิกแล้วย้อนกลับไม่ได้",
  },
  collect: { en: "Mark cash collected", th: "บันทึกรับเงินปลายทาง" },
  collectMeans: {
    en: "Do this once the money has reached the shop.",
    th: "บันทึกเมื่อร้านได้รับเงินแล้ว",
  },
  undoPayment: { en: "Undo payment", th: "ยกเลิกการรับยอด" },
  undoMeans: {
    en: "For a payment recorded by mistake. If the money arrived and you sent it back, record a refund instead.",
    th: "ใช้เมื่อบันทึกรับยอดผิด หากเงินเข้าจริงและร้านโอนคืนแล้ว ให้บันทึกการคืนเงินแทน",
  },
  refund: { en: "Record refund", th: "บันทึกการคืนเงิน" },
  refundAmount: { en: "Amount sent back", th: "ยอดที่คืนให้ลูกค้า" },
  refundHint: {
    en: "Up to {{amount}}. Send the money yourself: this only records it.",
    th: "ไม่เกิน {{amount}} ร้านต้องโอนคืนเอง แอปเพียงบันทึกไว้",
  },
  atMost: { en: "At most {{amount}}", th: "ไม่เกิน {{amount}}" },
  asGift: { en: "As a gift", th: "ร้านยกให้" },
  asGiftMeans: {
    en: "The customer does not owe it again",
    th: "ลูกค้าไม่ต้องชำระยอดนี้อีก",
  },
  owedAgain: { en: "To be paid again", th: "ลูกค้าต้องชำระใหม่" },
  owedAgainMeans: {
    en: "The customer still owes it",
    th: "ยอดนี้กลับเป็นยอดค้างชำระ",
  },
  takeBack: { en: "Record return", th: "บันทึกรับคืนสินค้า" },
  whatCameBack: { en: "What came back", th: "สินค้าที่รับคืน" },
  everything: { en: "Everything", th: "ทั้งหมด" },
  upTo: { en: "Up to {{count}}", th: "คืนได้ {{count}} ชิ้น" },
  restockQuestion: { en: "Can they be sold again?", th: "นำกลับมาขายได้หรือไม่" },
  restock: { en: "Put back on sale", th: "นำกลับมาขาย" },
  noRestock: { en: "Damaged or lost", th: "เสียหายหรือสูญหาย" },
  settle: { en: "Settle balance", th: "ปิดยอด" },
  settleForgives: {
    en: "The shop stops asking for the rest. No money moves.",
    th: "ร้านจะไม่เรียกเก็บยอดที่เหลือ โดยไม่มีการรับหรือจ่ายเงิน",
  },
  settleKeeps: {
    en: "The shop keeps what it would have refunded. No money moves.",
    th: "ร้านจะไม่คืนยอดนี้ให้ลูกค้า โดยไม่มีการรับหรือจ่ายเงิน",
  },
  cancel: { en: "Cancel order", th: "ยกเลิกออเดอร์" },
  cancelQuestion: {
    en: "Cancel order #{{number}}?",
    th: "ยกเลิกออเดอร์ #{{number}} หรือไม่",
  },
  keep: { en: "Keep order", th: "เก็บออเดอร์ไว้" },
  ship: { en: "Mark shipped", th: "บันทึกการจัดส่ง" },
})
