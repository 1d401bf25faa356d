// Every state of the invoice page, for an order of 340.00. `shows` is in its
// English text, and `offers` is all that the customer can do there.
import { form, ok } from "./client"

const transfer = (baht) => (sale) =>
  sale.staff(
    "transfer-notice",
    form({ amount: String(baht), paid_at: "2025-01-06T10:00" }),
  )
const move = (name, body?) => (sale) => sale.staff(name, body)
const reject = move("reject-payment", { reason: "Nothing arrived" })
const ship = move("ship", { tracking_no: "EF123456785TH" })
const refund = (baht) => move("refund", { amount_minor: baht * 100 })
const sendBack = (most) => (sale) =>
  sale.staff("return", {
    lines: sale.order.lines.slice(0, most),
    restock: true,
  })
const retire = ({ shop, order }) =>
  ok(
    shop.owner.patch(`/payment-methods/${order.payment_method_id}`, {
      active: false,
    }),
  )

const paid = [transfer(340), move("confirm-payment")]
const deposit = [transfer(100), move("accept-part-payment")]
const undone = [move("undo-payment"), reject]
const [cash, online] = ["cash_on_delivery", "online"]

// prettier-ignore
export const STATES = {
  "due": { shows: /Amount due ฿340\.00/, offers: "qr account notice" },
  "part paid": { steps: deposit, shows: /Left to pay ฿240\.00.*received ฿100\.00.*Paid −฿100\.00 Remaining ฿240\.00/, offers: "qr account notice" },
  "in review": { steps: [transfer(340)], shows: /checking your transfer.*10:00 ฿340\.00 Send another slip/, offers: "folded" },
  "in review for less": { steps: [...deposit, transfer(90), transfer(50)], shows: /so far ฿100\.00.*฿90\.00.*฿50\.00 Left after that ฿100\.00/, offers: "account folded" },
  "rejected": { steps: [transfer(340), reject], shows: /฿340\.00 · “Nothing arrived”.*Amount due/, offers: "qr account notice" },
  "paid": { steps: paid, shows: /payment received/, offers: "folded" },
  "paid, with a late slip": { steps: [...paid, transfer(50)], shows: /payment received.*will check it.*฿50\.00/, offers: "folded" },
  "paid, its late slip rejected": { steps: [...paid, transfer(50), reject], shows: /payment received.*Nothing arrived” Your order/, offers: "folded" },
  "overpaid": { steps: [transfer(400), move("confirm-payment")], shows: /owes you ฿60\.00.*To be refunded ฿60\.00/, offers: "folded" },
  "shipped": { steps: [...paid, ship], shows: /on its way.*EF123456785TH.*Track at Thailand Post/, offers: "folded" },
  "shipped, and owing again": { steps: [...paid, ship, ...undone], shows: /Amount due ฿340\.00.*has left the shop.*EF123456785TH/, offers: "qr account notice" },
  "partly returned": { steps: [...paid, ship, sendBack(2), refund(20)], shows: /refunded ฿20\.00.*owes you ฿40\.00.*1 returned.*Returned −฿60\.00/, offers: "folded" },
  "returned and refunded": { steps: [...paid, ship, sendBack(10), refund(340)], shows: /was returned.*refunded ฿340\.00/, offers: "folded" },
  "cancelled": { steps: [move("cancel")], shows: /was cancelled.*Already paid\?/, offers: "folded" },
  "cancelled, with a late slip": { steps: [move("cancel"), transfer(340)], shows: /was cancelled.*will check it.*฿340\.00/, offers: "folded" },
  "cancelled after a deposit": { steps: [...deposit, move("cancel")], shows: /was cancelled.*owes you ฿100\.00/, offers: "folded" },
  "owing to a retired account": { steps: [...paid, retire, ...undone], shows: /Amount due ฿340\.00.*no longer takes payment this way/, offers: "folded" },
  "due online": { kind: online, shows: /Amount due ฿340\.00.*Pay now/, offers: "pay" },
  "part paid, the rest online": { kind: online, steps: deposit, shows: /Left to pay ฿240\.00.*Pay now/, offers: "pay" },
  "online, in review": { kind: online, steps: [transfer(340)], shows: /checking your transfer/, offers: "folded" },
  "cash, to confirm": { kind: cash, shows: /To pay on delivery ฿340\.00.*Confirm order/, offers: "pay" },
  "cash, its deposit in review": { kind: cash, steps: [transfer(100)], shows: /will check it.*฿100\.00.*Confirm order/, offers: "pay folded" },
  "cash, confirmed": { kind: cash, steps: [({ confirm }) => confirm()], shows: /order confirmed.*To pay on delivery ฿340\.00/, offers: "" },
  "cash, shipped after a deposit": { kind: cash, steps: [...deposit, ship], shows: /on its way.*To pay on delivery ฿240\.00/, offers: "" },
  "cash, collected": { kind: cash, steps: [ship, move("collect")], shows: /payment received Thank you for your order\. Tracking/, offers: "" },
  "cash, come back": { kind: cash, steps: [ship, sendBack(10)], shows: /was returned There is nothing to pay\. Your order/, offers: "" },
  "pickup, for cash": { kind: cash, pickup: true, shows: /To pay at pickup ฿340\.00.*Pickup by Malee/, offers: "pay" },
  "pickup, paid": { pickup: true, steps: paid, shows: /to pick it up/, offers: "folded" },
  "pickup, handed over": { pickup: true, steps: [...paid, move("ship")], shows: /Handed over Handed over/, offers: "folded" },
  "no details, due": { later: true, shows: /Tell us you have paid.*Where should it go.*Send to the shop.*Not given yet/, offers: "qr account notice phone address" },
  "no details, due online": { later: true, kind: online, shows: /Where should it go.*Pay now/, offers: "pay phone address" },
  "no details, cash": { later: true, kind: cash, shows: /Where should it go.*Confirm order/, offers: "pay phone address" },
  "no details, paid": { later: true, steps: paid, shows: /still needs your details.*Save details/, offers: "details folded phone address" },
  "no details, pickup in review": { later: true, pickup: true, steps: [transfer(340)], shows: /Who is it for/, offers: "details folded phone" },
}

