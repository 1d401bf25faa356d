// Runs the built `chat-orders` program, for tests and benchmarks.
import { type ChildProcess, spawn } from "node:child_process"
import { once } from "node:events"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"

const PROGRAM = join(import.meta.dirname, "../backend/dist/server/cli.js")

export type Environment = Record<string, string | undefined>

export type Run = {
  child: ChildProcess
  /** All that it has printed so far. */
  output: () => string
  /** Its exit code. */
  exited: Promise<number | null>
}

export type Serving = Run & {
  origin: string
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

/** It sees only the given settings: none of the caller's, and no `.env`. */
export function launch(args: string[], env: Environment): Run {
  const child = spawn(process.execPath, [PROGRAM, ...args], {
    cwd: env.DATA_DIR ?? tmpdir(),
    env: { PATH: process.env.PATH, SystemRoot: process.env.SystemRoot, ...env },
  })
  let output = ""
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => (output += text))
  }
  const exited = once(child, "close").then(([code]) => code as number | null)
  return { child, output: () => output, exited }
}

export async function command(
  args: string[],
  env: Environment,
): Promise<{ code: number | null; output: string }> {
  const run = launch(args, env)
  return { code: await run.exited, output: run.output() }
}

/** Resolves once the server has said where it is serving. */
export async function startProgram(
  mode: "start" | "demo",
  env: Environment,
): Promise<Serving> {
  const run = launch([mode], env)
  while (!/https?:\/\//.test(run.output())) {
    if (run.child.exitCode !== null) throw new Error(run.output())
    await sleep(10)
  }
  return {
    ...run,
    origin: `http://127.0.0.1:${env.PORT}`,
    stop: (signal = "SIGTERM") => {
      run.child.kill(signal)
      return run.exited
    },
  }
}
