// Builds what is missing or stale. Name steps to build only those.
import { createHash } from "node:crypto"
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs"
import { join } from "node:path"
import { buildInvoiceAssets } from "./build-invoice-assets"
import { buildServer, buildWorker } from "./build-server"
import { buildWeb } from "./build-web"
import { run } from "./shell"

type Step = {
  doing: string
  inputs: string[]
  output: string
  build: () => Promise<unknown>
}

const steps: Record<string, Step> = {
  client: {
    doing: "Generating the database client",
    inputs: ["backend/prisma/schema"],
    output: "backend/src/generated",
    build: () => run("npx prisma generate", { cwd: "backend" }),
  },
  worker: {
    doing: "Building the workers",
    inputs: ["backend/src/lib"],
    output: "backend/dist/worker",
    build: buildWorker,
  },
  pages: {
    doing: "Building the invoice page's script",
    inputs: ["backend/src/pages", "common/src"],
    output: "backend/dist/pages",
    build: buildInvoiceAssets,
  },
  server: {
    doing: "Building the server",
    inputs: ["backend/src", "common/src", "package.json"],
    output: "backend/dist/server",
    build: buildServer,
  },
  web: {
    doing: "Building the web app (a minute or two)",
    inputs: ["admin", "common/src"],
    output: "admin/dist",
    build: buildWeb,
  },
}

const STAMPS = "node_modules/.cache/chat-orders"
const NOT_SOURCE =
  /^(\..*|node_modules|dist|test|android|ios|expo-env\.d\.ts|.*\.(test\.tsx?|tsbuildinfo))$/

function sourceFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => sourceFiles(join(path, name)))
}

function fingerprint({ inputs }: Step): string {
  const hash = createHash("sha256")
  const builders = sourceFiles("scripts").filter((file) =>
    file.includes("build"),
  )
  for (const file of [
    ...inputs.flatMap(sourceFiles),
    ...builders,
    "package-lock.json",
  ]) {
    hash.update(file).update(readFileSync(file))
  }
  return hash.digest("hex")
}

const wanted = process.argv.slice(2)
mkdirSync(STAMPS, { recursive: true })
for (const [name, step] of Object.entries(steps)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue
  const stamp = join(STAMPS, name)
  const current = fingerprint(step)
  const built = existsSync(step.output) && existsSync(stamp)
  if (built && readFileSync(stamp, "utf8") === current) continue
  // On stderr, since `npm pack` prints the tarball's name on stdout.
  console.error(`${step.doing}…`)
  rmSync(stamp, { force: true })
  await step.build()
  writeFileSync(stamp, current)
}
