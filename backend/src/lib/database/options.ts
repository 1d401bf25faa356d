/** How both databases are set up for us, as their command-line arguments. */
export const SESSION_OPTIONS = [
  // Prisma's adapter reads and writes moments without their offset.
  "timezone=UTC",
  "jit=off",
  // The default is a spinning disk's. It has hot statements planned each time.
  "random_page_cost=1.1",
].flatMap((option) => ["-c", option])
