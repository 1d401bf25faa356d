import { defineWords } from "./define"

const printed = defineWords({
  sender: { en: "From", th: "ผู้ส่ง" },
  recipient: { en: "To", th: "ผู้รับ" },
  cashOnDelivery: { en: "Cash to collect", th: "เก็บเงินปลายทาง" },
  goods: { en: "Goods", th: "สินค้า" },
  quantity: { en: "Qty", th: "จำนวน" },
  moreLines: {
    en: "and {{count}} more lines, on the pick list",
    th: "และอีก {{count}} รายการ ดูในใบหยิบสินค้า",
  },
})

const shipping = defineWords({
  shipTogether: { en: "Ship", th: "จัดส่ง" },
  shipCount: {
    en: "Mark {{count}} shipped",
    th: "บันทึกการจัดส่ง {{count}} ออเดอร์",
  },
  shipped_one: {
    en: "{{count}} order shipped",
    th: "จัดส่งแล้ว {{count}} ออเดอร์",
  },
  shipped_other: {
    en: "{{count}} orders shipped",
    th: "จัดส่งแล้ว {{count}} ออเดอร์",
  },
  notShipped: {
    en: "Could not ship: {{numbers}}",
    th: "จัดส่งไม่ได้: {{numbers}}",
  },
  backToPacking: { en: "Back to packing", th: "กลับไปหน้าแพ็กของ" },
  trackingHelp: {
    en: "Tracking numbers are optional. Paste a column into the first field to fill the rest, in the order of the labels.",
    th: "ไม่ใส่เลขพัสดุก็ได้ หรือวางทั้งคอลัมน์ในช่องแรกเพื่อเติมช่องที่เหลือตามลำดับใบปะหน้า",
  },
  willHandOver: {
    en: "Pickup: it will be marked Handed over",
    th: "รับสินค้าเอง: จะบันทึกว่าส่งมอบแล้ว",
  },
  filled: {
    en: "Filled {{count}} of {{rows}} rows",
    th: "เติมแล้ว {{count}} จาก {{rows}} ช่อง",
  },
  "paste.too_many": {
    en: "Nothing was filled: there are more numbers than rows from here down",
    th: "ยังไม่ได้เติม: เลขที่วางมีมากกว่าช่องที่เหลือ",
  },
  "paste.gaps": {
    en: "Nothing was filled: the empty rows leave it unclear whose number is whose",
    th: "ยังไม่ได้เติม: มีแถวว่าง จึงไม่แน่ใจว่าเลขใดเป็นของออเดอร์ใด",
  },
  "paste.unclear": {
    en: "Nothing was filled: each row needs one tracking number. Copy that column alone",
    th: "ยังไม่ได้เติม: แต่ละแถวต้องมีเลขพัสดุเลขเดียว กรุณาคัดลอกเฉพาะคอลัมน์นั้น",
  },
  "paste.unknown_order": {
    en: "Nothing was filled: an order number is repeated, or is not in this list",
    th: "ยังไม่ได้เติม: มีเลขออเดอร์ที่ซ้ำหรือไม่อยู่ในรายการนี้",
  },
  "held.shipped": { en: "It had already shipped", th: "จัดส่งไปก่อนแล้ว" },
  "held.cancelled": {
    en: "It was cancelled. Take its parcel out",
    th: "ออเดอร์ถูกยกเลิก กรุณานำพัสดุออก",
  },
  "held.returned": {
    en: "All its goods were returned. Take its parcel out",
    th: "คืนสินค้าทั้งหมดแล้ว กรุณานำพัสดุออก",
  },
  "held.slip": { en: "Its slip waits for review", th: "มีสลิปรอตรวจสอบ" },
  "held.unpaid": { en: "It is not paid", th: "ยังไม่ได้ชำระเงิน" },
  "held.changed": {
    en: "It changed after it was selected or labelled. Check its label, then ship again",
    th: "ออเดอร์เปลี่ยนไปหลังจากเลือกหรือพิมพ์ใบปะหน้า กรุณาตรวจใบปะหน้าแล้วกดจัดส่งอีกครั้ง",
  },
})

export const packingWords = defineWords({
  ...printed,
  ...shipping,
  packing: { en: "Packing", th: "แพ็กของ" },
  nothingToPack: { en: "Nothing to pack", th: "ไม่มีออเดอร์ที่ต้องแพ็ก" },
  whatIsPacked: {
    en: "Paid and cash-on-delivery orders wait here until they ship.",
    th: "ออเดอร์ที่ชำระแล้วและเก็บเงินปลายทางจะอยู่ที่นี่จนกว่าจะจัดส่ง",
  },
  count_one: { en: "{{count}} order", th: "{{count}} ออเดอร์" },
  count_other: { en: "{{count}} orders", th: "{{count}} ออเดอร์" },
  selected: {
    en: "{{count}} of {{rows}} selected",
    th: "เลือก {{count}} จาก {{rows}}",
  },
  selectAll: { en: "Select all", th: "เลือกทั้งหมด" },
  selectNone: { en: "Clear selection", th: "ล้างที่เลือก" },
  noneSelected: { en: "No orders are selected", th: "ยังไม่ได้เลือกออเดอร์" },
  printLabels_one: { en: "Print label", th: "พิมพ์ใบปะหน้า" },
  printLabels_other: { en: "Print labels", th: "พิมพ์ใบปะหน้า" },
  print: { en: "Print", th: "พิมพ์" },
  pickList: { en: "Pick list", th: "ใบหยิบสินค้า" },
  paper: { en: "Paper", th: "กระดาษ" },
  "paper.sticker": { en: "100 × 150 mm", th: "100 × 150 มม." },
  "paper.a4": { en: "A4, four to a sheet", th: "A4 แผ่นละ 4 ใบ" },
  senderAddress: { en: "Sender's address", th: "ที่อยู่ผู้ส่ง" },
  remembered: {
    en: "This device remembers both.",
    th: "เครื่องนี้จะจำกระดาษและที่อยู่ไว้ให้",
  },
  leftOut: {
    en: "No longer able to ship, so not printed: {{numbers}}",
    th: "ไม่ได้พิมพ์ เพราะจัดส่งไม่ได้แล้ว: {{numbers}}",
  },
})
