import type { OrderMove } from "@chat-orders/common/rules/order-moves"
import type { Deed } from "@chat-orders/common/rules/order-outcome"
import type { OrderStatus } from "@chat-orders/common/rules/order-status"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type {
  Order,
  OrderOverview,
  OrderSummary,
} from "@chat-orders/common/schemas/order"
import type {
  Correction,
  OrderFlag,
  OrderRequestBody,
} from "@chat-orders/common/schemas/order-request"
import { multipart } from "@/lib/files"
import type { PickedFile } from "@/lib/picked-file"
import { api, type PageRequest, readPage } from "./client"

export type OrderFilter = {
  status?: OrderStatus
  flag?: OrderFlag
  q?: string
  customer_id?: string
}

export type OrderPlacing = { body: OrderRequestBody; idempotencyKey: string }

export type OrderEditing = {
  id: string
  body: OrderRequestBody & { revision: number }
}

const MOVE_PATHS = {
  payment_confirmed: "confirm-payment",
  part_paid: "accept-part-payment",
  payment_rejected: "reject-payment",
  payment_undone: "undo-payment",
  collected: "collect",
  refunded: "refund",
  settled: "settle",
  shipped: "ship",
  returned: "return",
  cancelled: "cancel",
} satisfies Partial<Record<OrderMove, string>>

/** What staff do to an order. The same value is previewed and then sent. */
export type StaffDeed = Deed & {
  move: keyof typeof MOVE_PATHS
  notice_id?: string
  reason?: string | null
  tracking_no?: string | null
}

/** The order as staff saw it, and a key under which a request applies once. */
export type MoveTarget = { id: string; revision: number; key: string }

export type TransferEntry = {
  amount: string
  paid_at: string
  note?: string | null
  slip: PickedFile | null
}

function once(key: string): { headers: Record<string, string> } {
  return { headers: { "Idempotency-Key": key } }
}

export const ordersApi = {
  list: (filter: OrderFilter, page: PageRequest): Promise<Page<OrderSummary>> =>
    readPage("/orders", filter, page),
  overview: (): Promise<OrderOverview> => api.get("/orders/overview"),
  one: (id: string): Promise<Order> =>
    api.get(`/orders/${encodeURIComponent(id)}`),
  /** Up to 100. */
  whole: (ids: readonly string[]): Promise<Page<Order>> =>
    readPage("/orders/whole", { ids: ids.join(",") }, {}),
  place: ({ body, idempotencyKey }: OrderPlacing): Promise<Order> =>
    api.post("/orders", body, once(idempotencyKey)),
  edit: ({ id, body }: OrderEditing): Promise<Order> =>
    api.put(`/orders/${id}`, body),
  move: (
    { id, revision, key }: MoveTarget,
    { move, ...body }: StaffDeed,
  ): Promise<Order> =>
    api.post(
      `/orders/${id}/${MOVE_PATHS[move]}`,
      { ...body, revision },
      once(key),
    ),
  correct: (
    { id, revision, key }: MoveTarget,
    body: Correction,
  ): Promise<Order> =>
    api.patch(`/orders/${id}`, { ...body, revision }, once(key)),
  resendEmail: (id: string): Promise<Order> =>
    api.post(`/orders/${id}/resend-email`),
  enterTransfer: async (id: string, entry: TransferEntry): Promise<Order> =>
    api.upload(`/orders/${id}/transfer-notice`, await multipart(entry)),
}
