import { isNameLike } from "./desktop-names"
import { DATE_LINE, NOTICE, OWN_TURN, REPLY, SELF, TURN_END } from "./marks"
import type { Line } from "./transcript"

const LONGEST_NAME = 50

/** The lines that head a turn: the first, and each that follows "Enter". */
function likelyNames(lines: Line[]): Set<string> {
  const names = new Set<string>()
  const seen = new Set<string>()
  let isBetweenTurns = true
  const hasEnds = lines.some(({ text }) => TURN_END.test(text))
  lines.forEach(({ text }, at) => {
    const opensTurn = isBetweenTurns
    if (NOTICE.test(text) && !OWN_TURN.test(text)) return
    isBetweenTurns = TURN_END.test(text)
    if (text.length > LONGEST_NAME || isBetweenTurns) return
    // With no "Enter", a name shows by coming again, or by being a handle.
    const standsOut =
      !hasEnds && (seen.has(text) || /^[a-z\d]+[._][a-z\d._]*$/.test(text))
    const isRepeatedOpening = opensTurn && seen.has(text)
    if (isRepeatedOpening || ((opensTurn || standsOut) && isNameLike(text))) {
      if (!TURN_END.test(lines[at + 1]?.text ?? "")) names.add(text)
    }
    if (opensTurn || !hasEnds) seen.add(text)
  })
  return names
}

/**
 * The lines that Messenger or Instagram put around messages, each with the
 * speaker that it introduces. There are none in a chat of another layout.
 */
export function messengerNames(all: Line[]): Map<Line, string | undefined> {
  const headings = new Map<Line, string | undefined>()
  if (!all.some(({ text }) => OWN_TURN.test(text) || TURN_END.test(text))) {
    return headings
  }
  const lines = all.filter(({ text }) => !DATE_LINE.test(text))
  const names = likelyNames(lines)
  lines.forEach((line, at) => {
    const { text } = line
    const above = at > 0 ? headings.get(lines[at - 1]!) : undefined
    // The first name stands above the full one, which stands above the text.
    const isFullName =
      above !== undefined &&
      text.startsWith(`${above} `) &&
      isNameLike(text) &&
      !TURN_END.test(lines[at + 1]?.text ?? "Enter") &&
      lines.every(
        (each, i) => each.text !== above || lines[i + 1]?.text === text,
      )
    const replier = REPLY.exec(text)?.groups?.name
    if (TURN_END.test(text)) headings.set(line, undefined)
    else if (OWN_TURN.test(text)) headings.set(line, SELF)
    else if (replier) headings.set(line, replier)
    else if (isFullName) headings.set(line, text)
    // A full name straight under itself is the customer giving it.
    else if (names.has(text) && !(above === text && text.includes(" "))) {
      headings.set(line, text)
    }
  })
  return headings
}
