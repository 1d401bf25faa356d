import { log } from "../lib/log"
import type { Stop } from "../lib/schedule"
import { settings } from "../lib/settings"
import { startServer } from "../server"
import { hasShop } from "../services/accounts/setup.service"
import { warmReader } from "../services/chat/warm-up"
import { serveTasks } from "./control-socket"
import { runTask } from "./tasks"

async function welcome(): Promise<string[]> {
  if (settings.mode === "demo") {
    return (await import("../demo/welcome")).demoWelcome()
  }
  const address = `chat-orders is serving ${settings.publicUrl}`
  if (await hasShop()) return [address]
  return [address, "", await runTask({ task: "addShop", argument: "" })]
}

/** Serves until told to stop, and then finishes the requests in flight. */
export async function serve(opening: Promise<Stop>): Promise<void> {
  const signalled = new Promise((resolve) => {
    // Heard for good: npm passes on a Ctrl-C that we have already had.
    process.on("SIGINT", resolve).on("SIGTERM", resolve)
  })
  const stopServer = await startServer(opening, warmReader)
  const stopTasks = settings.databaseUrl ? undefined : await serveTasks()
  log.info({ mode: settings.mode, port: settings.port }, "started")
  console.log(["", ...(await welcome()), ""].join("\n"))

  await signalled
  await stopTasks?.()
  await stopServer()
  log.info("stopped")
}
