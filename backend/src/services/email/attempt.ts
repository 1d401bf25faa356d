import { emailKindFor } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import { log } from "../../lib/log"
import {
  type ClaimedEmail,
  LEASE_SECONDS,
  recordFailure,
  recordSent,
  renewClaim,
  withdrawEmail,
} from "./email-log.service"
import { readOrder } from "../orders/order-query.service"
import { readShop } from "../accounts/shop.service"
import { composeEmail } from "../../email/compose"
import { type Carrier, oneLine } from "../../email/mail"
import { withdrawalWords } from "../../email/words"
import { sendBySmtp } from "./smtp"

const LONGEST_REASON = 300

/** An order's own email still fits once it is paid, since it then asks for nothing. */
function misfitOf(
  { kind }: ClaimedEmail,
  order: Order,
): keyof typeof withdrawalWords | undefined {
  const fitting = emailKindFor(order)
  if (!fitting) return order.status === "cancelled" ? "cancelled" : "returned"
  return kind === "payment_received" && fitting !== kind
    ? "owes_again"
    : undefined
}

async function send(email: ClaimedEmail, carrier: Carrier): Promise<void> {
  const { id, kind, shop_id, order_id } = email
  // Read now: the address, the link and the items may have changed meanwhile.
  const order = await readOrder({ shop_id, id: order_id })
  const shop = await readShop(shop_id)
  const { name, email: address } = order.customer
  const misfit = misfitOf(email, order)
  if (misfit || !address) {
    const reason = withdrawalWords[misfit ?? "no_address"]
    return withdrawEmail(email, reason[shop.language])
  }
  try {
    await carrier({
      id,
      shop: { name: oneLine(shop.name), address: shop.contact_email },
      to: { name: oneLine(name), address },
      ...composeEmail(kind, order, shop),
    })
  } catch (err) {
    log.warn({ err, email: id }, "email not sent")
    const reason = oneLine((err as Error).message).slice(0, LONGEST_REASON)
    return recordFailure(email, reason)
  }
  await recordSent(email, order)
}

/** Holds the claim, and no transaction, for as long as the mail server takes. */
export async function attemptEmail(
  email: ClaimedEmail,
  carrier: Carrier = sendBySmtp,
): Promise<void> {
  const renewing = setInterval(
    () =>
      renewClaim(email).catch((err: unknown) =>
        log.warn({ err }, "email claim not renewed"),
      ),
    (LEASE_SECONDS * 1000) / 5,
  )
  try {
    await send(email, carrier)
  } finally {
    clearInterval(renewing)
  }
}
