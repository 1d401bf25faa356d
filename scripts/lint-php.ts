// Checks the syntax of the storefronts' PHP.
import { execFileSync } from "node:child_process"
import { existsSync, readdirSync } from "node:fs"
import { join } from "node:path"
import { doWithout, findProgram } from "./find-program"

const FOLDER = "storefronts"

const php = findProgram(["php"])
if (php) {
  const files = existsSync(FOLDER)
    ? readdirSync(FOLDER, { recursive: true, encoding: "utf8" })
    : []
  for (const file of files.filter((name) => name.endsWith(".php"))) {
    execFileSync(php, ["-l", join(FOLDER, file)], { stdio: "inherit" })
  }
} else {
  doWithout("PHP")
}
