import { readdir, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { promisify } from "node:util"
import { brotliCompress, constants, gzip } from "node:zlib"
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
  const files = await readdir(OUTPUT, { recursive: true })
  const compressible = files.filter((file) => /\.(js|css|ttf)$/.test(file))
  await Promise.all(compressible.map((file) => precompress(join(OUTPUT, file))))
}
