import { getCountryCallingCode } from "libphonenumber-js/min"
import { type Country, phoneFragment } from "@chat-orders/common/rules/phone"
import { stripInvisible } from "@chat-orders/common/rules/text"
import { allOf, type Sql, sql } from "./sql"

const MOST_WORDS = 8

function contains(column: Sql, part: string): Sql {
  const pattern = `%${part.replace(/[\\%_]/g, "\\$&")}%`
  return sql`${column} LIKE searchable(${pattern})`
}

/** Every word of the query is somewhere in a `search_text` column. */
export function matchesWords(column: Sql, query: string): Sql {
  const words = stripInvisible(query).split(/\s+/).slice(0, MOST_WORDS)
  return allOf(words.map((word) => word && contains(column, word)))
}

/** As `matchesWords`, but "081-23" also finds +668123…. */
export function matchesContact(
  column: Sql,
  query: string,
  country: Country,
): Sql {
  const digits = phoneFragment(query)
  if (!digits) return matchesWords(column, query)
  if (!digits.startsWith("0")) return contains(column, digits)
  const international = `+${getCountryCallingCode(country)}${digits.slice(1)}`
  return sql`(${contains(column, digits)} OR ${contains(column, international)})`
}
