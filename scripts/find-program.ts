import { existsSync } from "node:fs"
import { delimiter, join } from "node:path"

const SUFFIX = process.platform === "win32" ? ".exe" : ""

/** The path of the first of `names` that is in `firstIn` or on the PATH. */
export function findProgram(
  names: string[],
  firstIn: string[] = [],
): string | undefined {
  const folders = [...firstIn, ...(process.env.PATH ?? "").split(delimiter)]
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name + SUFFIX)))
    .find((path) => existsSync(path))
}

/** Says that a check is left out. CI leaves out none, so there it throws. */
export function doWithout(program: string): void {
  const missing = `${program} is not installed, so its checks cannot run.`
  if (process.env.CI) throw new Error(missing)
  console.warn(missing)
}
