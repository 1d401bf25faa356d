import type { ChatReading, Place } from "@chat-orders/common/schemas/chat"
import type { Page } from "@chat-orders/common/schemas/envelope"
import { api, readPage } from "./client"

export const chatApi = {
  read: (text: string): Promise<ChatReading> =>
    api.post("/chat/read", { text }),
  places: (q: string, signal: AbortSignal): Promise<Page<Place>> =>
    readPage("/places", { q }, { signal }),
}
