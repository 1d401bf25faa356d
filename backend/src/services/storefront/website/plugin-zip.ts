import { readdir, readFile } from "node:fs/promises"
import { join, sep } from "node:path"
import { type Zippable, zipSync } from "fflate"
import { paths } from "../../../lib/paths"

const SOURCE = join(paths.assets, "..", "..", "storefronts", "woocommerce")

/** As WordPress installs it: one folder, whose name is the plugin's. */
export async function zipPlugin(): Promise<Buffer> {
  const files: Zippable = {}
  for (const name of await readdir(SOURCE, { recursive: true })) {
    if (!name.endsWith(".php")) continue
    const entry = `chat-orders/${name.replaceAll(sep, "/")}`
    files[entry] = await readFile(join(SOURCE, name))
  }
  return Buffer.from(zipSync(files))
}
