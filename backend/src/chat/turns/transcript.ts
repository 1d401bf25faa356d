import type { Quote } from "@chat-orders/common/schemas/chat"
import { normalise } from "../text/normalise"
import type { Span } from "../text/spans"
import { EXPORT_TITLE, SAVED_ON } from "./marks"

export type Line = Span & { text: string; paste: number }

/** All of a draft's pastes as one normalised text, which every span points into. */
export type Transcript = {
  text: string
  /** Without blank lines, or those that an earlier paste already brought. */
  lines: Line[]
  quote(span: Span): Quote
}

const LINE = /\S(?:.*\S)?/g

function linesOf(text: string, paste: number, offset: number): Line[] {
  return Array.from(text.matchAll(LINE), ({ 0: line, index }) => ({
    text: line,
    paste,
    start: offset + index,
    end: offset + index + line.length,
  }))
}

function sharedLength(known: Line[], from: number, pasted: Line[]): number {
  let length = 0
  while (length < pasted.length) {
    if (known[from + length]?.text !== pasted[length]?.text) break
    length++
  }
  return length
}

/** How many of a paste's first lines are a second copy of known ones. */
function repeatedLength(known: Line[], pasted: Line[]): number {
  for (let from = 0; from < known.length; from++) {
    const length = sharedLength(known, from, pasted)
    const isOverlap = from + length === known.length
    // One line of long ago may well have been said again.
    const isExcerpt = length === pasted.length && length > 1
    if (isOverlap || isExcerpt) return length
    // Keeps a text of one line, many times over, from taking quadratic time.
    if (length > 50) from += length - 50
  }
  return 0
}

/** Whether the paste holds all that is known, now perhaps with names and times. */
function retells(known: Line[], pasted: Line[]): boolean {
  let found = 0
  for (const { text } of pasted) {
    const next = known[found]?.text
    const lead = next && text.endsWith(next) && text.slice(0, -next.length)
    if (lead === "" || (lead && /^\[?\d.*\d.*\s"?$/.test(lead))) found++
  }
  return found === known.length
}

function isHeader({ text }: Line): boolean {
  return EXPORT_TITLE.test(text) || SAVED_ON.test(text)
}

function merge(known: Line[], pasted: Line[]): Line[] {
  const repeated = repeatedLength(known, pasted)
  if (!repeated && retells(known, pasted)) return pasted
  return [...known, ...pasted.slice(repeated)]
}

export function transcribe(pastes: string[]): Transcript {
  let length = 0
  const parts = pastes.map((typed) => {
    const part = { ...normalise(typed), typed, offset: length }
    length += part.text.length + 1
    return part
  })
  const pasted = parts.map(({ text, offset }, at) => linesOf(text, at, offset))
  const bodies = pasted.map((lines) => lines.filter((line) => !isHeader(line)))
  return {
    text: parts.map(({ text }) => text.replaceAll("\t", " ")).join("\n"),
    lines: [...pasted.flat().filter(isHeader), ...bodies.reduce(merge, [])],
    quote(span) {
      const paste = parts.findLastIndex(({ offset }) => offset <= span.start)
      const { typed, text, offset, originOf } = parts[paste]!
      const start = originOf(span.start - offset)
      const end = originOf(Math.min(span.end - offset, text.length))
      return { paste, start, end, text: typed.slice(start, end) }
    },
  }
}
