// Lint, types and every test. Name checks to run only those.
import { availableParallelism } from "node:os"
import { obtainChromium } from "./chromium"
import { run } from "./shell"

type Check = { command: string; cwd?: string }

// The longest come first, so that the lanes end together.
const checks: Record<string, Check> = {
  browser: { command: "npx playwright test" },
  server: { command: "npx vitest run --reporter=dot" },
  bundles: {
    command:
      "npx expo export --platform ios --platform android --output-dir .expo/native" +
      // Hermes ships its compiler for x64 and macOS alone.
      (process.platform === "linux" && process.arch !== "x64"
        ? " --no-bytecode"
        : ""),
    cwd: "admin",
  },
  phone: { command: "npx jest --runInBand", cwd: "admin" },
  types: { command: "npx tsc && npx tsc --project admin" },
  lint: { command: "npx eslint --max-warnings 0 && npx prettier --check ." },
}

const wanted = process.argv.slice(2)
const chosen = Object.entries(checks).filter(
  ([name]) => wanted.length === 0 || wanted.includes(name),
)
if (chosen.length < wanted.length) {
  throw new Error(`The checks are: ${Object.keys(checks).join(", ")}.`)
}
if (chosen.some(([name]) => name === "browser")) await obtainChromium()

const failed: string[] = []
const queue = chosen.values()

async function lane(): Promise<void> {
  for (const [name, { command, cwd }] of queue) {
    console.log(`▶ ${name}`)
    const began = Date.now()
    const output = await run(command, { cwd }).catch((error: Error) => {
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
