import type { Search } from "@chat-orders/common/rules/search"
import { db } from "./connection"
import { allOf, anyOf, raw, select, type Sql, sql } from "./sql"

/** The length of the pieces that the database's `pieces` cuts a text into. */
const PIECE = 3
const SAMPLE = 1000

export type SearchedTable = {
  name: string
  /**
   * How many rows of the sample must match for a search to count as common.
   * Lists by name wait longer, since their matches bunch up, perhaps far down.
   */
  commonFrom: number
}

function contains(word: string): Sql {
  const pattern = `%${word.replace(/[\\%_]/g, "\\$&")}%`
  return sql`search_text LIKE searchable(${pattern})`
}

export function isMatch(search: Search): Sql {
  return anyOf(search.map((words) => allOf(words.map(contains))))
}

function piecesOf(word: string): string[] {
  const letters = [...word]
  return letters
    .slice(PIECE - 1)
    .map((_, start) => letters.slice(start, start + PIECE).join(""))
}

/** A tsquery for the words' pieces. Shorter words are the start of a piece. */
function askForPieces(words: string[]): string {
  const quoted = (text: string): string => `'${text.replace(/['\\]/g, "\\$&")}'`
  const whole = words.flatMap(piecesOf).map(quoted)
  const starts = words.map((word) => `${quoted(word)}:*`)
  return (whole.length > 0 ? whole : starts).join(" & ")
}

/**
 * The rows of a table that match, to stand after FROM. A common search fills
 * its page soonest by walking the list in order, and a rare one by the index.
 * The planner cannot tell them apart, so a sample does: ids are random.
 */
export async function matchingRows(
  { name, commonFrom }: SearchedTable,
  search: Search,
): Promise<Sql> {
  const table = raw(name)
  if (search.length === 0) return table
  const matches = isMatch(search)
  const hits = await select(
    db,
    sql`SELECT true AS hit
        FROM (SELECT search_text FROM ${table} ORDER BY id LIMIT ${SAMPLE}) sample
        WHERE ${matches} OFFSET ${commonFrom - 1} LIMIT 1`,
  )
  // The planner takes a CASE to be often true, and does not see past an OFFSET.
  if (hits.length > 0) {
    return sql`(SELECT * FROM ${table} WHERE CASE WHEN ${matches} THEN true END)`
  }
  const wanted = search.map(askForPieces).join(" | ")
  return sql`(
    SELECT * FROM (
      SELECT * FROM ${table}
      WHERE pieces(search_text) @@ searchable(${wanted})::tsquery OFFSET 0
    ) candidates WHERE ${matches})`
}
