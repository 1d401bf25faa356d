import { spawn } from "node:child_process"
import { once } from "node:events"

export const TOOL_SETTINGS = {
  // Compilers make much garbage. With this room, far less of it is copied.
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`,
  // These keep them off the network.
  CHECKPOINT_DISABLE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
}

export type Place = { cwd?: string; env?: NodeJS.ProcessEnv }

/** Runs a command and returns what it printed, or throws with that text. */
export async function run(
  command: string,
  { cwd, env }: Place = {},
): Promise<string> {
  const child = spawn(command, {
    cwd,
    shell: true,
    env: { ...process.env, ...TOOL_SETTINGS, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  })
  let output = ""
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => (output += text))
  }
  const [status] = await once(child, "close")
  if (status !== 0) throw new Error(`${output}\n"${command}" failed.`)
  return output
}
