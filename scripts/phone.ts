// Starts Expo, with the app pointed at the server on this computer.
// Given `demo`, it starts that server instead, open to the local network.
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

function handOver(command: string, cwd: string, env: NodeJS.ProcessEnv): void {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...env },
  })
  process.exitCode = status ?? 1
}

const options = process.argv.slice(2).join(" ")
if (options === "demo") {
  handOver("npm run demo", ".", { HOST: "0.0.0.0", PUBLIC_URL: server })
} else {
  console.log(`The app will call ${server}. To serve the demo there, run beside this:
  npm run phone demo
`)
  handOver(`npx expo start ${options}`, "admin", {
    EXPO_PUBLIC_API_URL: server,
  })
}
