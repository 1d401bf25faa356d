import { copyFile } from "node:fs/promises"
import { join } from "node:path"
import { build } from "esbuild"
import { paths } from "../backend/src/lib/paths"
import { fontFaces } from "../backend/src/pages/fonts"

/** Puts the invoice page's script and the pages' fonts in backend/dist. */
export async function buildInvoiceAssets(): Promise<void> {
  await build({
    absWorkingDir: join(import.meta.dirname, ".."),
    entryPoints: { invoice: "backend/src/pages/invoice/browser/main.ts" },
    outdir: paths.pages,
    bundle: true,
    minify: true,
    // Chat apps use the phone's own browser engine, which may be years old.
    target: "es2018",
  })
  for (const { source, file } of fontFaces) {
    const font = import.meta.resolve(`@fontsource/${source}/files/${file}`)
    await copyFile(new URL(font), join(paths.pages, file))
  }
}
