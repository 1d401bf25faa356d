// A PostgreSQL cluster in a temporary folder, for tests and benchmarks.
import { execFileSync } from "node:child_process"
import { randomUUID } from "node:crypto"
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import pg from "pg"
import { findProgram } from "./find-program.ts"
import { freePort } from "./free-port.ts"

export type Cluster = {
  url: string
  start: () => void
  stop: (mode?: "fast" | "immediate") => void
  remove: () => void
}

const DEBIAN = "/usr/lib/postgresql"
const LOCALES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "en_US.UTF-8",
  win32: "en-US",
}

/** The folder of PostgreSQL's server programs, where they are installed. */
export function postgresPrograms(): string | undefined {
  const debian = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, "bin"))
    : []
  const initdb = findProgram(["initdb"], debian.reverse())
  return initdb && dirname(initdb)
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined
  const id = (flag: string): number =>
    Number(execFileSync("id", [flag, "nobody"]))
  return { uid: id("-u"), gid: id("-g") }
}

export async function startCluster(options: string[] = []): Promise<Cluster> {
  const programs = postgresPrograms()
  if (!programs) throw new Error("PostgreSQL's programs are not installed.")
  const folder = mkdtempSync(join(tmpdir(), "chat-orders-pg-"))
  const user = unprivileged()
  if (user) chownSync(folder, user.uid, user.gid)
  const port = await freePort()
  const data = join(folder, "data")
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ["-D", data, ...args], {
      ...user,
      cwd: folder,
      // On Windows the server would inherit a pipe, and hold it open for good.
      stdio: ["ignore", "ignore", "inherit"],
    })
  }
  const flags = [
    `port=${port}`,
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=",
    ...options,
  ]
    .map((option) => `-c ${option}`)
    .join(" ")
  const start = (): void =>
    run("pg_ctl", "-w", "-l", join(folder, "log"), "-o", flags, "start")
  const stop: Cluster["stop"] = (mode = "fast") =>
    run("pg_ctl", "-w", "-m", mode, "stop")

  const text = [
    "-E",
    "UTF8",
    `--locale=${LOCALES[process.platform] ?? "C.UTF-8"}`,
  ]
  run("initdb", "-N", "-U", "postgres", "-A", "trust", ...text)
  start()
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => {
      if (existsSync(join(data, "postmaster.pid"))) stop("immediate")
      rmSync(folder, { recursive: true, force: true })
    },
  }
}

/** Creates an empty database in the cluster and returns its address. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `db_${randomUUID().replaceAll("-", "")}`
  const client = new pg.Client(clusterUrl)
  await client.connect()
  await client.query(`CREATE DATABASE ${name}`)
  await client.end()
  return new URL(`/${name}`, clusterUrl).href
}
