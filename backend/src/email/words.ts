import type { EmailLog } from "@chat-orders/common/schemas/order"
import type { Language, Wording } from "@chat-orders/common/words/language"

/** Why a queued email was not sent. Staff read these on the order. */
export const withdrawalWords = {
  cancelled: {
    en: "The order was cancelled first",
    th: "ออเดอร์ถูกยกเลิกก่อนส่งอีเมล",
  },
  no_address: {
    en: "The customer's email was removed",
    th: "อีเมลของลูกค้าถูกลบแล้ว",
  },
} satisfies Record<string, Wording>

type Opening = {
  subject: (shop: string, number: number) => string
  title: string
  lead: string
}

type EmailWords = Record<EmailLog["kind"], Opening> & {
  greeting: (name: string) => string
  order: (number: number) => string
  /** Follows the lead while payment is due. */
  pleasePay: string
  payBy: (moment: string) => string
  viewAndPay: string
  view: string
  deliverTo: string
  delivery: string
  payment: string
  tracking: string
  orOpen: string
  questions: string
}

export const emailWords: Record<Language, EmailWords> = {
  en: {
    order_placed: {
      subject: (shop, number) => `Your order #${number} from ${shop}`,
      title: "Thank you for your order",
      lead: "We have your order.",
    },
    payment_received: {
      subject: (shop, number) =>
        `Payment received for order #${number} from ${shop}`,
      title: "Payment received",
      lead: "Thank you. We have your payment for this order.",
    },
    greeting: (name) => `Hello ${name},`,
    order: (number) => `Order #${number}`,
    pleasePay: "Please check it, then pay from your invoice.",
    payBy: (moment) => `Pay by ${moment}, or the order is cancelled.`,
    viewAndPay: "View invoice and pay",
    view: "View invoice",
    deliverTo: "Deliver to",
    delivery: "Delivery",
    payment: "Payment",
    tracking: "Tracking number",
    orOpen: "Your invoice is also at",
    questions: "Questions? Reply to this email.",
  },
  th: {
    order_placed: {
      subject: (shop, number) => `ออเดอร์ #${number} ของคุณจาก ${shop}`,
      title: "ขอบคุณที่สั่งซื้อ",
      lead: "ร้านได้รับออเดอร์ของคุณแล้ว",
    },
    payment_received: {
      subject: (shop, number) => `${shop} ได้รับชำระเงินออเดอร์ #${number} แล้ว`,
      title: "ได้รับชำระเงินแล้ว",
      lead: "ขอบคุณที่อุดหนุน ร้านได้รับชำระเงินสำหรับออเดอร์นี้แล้ว",
    },
    greeting: (name) => `สวัสดี ${name}`,
    order: (number) => `ออเดอร์ #${number}`,
    pleasePay: "โปรดตรวจสอบรายการ แล้วชำระเงินจากใบแจ้งหนี้",
    payBy: (moment) => `โปรดชำระภายใน ${moment} มิฉะนั้นออเดอร์จะถูกยกเลิก`,
    viewAndPay: "ดูใบแจ้งหนี้และชำระเงิน",
    view: "ดูใบแจ้งหนี้",
    deliverTo: "ที่อยู่จัดส่ง",
    delivery: "การจัดส่ง",
    payment: "การชำระเงิน",
    tracking: "เลขพัสดุ",
    orOpen: "หรือเปิดใบแจ้งหนี้ที่",
    questions: "หากมีข้อสงสัย ตอบกลับอีเมลนี้ได้เลย",
  },
}
