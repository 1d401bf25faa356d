import {
  createDatabase,
  postgresPrograms,
  startCluster,
} from "../../scripts/throwaway-postgres"

/** The workers share a PostgreSQL, which starts far sooner than an embedded database each. */
export default async function setup() {
  if (process.env.ON_EMBEDDED || !postgresPrograms()) return
  const cluster = await startCluster(["fsync=off"])
  process.env.TEST_CLUSTER_URL = cluster.url
  return cluster.remove
}

/** Settings for an empty database. With none, the server embeds one. */
export async function blankDatabase() {
  const cluster = process.env.TEST_CLUSTER_URL
  return cluster ? { DATABASE_URL: await createDatabase(cluster) } : {}
}
