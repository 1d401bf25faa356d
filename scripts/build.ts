import { execFileSync } from "node:child_process"
import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { build } from "esbuild"

const schema = createHash("sha256")
  .update(readFileSync("backend/prisma/schema.prisma"))
  .digest("hex")
const stamp = "backend/src/generated/stamp"
if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== schema) {
  execFileSync("npx", ["prisma", "generate"], {
    cwd: "backend",
    env: { ...process.env, CHECKPOINT_DISABLE: "1" },
  })
  mkdirSync("backend/src/generated", { recursive: true })
  writeFileSync(stamp, schema)
}
await build({
  entryPoints: ["backend/src/lib/database/embedded-worker.ts"],
  outdir: "backend/dist/worker",
  bundle: true,
  packages: "external",
  platform: "node",
  format: "esm",
})
