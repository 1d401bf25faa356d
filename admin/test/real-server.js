/* global __dirname */
const { spawn } = require("node:child_process")
const { once } = require("node:events")
const { mkdtempSync, rmSync } = require("node:fs")
const { tmpdir } = require("node:os")
const { join } = require("node:path")
const { setTimeout: sleep } = require("node:timers/promises")
const { freePort } = require("../../scripts/free-port")

const PROGRAM = join(__dirname, "../../backend/dist/server/cli.js")

/** Runs the built server's demo on a database of its own. */
exports.startDemo = async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "chat-orders-phone-"))
  const PORT = String(await freePort())
  const origin = `http://127.0.0.1:${PORT}`
  const server = spawn(process.execPath, [PROGRAM, "demo"], {
    cwd: DATA_DIR,
    env: { DATA_DIR, PORT },
    stdio: ["ignore", "ignore", "pipe"],
  })
  let log = ""
  server.stderr.on("data", (text) => (log += text))
  const exited = once(server, "exit")
  while (!(await fetch(`${origin}/health`).catch(() => null))?.ok) {
    if (server.exitCode !== null)
      throw new Error(`The demo did not start:\n${log}`)
    await sleep(200)
  }
  const stop = async () => {
    server.kill()
    await exited
    rmSync(DATA_DIR, { recursive: true, force: true })
  }
  return { origin, stop }
}
