import { join } from "node:path"
import { pathToFileURL } from "node:url"
import { build } from "esbuild"
import { forServer } from "../../scripts/build-server"

// Two folders below backend/, which is where the server expects to be.
const outfile = join(import.meta.dirname, "../../backend/test/dist/server.js")

// The runner loads the specs before it starts any worker.
if (!process.env.TEST_WORKER_INDEX) {
  const entryPoints = [join(import.meta.dirname, "server-source.ts")]
  await build({ ...forServer, entryPoints, outfile })
}

/**
 * The server and its tests' helpers, bundled as the release is, since each
 * worker would take many seconds to load the source. Specs import them from
 * here, to get the copy that is running.
 */
export const {
  ADDRESS,
  PASSWORD,
  client,
  configure,
  database,
  form,
  ok,
  openShop,
  signIn,
  startServer,
}: typeof import("./server-source") = await import(pathToFileURL(outfile).href)
