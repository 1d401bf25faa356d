// How a search is read. The server matches it in SQL, and the app offline.
import { AsYouType, getCountryCallingCode } from "libphonenumber-js/min"
import { type Country, phoneFragment } from "./phone"
import { stripInvisible, toAsciiDigits } from "./text"

/** A record matches if its searched text holds every word of any one reading. */
export type Search = string[][]

const MOST_WORDS = 8
/** Up to this many digits, a leading 66 is part of a number, not its country. */
const LONGEST_FRAGMENT = 5

/** "71", or with a word that makes it only ever a number: "#71", "ออเดอร์ #71". */
const ORDER_NUMBER =
  /^((?:(?:ออร?์?เดอร?์?|คำสั่งซื้อ|บิล|เลขที่|ที่|order|invoice|no\.?|#)\s*)+0*)?([1-9]\d{0,8})$/i

export function wordSearch(query = ""): Search {
  const words = stripInvisible(query).split(/\s+/).filter(Boolean)
  return words.length > 0 ? [words.slice(0, MOST_WORDS)] : []
}

/** An international number as dialled at home, as the database's `dialled` has it. */
export function dialled(international: string): string {
  const digits = international.replace("+", "")
  const phone = new AsYouType()
  phone.input(`+${digits}`)
  return `0${digits.slice(phone.getCallingCode()?.length)}`
}

/** As `wordSearch`, but a phone number is found however it is written. */
export function contactSearch(query = "", country: Country): Search {
  const digits = phoneFragment(query)
  if (!digits) return wordSearch(query)
  if (query.includes("+")) return [[dialled(digits)]]
  const lacksPlus =
    digits.length > LONGEST_FRAGMENT &&
    digits.startsWith(getCountryCallingCode(country))
  return lacksPlus ? [[digits], [dialled(digits)]] : [[digits]]
}

type NumberSearch = {
  /** 0 where the search names none. */
  number: number
  /** Whether nothing else is looked for, given whether that order was found. */
  isAll: (found: boolean) => boolean
}

/** "12" finds order 12 alone. From four digits on, phones that hold them follow it. */
export function numberSearch(query = ""): NumberSearch {
  const [, label, digits] =
    ORDER_NUMBER.exec(toAsciiDigits(stripInvisible(query))) ?? []
  const number = Number(digits ?? 0)
  return {
    number,
    isAll: (found) => Boolean(label) || (found && number < 1000),
  }
}

/** As the database's `searchable`. */
function searchable(text: string): string {
  return toAsciiDigits(text.toLowerCase())
}

export function isFoundIn(
  search: Search,
  texts: () => (string | null | undefined)[],
): boolean {
  if (search.length === 0) return true
  const text = searchable(texts().join(" "))
  return search.some((words) =>
    words.every((word) => text.includes(searchable(word))),
  )
}
