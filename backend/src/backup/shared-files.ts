// Backups in one folder keep each slip and picture once, under files/.
import {
  mkdir,
  opendir,
  readFile,
  rename,
  stat,
  writeFile,
} from "node:fs/promises"
import { dirname, join } from "node:path"
import { OperatorError } from "../lib/operator-error"
import type { SharedFile } from "./format"

/** Calls `read` only for a file that the folder lacks. */
export async function shareFile(
  folder: string,
  { key, size }: { key: string; size: number },
  read: () => Promise<Buffer>,
): Promise<SharedFile> {
  const file = `files/${key.slice(0, 2)}/${key}`
  const path = join(folder, file)
  const kept = await stat(path).catch(() => undefined)
  if (kept?.size !== size) {
    await mkdir(dirname(path), { recursive: true })
    await writeFile(`${path}.part`, await read(), { mode: 0o600, flush: true })
    await rename(`${path}.part`, path)
  }
  return { file, size }
}

export async function readSharedFile(
  folder: string,
  { file, size }: SharedFile,
): Promise<Buffer> {
  const path = join(folder, file)
  const bytes = await readFile(path).catch(() => undefined)
  if (bytes?.length === size) return bytes
  throw new OperatorError(
    `${path} is missing or not whole. A daily backup needs the "files" folder that lay beside it. Nothing was restored.`,
  )
}

export async function sharedBytes(folder: string): Promise<number> {
  const files = join(folder, "files")
  await mkdir(files, { recursive: true })
  let total = 0
  for await (const group of await opendir(files)) {
    if (!group.isDirectory()) continue
    for await (const { name } of await opendir(join(files, group.name))) {
      total += (await stat(join(files, group.name, name))).size
    }
  }
  return total
}
