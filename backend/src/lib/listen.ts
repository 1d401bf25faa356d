import { once } from "node:events"
import { createServer, type RequestListener, type Server } from "node:http"
import { OperatorError } from "./operator-error"
import type { Stop } from "./schedule"
import { settings } from "./settings"

/** How long requests in flight get to finish at shutdown. */
const GRACE_MS = 25_000

export async function listen(app: RequestListener): Promise<Server> {
  const { port, host } = settings
  // Longer than a proxy's own idle time, so that the proxy hangs up first.
  const http = createServer({ keepAliveTimeout: 125_000 }, app)
  await once(http.listen(port, host), "listening").catch((error: Error) => {
    throw new OperatorError(
      `Cannot serve on HOST ${host}, PORT ${port}: ${error.message}`,
    )
  })
  return http
}

/** Runs `close`, letting requests in flight finish but taking no more. */
export async function drain(http: Server, close: Stop): Promise<void> {
  http.prependListener("request", (_req, res) =>
    res.setHeader("Connection", "close"),
  )
  const sweep = setInterval(() => http.closeIdleConnections(), 100)
  const deadline = setTimeout(() => http.closeAllConnections(), GRACE_MS)
  await close()
  clearInterval(sweep)
  clearTimeout(deadline)
}
