import { once } from "node:events"
import { closeSync, mkdirSync, openSync } from "node:fs"
import { join } from "node:path"
import { Duplex } from "node:stream"
import { Worker } from "node:worker_threads"
import { tryLock } from "fs-native-extensions"
import type { PoolConfig } from "pg"
import { OperatorError } from "../operator-error"
import { paths } from "../paths"

export type Engine = { poolConfig: PoolConfig; stop: () => Promise<void> }

export class FolderInUseError extends OperatorError {}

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
  private readonly receive = (reply: Uint8Array): void => {
    this.push(Buffer.from(reply.buffer, reply.byteOffset, reply.length))
  }

  constructor(private readonly worker: Worker) {
    super()
    worker.on("message", this.receive)
  }

  connect(): void {
    process.nextTick(() => this.emit("connect"))
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    const message = new Uint8Array(Buffer.concat(writes.map((w) => w.chunk)))
    this.worker.postMessage(message, [message.buffer])
    done()
  }

  override _final(done: () => void): void {
    done()
    this.destroy()
  }

  override _destroy(
    error: Error | null,
    done: (error: Error | null) => void,
  ): void {
    this.worker.off("message", this.receive)
    done(error)
  }
}

export async function startEmbedded(folder: string): Promise<Engine> {
  const unlock = lockFolder(folder)
  const worker = new Worker(paths.databaseWorker, {
    workerData: join(folder, "database"),
    execArgv: [],
  })
  worker.once("exit", unlock)
  await once(worker, "message")
  return {
    poolConfig: {
      stream: () => new WorkerSocket(worker),
      user: "postgres",
      database: "postgres",
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
    },
    stop: async () => {
      worker.postMessage("close")
      await once(worker, "exit")
    },
  }
}
