import type { Server as HttpServer } from "node:http"
import { createAdapter } from "@socket.io/postgres-adapter"
import { Server } from "socket.io"
import type { LiveEvents, LiveTopic } from "@chat-orders/common/schemas/live"
import { changes } from "./lib/changes"
import { pool } from "./lib/database/connection"
import { log } from "./lib/log"
import type { Stop } from "./lib/schedule"
import { settings } from "./lib/settings"
import { callerFor } from "./services/accounts/session.service"

type BetweenServers = { sessionsEnded: (shopId: string) => void }
type Device = { shopId: string; token: string }

/** A shop hears at most once in this time, however many orders arrive. */
const QUIET_MS = 500

/** Tells at once, then gathers what follows until the quiet time is over. */
function throttled(
  tell: (shopId: string, topics: LiveTopic[]) => void,
): (shopId: string, topics: LiveTopic[]) => void {
  const gathered = new Map<string, Set<LiveTopic>>()
  return function changed(shopId, topics) {
    const waiting = gathered.get(shopId)
    if (waiting) return topics.forEach((topic) => waiting.add(topic))
    const next = new Set<LiveTopic>()
    gathered.set(shopId, next)
    tell(shopId, topics)
    setTimeout(() => {
      gathered.delete(shopId)
      if (next.size > 0) changed(shopId, [...next])
    }, QUIET_MS).unref()
  }
}

/** Tells a shop's devices which kinds of record changed, never the records. */
export function startLiveUpdates(http: HttpServer): Stop {
  const io = new Server<object, LiveEvents, BetweenServers, Device>(http, {
    serveClient: false,
    maxHttpBufferSize: 4096,
  })
  const shared = Boolean(settings.databaseUrl)
  if (shared) {
    const errorHandler = (err: Error): void =>
      log.warn({ err }, "live updates interrupted")
    io.adapter(createAdapter(pool, { errorHandler }))
  }

  io.use((socket, next) => {
    const token = String(socket.handshake.auth.token)
    callerFor(token).then(
      ({ shop_id }) => {
        socket.data = { shopId: shop_id, token }
        next()
      },
      () => next(new Error("signed_out")),
    )
  })
  io.on("connection", (socket) => void socket.join(socket.data.shopId))

  /** A last nudge makes the device call, meet its 401 and return to Sign in. */
  function dropSignedOut(shopId: string): void {
    for (const socket of io.sockets.sockets.values()) {
      if (socket.data.shopId !== shopId) continue
      callerFor(socket.data.token).catch(() => {
        socket.emit("changed", ["settings"])
        socket.disconnect()
      })
    }
  }
  function handleSessionsEnded(shopId: string): void {
    dropSignedOut(shopId)
    if (shared) io.serverSideEmit("sessionsEnded", shopId)
  }
  let open = true
  const handleChanged = throttled((shopId, topics) => {
    if (open) io.to(shopId).emit("changed", topics)
  })

  io.on("sessionsEnded", dropSignedOut)
  changes.on("changed", handleChanged).on("sessionsEnded", handleSessionsEnded)
  return async () => {
    open = false
    changes
      .off("changed", handleChanged)
      .off("sessionsEnded", handleSessionsEnded)
    await io.close()
  }
}
