import type { Wording } from "@chat-orders/common/words/language"

export const outcomeWords = {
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
  confirmedTitle: {
    en: "Thank you, order confirmed",
    th: "ขอบคุณ ยืนยันออเดอร์แล้ว",
  },
  paidTitle: { en: "Thank you, payment received", th: "ขอบคุณ ได้รับเงินแล้ว" },
  packingText: {
    en: "The shop is getting your order ready.",
    th: "ร้านกำลังเตรียมจัดส่งสินค้าของคุณ",
  },
  pickupText: {
    en: "Agree a time with the shop to pick it up.",
    th: "นัดเวลารับสินค้ากับร้านได้เลย",
  },
  needDetailsText: {
    en: "The shop still needs your details. Fill them in below.",
    th: "ร้านยังรอข้อมูลผู้รับ โปรดกรอกด้านล่าง",
  },
  shippedTitle: { en: "Your order is on its way", th: "สินค้ากำลังเดินทางไปหาคุณ" },
  handedOver: { en: "Handed over", th: "รับสินค้าแล้ว" },
  shippedText: { en: "Thank you for your order.", th: "ขอบคุณที่อุดหนุนร้านของเรา" },
  tracking: { en: "Tracking number", th: "เลขพัสดุ" },
  trackAt: { en: "Track at {}", th: "ติดตามพัสดุกับ {}" },
  returned: { en: "Returned", th: "คืนสินค้าแล้ว" },
  returnedTitle: { en: "This order was returned", th: "ออเดอร์นี้คืนสินค้าแล้ว" },
  cancelledTitle: { en: "This order was cancelled", th: "ออเดอร์นี้ถูกยกเลิกแล้ว" },
  nothingToPayText: { en: "There is nothing to pay.", th: "ไม่มียอดที่ต้องชำระ" },
  expiredText: {
    en: "The time to pay has passed. If you still want it, contact the shop.",
    th: "เลยกำหนดชำระเงินแล้ว หากยังต้องการสินค้า โปรดติดต่อร้าน",
  },

  transferAt: { en: "Transferred {}", th: "โอนเมื่อ {}" },
  received: { en: "Received so far", th: "ร้านได้รับแล้ว" },
  unreported: { en: "Left after that", th: "ยอดที่ยังไม่ได้แจ้งโอน" },
  slipKept: {
    en: "The shop has your transfer notice, and will check it.",
    th: "ร้านได้รับการแจ้งโอนแล้ว และจะตรวจสอบให้",
  },
  rejected: {
    en: "The shop could not confirm your transfer",
    th: "ร้านยังยืนยันการโอนของคุณไม่ได้",
  },
  rejectedNext: {
    en: "If you have paid, there is no need to pay again.",
    th: "หากโอนแล้วไม่ต้องโอนซ้ำ",
  },
  sendAgain: { en: "Send the details again", th: "แจ้งโอนอีกครั้ง" },
  owedBack: { en: "The shop owes you {}", th: "ร้านต้องคืนเงินให้คุณ {}" },
  owedBackNext: {
    en: "Say in the chat where to send it.",
    th: "แจ้งช่องทางรับเงินคืนกับร้านทางแชตได้เลย",
  },
  refunded: { en: "The shop has refunded {}", th: "ร้านคืนเงินแล้ว {}" },
} satisfies Record<string, Wording>
