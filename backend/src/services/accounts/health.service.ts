import { db } from "../../lib/database/connection"
import { prepared, sql } from "../../lib/database/sql"

export async function checkDatabase(): Promise<void> {
  await prepared(db, sql`SELECT 1`)
}
