import { stockCountField } from "@chat-orders/common/schemas/product"
import { displayCount, typedCountField } from "./counts"

const read = (typed) => typedCountField(stockCountField).safeParse(typed).data

test.each([
  [" 12 ", 12],
  ["007", 7],
  ["๑,๒๐๐", 1200],
  ["\u200B0", 0],
  [displayCount(1_000_000_000), 1_000_000_000],
])("%j is the count %d", (typed, count) => {
  expect(read(typed)).toBe(count)
})

test.each(["", "-3", "2.5", "1.200", "1,20", "1e3", "0x10", "1000000001"])(
  "%j is refused, not guessed at",
  (typed) => {
    expect(read(typed)).toBeUndefined()
  },
)
