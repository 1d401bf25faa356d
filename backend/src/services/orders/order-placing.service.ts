import { randomUUID } from "node:crypto"
import type { Order } from "@chat-orders/common/schemas/order"
import type { OrderRequest } from "@chat-orders/common/schemas/order-request"
import { inBatches, type Ticket } from "../../lib/batches"
import { announce } from "../../lib/changes"
import { db } from "../../lib/database/connection"
import { violates } from "../../lib/database/errors"
import { found, Refusal } from "../../lib/refusal"
import { sha256 } from "../../lib/secrets"
import type { Caller } from "../accounts/session.service"
import { readOrder, readOrders } from "./order-query.service"
import { quoteOrder, readOffer } from "./order-quote.service"
import { type Idempotency, type Placing, writeOrders } from "./order-writing"

const MOST_TRIES = 10
const LARGEST_BATCH = 16

function lostRace(error: unknown): boolean {
  return (
    violates(error, "check", "products_stock_in_bounds") ||
    violates(error, "foreign_key")
  )
}

/**
 * Orders of a shop queue for its counter anyway, so those that arrive together
 * share one reading, one write and one commit. If that write is refused, each
 * is quoted again alone, to say what is short or gone by now.
 */
async function placeTogether(
  batch: Ticket<Placing, Order>[],
  shopId: string,
  tries = MOST_TRIES,
): Promise<void> {
  if (tries === 0) {
    throw new Refusal(409, "busy", {
      en: "Stock is changing quickly. Try again",
      th: "สต็อกกำลังเปลี่ยนแปลง โปรดลองอีกครั้ง",
    })
  }
  const offer = await readOffer(
    db,
    shopId,
    batch.map(({ request }) => request),
  )
  const quoted = batch.flatMap((ticket) => {
    try {
      return { ...ticket, ...quoteOrder(offer, ticket.request) }
    } catch (refusal) {
      ticket.reject(refusal)
      return []
    }
  })
  if (quoted.length === 0) return
  try {
    await writeOrders(shopId, quoted)
  } catch (error) {
    const holdsRepeat = quoted.length > 1 && violates(error, "unique")
    if (!lostRace(error) && !holdsRepeat) throw error
    for (const ticket of quoted) {
      await placeTogether([ticket], shopId, tries - 1).catch(ticket.reject)
    }
    return
  }
  announce(shopId, "orders", "products", "customers")
  // Not awaited, so that the next batch is under way meanwhile.
  const reading = readOrders(
    shopId,
    quoted.map(({ id }) => id),
  )
  for (const { id, resolve } of quoted) {
    resolve(
      reading.then((orders) => found(orders.find((order) => order.id === id))),
    )
  }
}

const place = inBatches(LARGEST_BATCH, placeTogether)

/** What makes two requests the same order. Prices may move between them. */
function hashOf({ expected_total_minor: _, ...request }: OrderRequest): string {
  const lines = request.lines.map((line) => `${line.product_id} ${line.qty}`)
  const { name, phone, email = null } = request.customer
  const customer = { name, phone, email }
  return sha256(JSON.stringify({ ...request, customer, lines: lines.sort() }))
}

async function placedEarlier(
  shop_id: string,
  { idempotency_key, request_hash }: Idempotency,
): Promise<string | undefined> {
  const earlier = await db.order.findFirst({
    where: { shop_id, idempotency_key },
  })
  if (!earlier || earlier.request_hash === request_hash) return earlier?.id
  const { id, number } = earlier
  throw new Refusal(
    409,
    "idempotency_key_reused",
    {
      en: `This draft was already placed as order #${number}, with other contents`,
      th: `ร่างนี้ถูกสั่งไปแล้วเป็นออเดอร์ #${number} ซึ่งมีรายละเอียดต่างกัน`,
    },
    { order: { id, number } },
  )
}

export async function placeOrder(
  caller: Caller,
  request: OrderRequest,
  key?: string,
): Promise<{ order: Order; repeated: boolean }> {
  const { shop_id } = caller
  const idempotency = key
    ? { idempotency_key: key, request_hash: hashOf(request) }
    : undefined
  try {
    const placing = { id: randomUUID(), caller, request, idempotency }
    return { order: await place(shop_id, placing), repeated: false }
  } catch (error) {
    // A repeat fails on the key, or on the very stock that the first one took.
    const earlier = idempotency && (await placedEarlier(shop_id, idempotency))
    if (!earlier) throw error
    return { order: await readOrder({ shop_id, id: earlier }), repeated: true }
  }
}
