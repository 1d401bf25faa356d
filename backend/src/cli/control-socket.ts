// The embedded database admits one process, so commands ask the running
// server. The socket lies in the data folder, which only its own user can open.
import { once } from "node:events"
import { chmodSync, rmSync } from "node:fs"
import { createServer, request } from "node:http"
import { json } from "node:stream/consumers"
import { log } from "../lib/log"
import { OperatorError } from "../lib/operator-error"
import type { Stop } from "../lib/schedule"
import { sha256 } from "../lib/secrets"
import { settings } from "../lib/settings"
import { runTask, type TaskCall } from "./tasks"

type Reply = { output: string } | { problem: string }

const SOCKET = "control.sock"

/** A socket's path may be only about 100 bytes, so it is named from inside. */
function atSocket<Result>(use: (path: string) => Result): Result {
  if (process.platform === "win32") {
    return use(`\\\\.\\pipe\\chat-orders-${sha256(settings.dataDir)}`)
  }
  const home = process.cwd()
  process.chdir(settings.dataDir)
  try {
    return use(SOCKET)
  } finally {
    process.chdir(home)
  }
}

async function answer(call: Promise<unknown>): Promise<Reply> {
  try {
    return { output: await runTask((await call) as TaskCall) }
  } catch (err) {
    if (err instanceof OperatorError) return { problem: err.message }
    log.error({ err }, "command failed")
    return { problem: "The server could not do this. See its log." }
  }
}

export async function serveTasks(): Promise<Stop> {
  const server = createServer(async (req, res) => {
    res.end(JSON.stringify(await answer(json(req))))
  })
  atSocket((path) => {
    // We hold the folder's lock, so a socket found here is a dead server's.
    if (path === SOCKET) rmSync(path, { force: true })
    server.listen(path)
    if (path === SOCKET) chmodSync(path, 0o600)
  })
  await once(server, "listening")
  return async () => {
    await once(
      atSocket(() => server.close()),
      "close",
    )
  }
}

export async function askServer(call: TaskCall): Promise<string> {
  const sent = atSocket((socketPath) =>
    request({ socketPath, method: "POST", agent: false }),
  )
  const [response] = await once(
    sent.end(JSON.stringify(call)),
    "response",
  ).catch(() => {
    throw new OperatorError(
      `Another chat-orders process is using ${settings.dataDir} and does not answer. Try again shortly.`,
    )
  })
  const reply = (await json(response)) as Reply
  if ("problem" in reply) throw new OperatorError(reply.problem)
  return reply.output
}
