import { once } from "node:events"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { createServer } from "node:http"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { json } from "node:stream/consumers"

const providerModule = (origin) => `
const call = async (name, input) => {
  const answer = await fetch("${origin}/" + name, { method: "POST", body: JSON.stringify(input) })
  if (!answer.ok) throw new Error("refused")
  return answer.json()
}
export default {
  origins: ["${origin}"],
  open: (checkout) => call("open", checkout),
  inspect: (reference) => call("inspect", reference),
  capture: (reference) => call("capture", reference),
  cancel: (reference) => call("cancel", reference),
  referenceIn: ({ body }) => JSON.parse(body).payment,
}`

/**
 * A payment company on a loopback port, and a provider module for it outside
 * the source tree. `before[call]` runs ahead of a call, and may throw.
 */
export async function startPaymentCompany() {
  const payments = new Map()
  const before = {}
  const shift = (from, state) => (reference) => {
    const payment = payments.get(reference)
    if (from.includes(payment.state)) payment.state = state
    return payment
  }
  const calls = {
    open: (checkout) => {
      const reference = `pay_${checkout.attempt_id}`
      payments.set(reference, { ...checkout, reference, state: "created" })
      return { reference, redirect_url: `${origin}/${reference}` }
    },
    inspect: (reference) => payments.get(reference),
    capture: shift(["approved"], "captured"),
    cancel: shift(["created", "approved"], "failed"),
  }
  const server = createServer(async (req, res) => {
    const name = req.url.slice(1)
    try {
      if (req.method === "GET") {
        const { return_url } = shift(["created"], "approved")(name)
        res.setHeader("content-type", "text/html")
        return res.end(`<a href="${return_url}">Back to the shop</a>`)
      }
      const input = await json(req)
      await before[name]?.(input)
      res.end(JSON.stringify(calls[name](input)))
    } catch {
      res.writeHead(500).end()
    }
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  const origin = `http://127.0.0.1:${server.address().port}`
  const folder = mkdtempSync(join(tmpdir(), "chat-orders-provider-"))
  const write = (name, source) => {
    writeFileSync(join(folder, name), source)
    return join(folder, name)
  }
  return {
    origin,
    payments,
    before,
    write,
    path: write("provider.mjs", providerModule(origin)),
    stop: () => {
      server.close().closeAllConnections()
      rmSync(folder, { recursive: true })
    },
  }
}
