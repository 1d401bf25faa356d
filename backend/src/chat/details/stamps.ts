import type { Span } from "./text"

// Several LINE messages copied together each start "10:42 Display Name".
const STAMP = /^\[?\d\d?:\d\d\]? +(\S+ )?(\S+ )?/gm

/** The times, and the display names, known by their coming again. */
export function findStamps(text: string): Span[] {
  const stamps = [...text.matchAll(STAMP)]
  const openings = stamps.flatMap(([, first = "", second = ""]) => [
    ...new Set([first, first + second]),
  ])
  return stamps.map(({ 0: stamp, 1: first = "", 2: second = "", index }) => {
    const name =
      [first + second, first].find(
        (each) => openings.indexOf(each) !== openings.lastIndexOf(each),
      ) ?? ""
    const timeLength = stamp.length - first.length - second.length
    return { start: index, end: index + timeLength + name.length }
  })
}
