// Lint, types and every test. Name checks to run only those. With --all, they
// are repeated on the other platforms and databases.
import { availableParallelism } from "node:os"
import { parseArgs } from "node:util"
import { obtainChromium } from "./chromium"
import { type Place, run } from "./shell"

const {
  values: { all },
  positionals: wanted,
} = parseArgs({ options: { all: { type: "boolean" } }, allowPositionals: true })

// Hermes ships its compiler for x64 and macOS alone.
const hasHermes = process.platform !== "linux" || process.arch === "x64"
const phones = `--platform ios --platform android ${hasHermes ? "" : "--no-bytecode"}`

type Check = Place & {
  commands: string[]
  /** It runs only when named, or with --all. */
  repeat?: true
}

// The longest come first, so that the lanes end together. Compilers get one
// process each, since every further one has to warm up again.
const checks: Record<string, Check> = {
  browser: {
    commands: ["tsx scripts/build.ts web", "playwright test"],
    env: { ON_EMBEDDED: all ? "1" : "" },
  },
  server: {
    commands: ["vitest run --reporter=dot --silent=passed-only --maxWorkers 2"],
    env: { SKIP_REPEATS: all ? "" : "1" },
  },
  bundles: {
    commands: [
      `expo export ${phones} --max-workers 1 --output-dir .expo/native`,
    ],
    cwd: "admin",
    // The browser tests bundle the same app, for the web.
    repeat: true,
  },
  phone: {
    commands: [`jest --runInBand ${all ? "" : "--selectProjects ios"}`],
    cwd: "admin",
  },
  types: { commands: ["tsc", "tsc --project admin"] },
  lint: {
    commands: [
      "eslint --max-warnings 0",
      "prettier --check .",
      "tsx scripts/lint-circles.ts",
      "tsx scripts/lint-php.ts",
    ],
  },
}

const chosen = Object.entries(checks).filter(([name, { repeat }]) =>
  wanted.length > 0 ? wanted.includes(name) : all || !repeat,
)
if (chosen.length < wanted.length) {
  throw new Error(`The checks are: ${Object.keys(checks).join(", ")}.`)
}
if (chosen.some(([name]) => name === "browser")) await obtainChromium()
console.log(await run("npx tsx scripts/build.ts client worker pages server"))

const failed: string[] = []
const queue = chosen.values()

async function lane(): Promise<void> {
  for (const [name, { commands, ...place }] of queue) {
    console.log(`▶ ${name}`)
    const began = Date.now()
    const command = commands.map((tool) => `npx ${tool}`).join(" && ")
    const output = await run(command, place).catch((error: Error) => {
      failed.push(name)
      return error.message
    })
    const seconds = Math.round((Date.now() - began) / 1000)
    console.log(
      `${output}\n${failed.includes(name) ? "✗" : "✓"} ${name} (${seconds} s)\n`,
    )
  }
}

await Promise.all(
  Array.from({ length: availableParallelism() > 2 ? 3 : 2 }, lane),
)
if (failed.length > 0) console.log(`Failed: ${failed.join(", ")}`)
console.log(
  `checks: ${chosen.length - failed.length} passed, ${failed.length} failed`,
)
process.exitCode = failed.length > 0 ? 1 : 0
