import type {
  ChatReading,
  ChatRequest,
  Place,
} from "@chat-orders/common/schemas/chat"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type { Product } from "@chat-orders/common/schemas/product"
import { api, readPage } from "./client"

export type Teaching = { product_id: string; alias: string }

export const chatApi = {
  read: (request: ChatRequest): Promise<ChatReading> =>
    api.post("/chat/read", request),
  teach: ({ product_id, alias }: Teaching): Promise<Product> =>
    api.post(`/products/${product_id}/aliases`, { alias }),
  places: (q: string, signal: AbortSignal): Promise<Page<Place>> =>
    readPage("/places", { q }, { signal }),
}
