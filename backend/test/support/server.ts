import { cpSync, mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, beforeAll, inject } from "vitest"
import { freePort } from "../../../scripts/free-port"
import { createDatabase } from "../../../scripts/throwaway-postgres"
import { configure } from "../../src/lib/settings"
import { startServer } from "../../src/server"

/** Settings for a free port and an empty database of the kind under test. */
export async function blankEnvironment(mode = "shop") {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "chat-orders-test-"))
  const env = { PORT: String(await freePort()), DATA_DIR }
  const cluster = inject("clusterUrl")
  if (cluster) return { ...env, DATABASE_URL: await createDatabase(cluster) }
  cpSync(inject("blankFolder"), join(DATA_DIR, mode), { recursive: true })
  return env
}

/**
 * Runs the real server in this process for one test file, so that tests can
 * also read `db`. `environment` may be an async function of the port.
 */
export function serve({ mode = "shop", environment = {} } = {}) {
  let stop
  const server = {
    env: {},
    async start(changed = {}) {
      configure(mode, Object.assign(server.env, changed))
      stop = await startServer()
    },
    stop: () => stop?.(),
  }
  beforeAll(async () => {
    server.env = await blankEnvironment(mode)
    await server.start(
      typeof environment === "function"
        ? await environment(server.env.PORT)
        : environment,
    )
  })
  afterAll(async () => {
    await server.stop()
    rmSync(server.env.DATA_DIR, { recursive: true, force: true })
  })
  return server
}
