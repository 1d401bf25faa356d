import { defineWords } from "./define"

export const timelineWords = defineWords({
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
    th: "มียอดชำระออนไลน์ที่ไม่ได้เรียกเก็บ",
  },
  "event.part_paid": { en: "Part payment accepted", th: "รับยอดชำระบางส่วน" },
  "event.payment_undone": { en: "Payment taken off", th: "ยกเลิกการรับยอด" },
  "event.payment_declined": {
    en: "Online payment declined",
    th: "ชำระออนไลน์ไม่สำเร็จ",
  },
  "event.collected": { en: "Cash collected", th: "ได้รับเงินปลายทาง" },
  "event.refunded": { en: "Refunded", th: "คืนเงิน" },
  "event.settled": { en: "Balance settled", th: "ปิดยอด" },
  "event.returned": { en: "Goods returned", th: "รับคืนสินค้า" },
  "event.corrected": { en: "Details corrected", th: "แก้ไขข้อมูล" },
  "event.details_given": { en: "Details given", th: "กรอกข้อมูลผู้รับ" },
  "event.method_replaced": {
    en: "Payment method replaced",
    th: "เปลี่ยนวิธีชำระเงิน",
  },
  "event.order_confirmed": { en: "Order confirmed", th: "ยืนยันออเดอร์" },
  "actor.member": { en: "Staff", th: "พนักงาน" },
  "actor.customer": { en: "Customer", th: "ลูกค้า" },
  "actor.system": { en: "Automatic", th: "อัตโนมัติ" },
})
