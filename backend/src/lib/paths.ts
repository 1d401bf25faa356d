import { join } from "node:path"

// This file and the bundle in dist/server both lie two folders below backend/.
const backend = join(import.meta.dirname, "..", "..")

export const paths = {
  migrations: join(backend, "prisma", "migrations"),
  assets: join(backend, "assets"),
  databaseWorker: join(backend, "dist", "worker", "embedded-worker.js"),
  imageWorker: join(backend, "dist", "worker", "image-worker.js"),
  pages: join(backend, "dist", "pages"),
  webApp: join(backend, "..", "admin", "dist"),
}
