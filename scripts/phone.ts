// Starts Expo, with the app pointed at the server on this computer.
import { spawnSync } from "node:child_process"
import { existsSync } from "node:fs"
import { networkInterfaces } from "node:os"

if (existsSync(".env")) process.loadEnvFile()
const { EXPO_PUBLIC_API_URL, PUBLIC_URL, PORT } = process.env

const address = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address
const server =
  EXPO_PUBLIC_API_URL ||
  PUBLIC_URL ||
  `http://${address ?? "localhost"}:${PORT || 3000}`

console.log(`The app will call ${server}. To serve the demo there, run beside this:
  HOST=0.0.0.0 PUBLIC_URL=${server} npm run demo
`)
const { status } = spawnSync(
  "npx",
  ["expo", "start", ...process.argv.slice(2)],
  {
    cwd: "admin",
    shell: true,
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_API_URL: server },
  },
)
process.exitCode = status ?? 1
