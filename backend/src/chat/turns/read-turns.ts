import type { ChatReading } from "@chat-orders/common/schemas/chat"
import type { ShopFacts } from "../shop"
import { readMessages, type Said } from "./messages"
import { takeSides } from "./speakers"
import type { Line } from "./transcript"

/** All that one side wrote before the other spoke. */
export type Turn = {
  isShop: boolean
  lines: Line[]
  /** How many days the chat had been silent, where it shows dates. */
  daysLater: number
}

export type Conversation = Pick<
  ChatReading,
  "source" | "display_name" | "who_is_shop"
> & { turns: Turn[] }

const DAY_MS = 86_400_000
const SAMPLE_LENGTH = 80

/** The day that a date is with its day first, and with its month first. */
function daysOf(date = ""): number[] {
  const parts = /(\d{1,4})[-/.](\d\d?)[-/.](\d{1,4})/.exec(date)
  if (!parts) return []
  const [a = 0, b = 0, c = 0] = parts.slice(1).map(Number)
  const dayOf = (year: number, month: number, day: number): number =>
    month > 12 ? NaN : Date.UTC(year, month - 1, day) / DAY_MS
  return a > 31 ? [dayOf(a, b, c)] : [dayOf(c, b, a), dayOf(c, a, b)]
}

/** The shortest wait that the two dates can mean. */
function daysBetween(earlier: Said, later: Said): number {
  if (earlier.date === later.date) return 0
  const from = daysOf(earlier.date)
  const waits = daysOf(later.date)
    .map((day, order) => day - (from[order] ?? NaN))
    .filter((wait) => wait >= 0)
  return waits.length ? Math.min(...waits) : 0
}

/** The first stage: who said what. `confirmed` are names known to be the shop's. */
export function readTurns(
  lines: Line[],
  shop: ShopFacts,
  confirmed: string[],
): Conversation {
  const messages = readMessages(lines, [...confirmed, ...shop.names])
  const { said, source, partner } = messages
  const sides = takeSides(messages, shop, confirmed)
  const isShops = ({ speaker = "" }: Said): boolean => sides.shop.has(speaker)

  const turns: Turn[] = []
  said.forEach((line, at) => {
    const isShop = isShops(line)
    const daysLater = daysBetween(said[at - 1] ?? line, line)
    const turn = turns.at(-1)
    if (turn?.isShop === isShop && !daysLater) turn.lines.push(line)
    else turns.push({ isShop, lines: [line], daysLater })
  })
  return {
    turns,
    source,
    display_name:
      said.find((line) => line.speaker && !isShops(line))?.speaker ?? partner,
    who_is_shop: sides.unclear?.map((name) => {
      const { text } = said.find(({ speaker }) => speaker === name)!
      return { name, sample: text.slice(0, SAMPLE_LENGTH) }
    }),
  }
}
