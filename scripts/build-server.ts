import { rmSync } from "node:fs"
import { build, type BuildOptions } from "esbuild"
import manifest from "../package.json" with { type: "json" }

/**
 * The root package's dependencies ship binaries, so they are installed. All
 * else is bundled, which keeps the install small and the start quick.
 */
const forNode: BuildOptions = {
  bundle: true,
  platform: "node",
  target: "node20.19",
  format: "esm",
  external: Object.keys(manifest.dependencies),
  logLevel: "error",
}

/** What the bundled CommonJS libraries expect to find. */
const COMMONJS = `import { createRequire as __createRequire } from "node:module";
const require = __createRequire(import.meta.url);`

export const forServer: BuildOptions = {
  ...forNode,
  // Six packages each bring a copy of this table.
  alias: { "mime-db": "mime-db" },
  banner: { js: COMMONJS },
  define: {
    "process.env.NODE_ENV": '"production"',
    __dirname: "import.meta.dirname",
    __filename: "import.meta.filename",
  },
}

export async function buildWorker(): Promise<void> {
  await build({
    ...forNode,
    entryPoints: ["backend/src/lib/**/*-worker.ts"],
    entryNames: "[name]",
    outdir: "backend/dist/worker",
  })
}

export async function buildServer(): Promise<void> {
  rmSync("backend/dist/server", { recursive: true, force: true })
  await build({
    ...forServer,
    entryPoints: ["backend/src/cli.ts"],
    outdir: "backend/dist/server",
    splitting: true,
    // Node keeps all source in memory. Names stay, for the stacks in the log.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
  })
}
