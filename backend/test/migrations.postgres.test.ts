import { exec } from "node:child_process"
import { join } from "node:path"
import { promisify } from "node:util"
import { expect, test } from "vitest"
import { listTables } from "../src/backup/tables"
import { pool } from "../src/lib/database/connection"
import { serve } from "./support/server"

const server = serve()

/** Prisma cannot write a generated column, and knows no partial index. */
const FACTS = `
  SELECT format('%s.%s %s%s', relname, attname, format_type(atttypid, atttypmod),
      CASE WHEN attnotnull OR attndims > 0 THEN '' ELSE '?' END) AS fact,
    attgenerated <> '' AS optional
  FROM pg_class t JOIN pg_attribute ON attrelid = t.oid
  WHERE relnamespace = $1::regnamespace AND relkind = 'r' AND relpersistence = 'p'
    AND relname <> 'schema_versions' AND attnum > 0 AND NOT attisdropped
  UNION ALL
  SELECT format('%s has %s', typname, enumlabel), false
  FROM pg_enum JOIN pg_type t ON t.oid = enumtypid WHERE typnamespace = $1::regnamespace
  UNION ALL
  SELECT conrelid::regclass || ' ' || split_part(pg_get_constraintdef(oid), ' ON ', 1),
    contype = 'f'
  FROM pg_constraint
  WHERE connamespace = $1::regnamespace AND contype IN ('p', 'f')
    AND conrelid <> 'schema_versions'::regclass
  UNION ALL
  SELECT 'unique ' || split_part(pg_get_indexdef(oid), ' ON ', 2), true
  FROM pg_index JOIN pg_class ON oid = indexrelid
  WHERE relnamespace = $1::regnamespace AND indisunique AND NOT indisprimary`

async function factsOf(schema) {
  const { rows } = await pool.query(FACTS, [schema])
  return new Map(
    rows.map(({ fact, optional }) => [
      fact.replaceAll(`${schema}.`, ""),
      optional,
    ]),
  )
}

test("the migrations yield the Prisma schema, and a backup has all its tables", async () => {
  const { stdout } = await promisify(exec)(
    "npx prisma migrate diff --from-empty --to-schema-datamodel prisma/schema --script",
    {
      cwd: join(import.meta.dirname, ".."),
      env: { ...process.env, ...server.env, CHECKPOINT_DISABLE: "1" },
    },
  )
  await pool.query(
    `CREATE SCHEMA prisma; SET LOCAL search_path = prisma; ${stdout}`,
  )
  const [migrated, modelled] = [
    await factsOf("public"),
    await factsOf("prisma"),
  ]

  expect(modelled.has("orders.total_minor integer")).toBe(true)
  expect({
    onlyInPrisma: [...modelled.keys()].filter((fact) => !migrated.has(fact)),
    onlyInMigrations: [...migrated]
      .filter(([fact, optional]) => !optional && !modelled.has(fact))
      .map(([fact]) => fact),
  }).toEqual({ onlyInPrisma: [], onlyInMigrations: [] })

  const { rows } = await pool.query(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'prisma'",
  )
  const names = (tables) => tables.map(({ name }) => name).sort()
  expect(names(await listTables(pool))).toEqual(names(rows))
})
