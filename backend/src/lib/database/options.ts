/** How we set up a session on either database, whatever its host's defaults. */
export const SESSION_OPTIONS = [
  // Prisma's adapter reads and writes moments without their offset.
  "timezone=UTC",
  "datestyle=ISO",
  "bytea_output=hex",
  "jit=off",
  // The default is a spinning disk's. It has hot statements planned each time.
  "random_page_cost=1.1",
]

/** The embedded database's schema for what must not outlive the process. */
export const DROP_SCRATCH = "DROP SCHEMA IF EXISTS scratch CASCADE;"
