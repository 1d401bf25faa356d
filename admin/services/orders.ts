import type { OrderStatus } from "@chat-orders/common/rules/order-status"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type {
  Order,
  OrderOverview,
  OrderSummary,
} from "@chat-orders/common/schemas/order"
import type {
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

export type OrderAction = {
  action:
    "confirm-payment" | "reject-payment" | "ship" | "cancel" | "resend-email"
  revision?: number
  reason?: string | null
  tracking_no?: string | null
}

export type TransferEntry = {
  amount: string
  paid_at: string
  note?: string | null
  slip: PickedFile | null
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
    api.post("/orders", body, {
      headers: { "Idempotency-Key": idempotencyKey },
    }),
  edit: ({ id, body }: OrderEditing): Promise<Order> =>
    api.put(`/orders/${id}`, body),
  act: (id: string, { action, ...body }: OrderAction): Promise<Order> =>
    api.post(`/orders/${id}/${action}`, body),
  enterTransfer: async (id: string, entry: TransferEntry): Promise<Order> =>
    api.upload(`/orders/${id}/transfer-notice`, await multipart(entry)),
}
