import { once } from "node:events"
import { createServer, type IncomingMessage, request } from "node:http"
import { connect, type Socket } from "node:net"
import { pipeline } from "node:stream"
import { setTimeout as sleep } from "node:timers/promises"

/** Either end may hang up at any time, and `pipeline` then closes the other. */
const ignore = (): void => {}

/**
 * Serves several local ports as one, since the web app calls the address that
 * it came from. A request waits while its server is starting.
 */
export async function startGateway(
  port: number,
  portFor: (path: string) => number,
): Promise<void> {
  async function reach(req: IncomingMessage): Promise<Socket | undefined> {
    while (!req.socket.destroyed) {
      const socket = connect(portFor(req.url ?? "/"), "localhost")
      if (await once(socket, "connect").catch(ignore)) return socket
      await sleep(100)
    }
  }

  const gateway = createServer(async (req, res) => {
    const socket = await reach(req)
    if (!socket) return
    const { method, url: path, headers } = req
    const onward = request(
      { method, path, headers, createConnection: () => socket },
      (answer) => {
        res.writeHead(answer.statusCode ?? 502, answer.rawHeaders)
        pipeline(answer, res, () => socket.destroy())
      },
    )
    req.pipe(onward).on("error", () => res.destroy())
  })

  gateway.on("upgrade", async (req, browser, head) => {
    browser.on("error", ignore)
    const socket = await reach(req)
    if (!socket) return
    const headers = Object.entries(req.headers).map((pair) => pair.join(": "))
    socket.write([`GET ${req.url} HTTP/1.1`, ...headers, "\r\n"].join("\r\n"))
    socket.write(head)
    pipeline(browser, socket, browser, ignore)
  })

  await once(gateway.listen(port, "127.0.0.1"), "listening")
}
