import { defineWords } from "./define"
import { dayWords } from "./orders-day"
import { packingWords } from "./orders-packing"

export const ordersWords = defineWords({
  ...packingWords,
  ...dayWords,
  title: { en: "Orders", th: "ออเดอร์" },
  waiting: {
    en: "Orders, {{count}} to review",
    th: "ออเดอร์ รอตรวจสอบ {{count}} รายการ",
  },
  new: { en: "New order", th: "สร้างออเดอร์" },
  search: {
    en: "Search number, name or phone",
    th: "ค้นหาเลขออเดอร์ ชื่อ หรือเบอร์โทร",
  },
  searchBy: { en: "Number, name or phone", th: "เลขออเดอร์ ชื่อ หรือเบอร์โทร" },
  filter: { en: "Status", th: "สถานะ" },
  moreFilters: { en: "More filters", th: "ตัวกรองเพิ่มเติม" },
  "flag.owes_us": { en: "Owes us", th: "ลูกค้าค้างชำระ" },
  "flag.we_owe": { en: "We owe", th: "ร้านต้องคืนเงิน" },
  "flag.lacks_details": { en: "Missing details", th: "ข้อมูลไม่ครบ" },
  none: { en: "No orders yet", th: "ยังไม่มีออเดอร์" },
  createFirst: { en: "Create an order", th: "สร้างออเดอร์แรก" },
  noMatch: { en: "No orders match", th: "ไม่พบออเดอร์" },
  showAll: { en: "Show all orders", th: "ดูออเดอร์ทั้งหมด" },
  noAddress: { en: "No address yet", th: "ยังไม่มีที่อยู่" },
  noPhone: { en: "No phone yet", th: "ยังไม่มีเบอร์โทร" },
  moreItems: { en: "and {{count}} more", th: "และอีก {{count}} ชิ้น" },
  collectedOn: {
    en: "{{amount}} collected on #{{number}}",
    th: "รับเงินปลายทาง {{amount}} ของ #{{number}} แล้ว",
  },
  open: { en: "Open", th: "เปิดดู" },
  checkTransfer: { en: "Check the transfer", th: "ตรวจสอบยอดโอน" },
  strayPayment: {
    en: "An online payment needs attention",
    th: "มียอดชำระออนไลน์ที่ต้องจัดการ",
  },
})
