// The demo from source, at one address. The server starts again when its
// source is saved, and the app refreshes in place.
import { type ChildProcess, spawn } from "node:child_process"
import { once } from "node:events"
import { existsSync } from "node:fs"
import { fileURLToPath } from "node:url"
import { startGateway } from "./dev/gateway"
import { freePort } from "./free-port"
import { type Place, TOOL_SETTINGS } from "./shell"

if (existsSync(".env")) process.loadEnvFile()
const port = Number(process.env.PORT || 3000)
const ports = {
  app: await freePort(),
  server: await freePort(),
  emails: await freePort(),
}

/** The app's screens, and what Metro serves beside them. */
const METRO =
  /^\/((app|assets|_expo|hot|message|logs|symbolicate|open-stack-frame|favicon\.ico)\b|[^?]*\.(bundle|map)(\?|$))/

await startGateway(port, (path) => {
  if (METRO.test(path)) return ports.app
  return path.startsWith("/emails") ? ports.emails : ports.server
})

function startTool(
  name: string,
  args: string[],
  { cwd, env }: Place,
): ChildProcess {
  const tool = fileURLToPath(import.meta.resolve(name))
  return spawn(process.execPath, [tool, ...args], {
    cwd,
    env: { ...process.env, ...TOOL_SETTINGS, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  })
}

/** The server is made from these too, without importing them. */
const alsoWatched = [
  "backend/prisma/**/*",
  "backend/src/lib/**/*-worker.ts",
  "backend/src/pages/**/browser/*",
].flatMap((pattern) => ["--include", pattern])

const tools = [
  startTool(
    "tsx/cli",
    [
      "watch",
      "--clear-screen=false",
      ...alsoWatched,
      "--exclude",
      "backend/src/generated/**/*",
      "scripts/dev/server.ts",
    ],
    {
      env: {
        HOST: "127.0.0.1",
        PORT: String(ports.server),
        EMAILS_PORT: String(ports.emails),
        PUBLIC_URL: `http://localhost:${port}`,
      },
    },
  ),
  startTool(
    "expo/bin/cli",
    ["start", "--localhost", "--port", String(ports.app)],
    {
      cwd: "admin",
    },
  ),
]

function stopTools(): void {
  for (const tool of tools) tool.kill()
}
process.on("SIGINT", stopTools).on("SIGTERM", stopTools)
const exits = tools.map((tool) => once(tool, "exit"))
const [code] = await Promise.race(exits)
stopTools()
await Promise.all(exits)
process.exit(code)
