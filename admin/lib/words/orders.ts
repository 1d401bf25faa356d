import { defineWords } from "./define"

export const ordersWords = defineWords({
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
  filter: { en: "Status", th: "สถานะ" },
  none: { en: "No orders yet", th: "ยังไม่มีออเดอร์" },
  createFirst: { en: "Create an order", th: "สร้างออเดอร์แรก" },
  noMatch: { en: "No orders match", th: "ไม่พบออเดอร์" },
  showAll: { en: "Show all orders", th: "ดูออเดอร์ทั้งหมด" },
  checkTransfer: { en: "Check the transfer", th: "ตรวจสอบยอดโอน" },
  strayPayment: {
    en: "An online payment needs attention",
    th: "มียอดชำระออนไลน์ที่ต้องจัดการ",
  },
})
