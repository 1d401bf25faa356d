import { io } from "socket.io-client"
import { onTestFinished } from "vitest"
import { settings } from "../../src/lib/settings"

/** Connects for live updates as the app does. `heard` gathers them. */
export async function listen(token, origin?) {
  const socket = io(origin ?? `http://127.0.0.1:${settings.port}`, {
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
  })
  onTestFinished(() => void socket.close())
  const heard = []
  socket.on("changed", (topics) => heard.push(topics))
  await new Promise((resolve, reject) =>
    socket.on("connect", resolve).on("connect_error", reject),
  )
  return { socket, heard }
}