const GOODS =
  "เสื้อยืดคอกลม กางเกงขาสั้นผ้าลินิน กระเป๋าผ้าแคนวาส หมวกบักเก็ต ถุงเท้าข้อสั้น น้ำพริกกากหมู สบู่มะขามน้ำผึ้ง เทียนหอมกลิ่นมะลิ แก้วเซรามิกทำมือ ผ้าพันคอย้อมคราม"

const ACCOUNT = {
  bank_name: "ธนาคารกสิกรไทย",
  account_name: "บริษัท ร้านทดสอบ จำกัด",
  account_number: "123-4-56789-0",
  promptpay_id: "0812223333",
}

export const addMethod = (shop, kind) =>
  ok(
    shop.owner.post("/payment-methods", {
      kind,
      label: "As agreed",
      ...(kind === "bank_transfer" && ACCOUNT),
    }),
  )

/** Stocks ten Thai products, and answers a function that brings a new order of them to a state. */
export async function stageIn(shop, pictureUrl = () => null) {
  const lines = []
  for (const name of GOODS.split(" ")) {
    const fields = {
      name,
      variant: "ดำ / M",
      price_minor: 3000,
      image_url: pictureUrl(),
    }
    lines.push([await shop.product(999, fields), 1])
  }
  const counter = await ok(
    shop.owner.post("/delivery-methods", {
      name: "At the shop",
      fee_minor: 4000,
      pickup: true,
    }),
  )
  return async ({ kind = "bank_transfer", pickup, later, steps = [] }) => {
    const order = await shop.place(lines, {
      payment_method_id: (await addMethod(shop, kind)).id,
      ...(pickup && { delivery_method_id: counter.id, address: null }),
      ...(later && {
        details_later: true,
        customer: { name: "Ploy" },
        address: null,
      }),
    })
    const sale = {
      shop,
      order,
      staff: (name, body) =>
        ok(shop.owner.post(`/orders/${order.id}/${name}`, body)),
      confirm: () =>
        ok(
          shop.owner.post(
            `/invoice/${order.invoice_token}/pay`,
            new URLSearchParams({ revision: "1" }),
          ),
        ),
    }
    for (const step of steps) await step(sale)
    return order
  }
}
