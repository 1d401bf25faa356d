import { existsSync } from "node:fs"
import { openDatabase } from "../lib/database/connection"
import { FolderInUseError } from "../lib/database/embedded"
import { OperatorError } from "../lib/operator-error"
import type { Stop } from "../lib/schedule"
import { settings } from "../lib/settings"
import { askServer } from "./control-socket"
import { runTask, type TaskCall } from "./tasks"

/** Runs a task here, or in the server that has the embedded database open. */
export async function operate(call: TaskCall): Promise<string> {
  const fresh = !settings.databaseUrl && !existsSync(settings.dataDir)
  if (fresh && call.task !== "addShop") {
    throw new OperatorError(
      `There is no data in ${settings.dataDir}. Check DATA_DIR.`,
    )
  }
  let close: Stop
  try {
    close = await openDatabase()
  } catch (error) {
    if (error instanceof FolderInUseError) return askServer(call)
    throw error
  }
  return runTask(call).finally(close)
}
