import pg from "pg"
import { sha256 } from "../secrets"

/** Marks a statement to be parsed and planned once for each connection. */
export const PREPARED = "/* prepared */"

const names = new Map<string, string>()

/** Prisma names no statement, and pg prepares only those that have a name. */
export class PreparingClient extends pg.Client {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- pg's overloads
  override query(config: any, values?: any, callback?: any): any {
    const text: unknown = config?.text
    if (typeof text === "string" && text.startsWith(PREPARED)) {
      if (!names.has(text)) names.set(text, sha256(text))
      config.name = names.get(text)
    }
    return super.query(config, values, callback)
  }
}
