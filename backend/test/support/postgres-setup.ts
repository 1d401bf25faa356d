import { startCluster } from "../../../scripts/throwaway-postgres"

export default async function setup(project) {
  const cluster = await startCluster(["fsync=off", "max_connections=200"])
  project.provide("clusterUrl", cluster.url)
  return cluster.remove
}
