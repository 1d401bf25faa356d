import { readdir, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { promisify } from "node:util"
import { brotliCompress, constants, gzip } from "node:zlib"
import { build } from "esbuild"
import { run } from "./shell"

const OUTPUT = "admin/dist"

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path)
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 }
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params }),
  )
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }))
}

async function drawIcons(): Promise<void> {
  const { default: sharp } = await import("sharp")
  for (const size of [192, 512]) {
    await sharp("admin/assets/icon.png")
      .resize(size)
      .toFile(join(OUTPUT, `icon-${size}.png`))
  }
}

/** It lists each of the app's files with a hash, so any release changes it. */
async function buildServiceWorker(): Promise<void> {
  const { getManifest } = await import("workbox-build")
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: OUTPUT,
    globPatterns: ["**/*.{html,js,css,ttf,png,ico}", "manifest.json"],
    // The fonts keep a path that the default would leave out.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10_000_000,
  })
  if (warnings.length > 0) throw new Error(warnings.join("\n"))
  await build({
    entryPoints: ["admin/web/service-worker.ts"],
    outdir: OUTPUT,
    bundle: true,
    minify: true,
    define: { "self.__WB_MANIFEST": JSON.stringify(manifestEntries) },
  })
}

export async function buildWeb(): Promise<void> {
  // The web build always calls the server that served it.
  const env = {
    EXPO_NO_DOTENV: "1",
    EXPO_PUBLIC_API_URL: undefined,
    NODE_ENV: "production",
  }
  // Each further worker warms Babel up again, and tests need the other cores.
  await run("npx expo export --platform web --max-workers 1", {
    cwd: "admin",
    env,
  })
  await drawIcons()
  await buildServiceWorker()
  const files = await readdir(OUTPUT, { recursive: true })
  const compressible = files.filter((file) => /\.(js|css|ttf)$/.test(file))
  await Promise.all(compressible.map((file) => precompress(join(OUTPUT, file))))
}
