import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { startEmbedded } from "../../src/lib/database/embedded"

// Creating an embedded database takes seconds, and copying one does not.
export default async function setup(project) {
  const folder = mkdtempSync(join(tmpdir(), "chat-orders-blank-"))
  await (await startEmbedded(folder)).stop()
  project.provide("blankFolder", folder)
  return () => rmSync(folder, { recursive: true })
}
