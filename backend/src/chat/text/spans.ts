export type Span = { start: number; end: number }

/** Stands for text already read. It keeps offsets and parts its neighbours. */
export const TAKEN = "█"

export function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length }
}

export function spansOf(text: string, pattern: RegExp): Span[] {
  // matchAll copies its pattern, which costs more than finding nothing.
  if (text.search(pattern) < 0) return []
  return Array.from(text.matchAll(pattern), spanOf)
}

export function textOf(text: string, { start, end }: Span): string {
  return text.slice(start, end)
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end
}

/** From the start of the first to the end of the last. */
export function around(spans: Span[]): Span {
  return {
    start: Math.min(...spans.map(({ start }) => start)),
    end: Math.max(...spans.map(({ end }) => end)),
  }
}

/** Overwrites the spans, keeping the text's length and line breaks. */
export function cover(text: string, spans: Span[], filler = TAKEN): string {
  let covered = ""
  for (const { start, end } of spans.toSorted((a, b) => a.start - b.start)) {
    covered += text.slice(covered.length, start)
    covered += text.slice(covered.length, end).replace(/[^\n]/g, filler)
  }
  return covered + text.slice(covered.length)
}

// Context is looked for in a short window, which keeps every pattern that is
// anchored at its end linear in the length of the message.
const WINDOW = 48

export function before(text: string, at: number): string {
  return text.slice(Math.max(0, at - WINDOW), at)
}

export function after(text: string, at: number): string {
  return text.slice(at, at + WINDOW)
}

/** Splits a word list on whitespace. "_" stands for a space within an entry. */
export function words(list: string): string[] {
  return list.trim().split(/\s+/)
}

/** A pattern for any entry, longest first. Latin ones match as whole words. */
export function anyOf(entries: readonly string[]): string {
  const patterns = entries
    .toSorted((a, b) => b.length - a.length)
    .map((entry) =>
      entry
        .replace(/[.*+?^${}()|[\]\\]/g, "\\$&")
        .replace(/^[a-z]/, "(?<![a-z])$&")
        .replace(/[a-z]$/, "$&(?![a-z])")
        .replaceAll("_", "[ -]?"),
    )
  return `(?:${patterns.join("|")})`
}
