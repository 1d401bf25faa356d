import type { LiveEvents } from "@chat-orders/common/schemas/live"
import { io, type Socket } from "socket.io-client"
import { serverAddress } from "./server-address"

export function openLiveSocket(token: string): Socket<LiveEvents> {
  return io(serverAddress(), { transports: ["websocket"], auth: { token } })
}
