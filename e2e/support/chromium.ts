import { existsSync } from "node:fs"
import { delimiter, join } from "node:path"

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome"]

/** From CHROMIUM_PATH or PATH. Undefined leaves Playwright to use its own. */
export function installedChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH
  return (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => PROGRAMS.map((program) => join(folder, program)))
    .find((path) => existsSync(path))
}
