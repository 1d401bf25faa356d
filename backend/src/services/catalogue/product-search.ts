import { type Search, wordSearch } from "@chat-orders/common/rules/search"

const thaiWords = new Intl.Segmenter("th", { granularity: "word" })

/** Thai letters from the start of a syllable. Split keeps them at odd places. */
const THAI_RUN = /([ก-ฮเ-ไ][ก-๎]+)/
/** Said before a variant, as in สีดำ, and seldom written in it. */
const LABEL = /^(สี|ไซส์|ไซซ์|ขนาด|เบอร์|กลิ่น|รส|แบบ)$/
const MOST_PARTS = 12

function partsOf(word: string): string[] {
  return word
    .split(THAI_RUN)
    .flatMap((run, place) =>
      place % 2 === 0
        ? [run]
        : Array.from(thaiWords.segment(run), ({ segment }) => segment),
    )
    .filter(Boolean)
}

/**
 * The dictionary shatters a loanword, as ลิ|ป|แดง or เสื้อ|ค|รอป. A lone letter
 * would match nearly anything, and may belong to either neighbour.
 */
const MENDS = [/ ([ก-ฮ]์?)(?= |$)/g, /(?<= |^)([ก-ฮ]) /g]

function mended(parts: string[], mend: RegExp): string[] {
  const words = parts.join(" ").replace(mend, "$1").split(" ")
  return words.filter(
    (word, at) => at === words.length - 1 || !LABEL.test(word),
  )
}

/** As `wordSearch`, but เสื้อยืดดำ also finds เสื้อยืดคอกลม in ดำ / M. */
export function productSearch(query: string | undefined): Search {
  const [typed] = wordSearch(query)
  if (!typed) return []
  const parts = typed.map(partsOf)
  const readings = MENDS.map((mend) =>
    parts.flatMap((word) => mended(word, mend)).join(" "),
  )
  return [...new Set(readings)].map((reading) => reading.split(" ", MOST_PARTS))
}
