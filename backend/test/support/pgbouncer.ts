import { spawn } from "node:child_process"
import { once } from "node:events"
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createInterface } from "node:readline"
import { findProgram } from "../../../scripts/find-program"
import { freePort } from "../../../scripts/free-port"

/** A real PgBouncer in session mode, before every database of a cluster. */
export async function startPgbouncer(clusterUrl) {
  const folder = mkdtempSync(join(tmpdir(), "chat-orders-pgbouncer-"))
  chmodSync(folder, 0o755)
  const port = await freePort()
  writeFileSync(join(folder, "users.txt"), '"postgres" ""\n')
  writeFileSync(
    join(folder, "pgbouncer.ini"),
    `[databases]
    * = host=127.0.0.1 port=${new URL(clusterUrl).port}
    [pgbouncer]
    listen_addr = 127.0.0.1
    listen_port = ${port}
    unix_socket_dir =
    auth_type = trust
    auth_file = users.txt
    pool_mode = session
    default_pool_size = 50
    max_client_conn = 200
    ; Each test has a database of its own, whose connections would pile up.
    server_idle_timeout = 1
    `,
  )
  // It refuses to run as root.
  const user = process.getuid?.() === 0 ? ["--user", "nobody"] : []
  const child = spawn(
    findProgram(["pgbouncer"], ["/usr/sbin"]),
    [...user, "pgbouncer.ini"],
    {
      cwd: folder,
    },
  )
  const exited = once(child, "exit")
  await new Promise((resolve, reject) => {
    let last = ""
    createInterface(child.stderr)
      .on("line", (line) => (last = line).includes("process up") && resolve())
      .on("close", () => reject(new Error(last)))
  })
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async stop() {
      child.kill("SIGKILL")
      await exited
      rmSync(folder, { recursive: true })
    },
  }
}
