import { startCluster } from "../../../scripts/throwaway-postgres"
import { startPgbouncer } from "./pgbouncer"

// PostgreSQL as a host provides it: behind a pooler, and on the local clock.
export default async function setup(project) {
  const cluster = await startCluster([
    "fsync=off",
    "max_connections=200",
    "timezone=Asia/Bangkok",
  ])
  const pooler = await startPgbouncer(cluster.url)
  project.provide("clusterUrl", pooler.url)
  return async () => {
    await pooler.stop()
    cluster.remove()
  }
}
