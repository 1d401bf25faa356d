// The tables as the Prisma client sees them, in a file for each area. The SQL
// in migrations/ creates them, with the constraints, indexes and search columns
// that Prisma lacks.

generator client {
  provider     = "prisma-client"
  engineType   = "client"
  output       = "../../src/generated/prisma"
  moduleFormat = "esm"
}

datasource db {
  provider = "postgresql"
  url      = env("DATABASE_URL")
}
