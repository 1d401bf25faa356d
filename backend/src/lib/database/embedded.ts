import { closeSync, existsSync, mkdirSync, openSync } from "node:fs"
import { join } from "node:path"
import { Duplex } from "node:stream"
import { Worker } from "node:worker_threads"
import { tryLock } from "fs-native-extensions"
import type { PoolConfig } from "pg"
import { log } from "../log"
import { OperatorError } from "../operator-error"
import { paths } from "../paths"

export type Engine = { poolConfig: PoolConfig; stop: () => Promise<void> }

export class FolderInUseError extends OperatorError {}

const DATABASE = "database"

export function hasEmbedded(folder: string): boolean {
  return existsSync(join(folder, DATABASE))
}

/** Two processes would corrupt the folder. The system unlocks it after a kill. */
function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const file = openSync(join(folder, "lock"), "a")
  if (tryLock(file)) return () => closeSync(file)
  closeSync(file)
  throw new FolderInUseError(
    `Another chat-orders process is using ${folder}. Stop it, or set another DATA_DIR.`,
  )
}

/** Stands where pg expects a socket, so no port is ever opened. */
class WorkerSocket extends Duplex {
  private worker?: Worker

  private readonly receive = (reply: Uint8Array): void => {
    this.push(Buffer.from(reply.buffer, reply.byteOffset, reply.length))
  }

  private readonly hangUp = (): void => void this.destroy()

  constructor(private readonly starting: Promise<Worker>) {
    super()
  }

  connect(): void {
    this.starting.then((worker) => {
      this.worker = worker.on("message", this.receive).on("exit", this.hangUp)
      this.emit("connect")
    }, this.hangUp)
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    const message = new Uint8Array(Buffer.concat(writes.map((w) => w.chunk)))
    this.worker?.postMessage(message, [message.buffer])
    done()
  }

  override _final(done: () => void): void {
    done()
    this.hangUp()
  }

  override _destroy(
    error: Error | null,
    done: (error: Error | null) => void,
  ): void {
    this.worker?.off("message", this.receive).off("exit", this.hangUp)
    done(error)
  }
}

/** How long requests are refused after a crash, before the next start. */
const REST_MS = 2000

function spawnWorker(folder: string, onExit: () => void): Promise<Worker> {
  const worker = new Worker(paths.databaseWorker, {
    workerData: join(folder, DATABASE),
    execArgv: [],
  })
  return new Promise((resolve, reject) => {
    worker.once("message", () => resolve(worker))
    worker.on("error", (err) => log.error({ err }, "embedded database failed"))
    worker.once("exit", () => {
      reject(
        new OperatorError(
          `The database in ${folder} cannot start. Is the disk full?`,
        ),
      )
      onExit()
    })
  })
}

/** After a crash, the next connection starts the database again. */
export async function startEmbedded(folder: string): Promise<Engine> {
  const unlock = lockFolder(folder)
  let current: Promise<Worker> | undefined
  let restUntil = 0
  const running = async (): Promise<Worker> => {
    if (Date.now() < restUntil)
      throw new Error("The database has just crashed.")
    return (current ??= spawnWorker(folder, () => {
      current = undefined
      restUntil = Date.now() + REST_MS
    }))
  }
  const stop = async (): Promise<void> => {
    const worker = await current?.catch(() => undefined)
    worker?.postMessage("close")
    if (worker) await new Promise((resolve) => worker.once("exit", resolve))
    unlock()
  }

  await running().catch((error: unknown) => {
    unlock()
    throw error
  })
  return {
    poolConfig: {
      stream: () => new WorkerSocket(running()),
      user: "postgres",
      database: "postgres",
      ssl: false,
      max: 1,
      // The worker has its next statement in hand when it finishes one.
      pipeline: true,
      idleTimeoutMillis: 0,
    },
    stop,
  }
}
