import { backUpBeforeUpgrade } from "../backup/automatic"
import { openDatabase } from "../lib/database/connection"
import { FolderInUseError, hasEmbedded } from "../lib/database/embedded"
import { OperatorError } from "../lib/operator-error"
import type { Stop } from "../lib/schedule"
import { dataPlace, settings } from "../lib/settings"
import { askServer } from "./control-socket"
import { runTask, type TaskCall } from "./tasks"

function noData(): OperatorError {
  return new OperatorError(
    `There is no data in ${dataPlace()}. Run this in the server's folder, or with its DATA_DIR or DATABASE_URL. A first shop is made by "chat-orders start".`,
  )
}

/** A backup is of the data as it is, so it can be taken before an upgrade. */
function openExisting({ task }: TaskCall): Promise<Stop> {
  if (!settings.databaseUrl && !hasEmbedded(settings.dataDir)) throw noData()
  const asFound = task === "backup"
  return openDatabase({
    asFound,
    async prepare(found) {
      if (found.version === 0) throw noData()
      if (!asFound) await backUpBeforeUpgrade(found)
    },
  })
}

/** Runs a task here, or in the server that has the embedded database open. */
export async function operate(call: TaskCall): Promise<string> {
  let close: Stop
  try {
    close = await openExisting(call)
  } catch (error) {
    if (error instanceof FolderInUseError) return askServer(call)
    throw error
  }
  return runTask(call).finally(close)
}
