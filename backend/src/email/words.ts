import type { EmailLog } from "@chat-orders/common/schemas/order"
import type { Language, Wording } from "@chat-orders/common/words/language"

/** Why a queued email was not sent. Staff read these on the order. */
export const withdrawalWords = {
  cancelled: {
    en: "The order was cancelled first",
    th: "ออเดอร์ถูกยกเลิกก่อนส่งอีเมล",
  },
  returned: {
    en: "The order was returned first",
    th: "ออเดอร์ถูกคืนสินค้าก่อนส่งอีเมล",
  },
  owes_again: {
    en: "The payment was undone or refunded first",
    th: "ยอดชำระถูกยกเลิกหรือคืนเงินก่อนส่งอีเมล",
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
  received: (amount: string) => string
  pleasePay: string
  payRest: (amount: string) => string
  payBy: (moment: string) => string
  checking: string
  atDoor: (amount: string) => string
  atCounter: (amount: string) => string
  pleaseConfirm: string
  owedBack: (amount: string) => string
  needAddress: string
  needContact: string
  viewAndPay: string
  viewAndConfirm: string
  fillIn: string
  view: string
  deliverTo: string
  pickupBy: string
  handedOver: string
  trackAt: (courier: string) => string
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
    received: (amount) => `We have received ${amount} so far.`,
    payRest: (amount) =>
      `Please pay the remaining ${amount} from your invoice.`,
    checking: "We are checking your transfer.",
    atDoor: (amount) => `Please pay ${amount} when it is delivered.`,
    atCounter: (amount) => `Please pay ${amount} when you pick it up.`,
    pleaseConfirm: "Check it, then confirm it on your invoice.",
    owedBack: (amount) => `We owe you ${amount}. Tell us where to send it.`,
    needAddress:
      "We still need your delivery address. You can give it on your invoice.",
    needContact:
      "We still need your name and phone. You can give them on your invoice.",
    viewAndPay: "View invoice and pay",
    viewAndConfirm: "View and confirm order",
    fillIn: "Fill in your details",
    view: "View invoice",
    deliverTo: "Deliver to",
    pickupBy: "Pickup by",
    handedOver: "Handed over",
    trackAt: (courier) => `Track at ${courier}`,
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
    received: (amount) => `ร้านได้รับชำระแล้ว ${amount}`,
    payRest: (amount) => `โปรดชำระยอดคงเหลือ ${amount} จากใบแจ้งหนี้`,
    checking: "ร้านกำลังตรวจสอบยอดโอนของคุณ",
    atDoor: (amount) => `โปรดชำระ ${amount} เมื่อได้รับพัสดุ`,
    atCounter: (amount) => `โปรดชำระ ${amount} เมื่อมารับสินค้า`,
    pleaseConfirm: "โปรดตรวจสอบรายการ แล้วยืนยันออเดอร์ในใบแจ้งหนี้",
    owedBack: (amount) => `ร้านต้องคืนเงินให้คุณ ${amount} โปรดแจ้งช่องทางรับเงินคืน`,
    needAddress: "ร้านยังไม่มีที่อยู่จัดส่งของคุณ กรอกได้ในใบแจ้งหนี้",
    needContact: "ร้านยังไม่มีชื่อและเบอร์โทรของคุณ กรอกได้ในใบแจ้งหนี้",
    viewAndPay: "ดูใบแจ้งหนี้และชำระเงิน",
    viewAndConfirm: "ดูและยืนยันออเดอร์",
    fillIn: "กรอกข้อมูลผู้รับ",
    view: "ดูใบแจ้งหนี้",
    deliverTo: "ที่อยู่จัดส่ง",
    pickupBy: "ผู้มารับสินค้า",
    handedOver: "รับสินค้าแล้ว",
    trackAt: (courier) => `ติดตามพัสดุกับ ${courier}`,
    delivery: "การจัดส่ง",
    payment: "การชำระเงิน",
    tracking: "เลขพัสดุ",
    orOpen: "หรือเปิดใบแจ้งหนี้ที่",
    questions: "หากมีข้อสงสัย ตอบกลับอีเมลนี้ได้เลย",
  },
}
