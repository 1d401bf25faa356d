import type { OrderSource } from "@chat-orders/common/schemas/customer"
import { desktopNames } from "./desktop-names"
import * as marks from "./marks"
import { messengerNames } from "./messenger-names"
import type { Line } from "./transcript"

/** A line without the app's marks. In bare bubbles it has no speaker. */
export type Said = Line & {
  speaker?: string
  /** The line or stamp that last gave a date. */
  date?: string
}

export type Messages = {
  said: Said[]
  source?: OrderSource
  /** The other side, as the title of an export names it. */
  partner?: string
}

type Stamp = { length: number; name?: string; source?: OrderSource }

function stampOf({ text }: Line): Stamp | undefined {
  const layouts = [
    [marks.EXPORT_STAMP, "line"],
    [marks.WHATSAPP_STAMP, "other"],
  ] as const
  for (const [pattern, source] of layouts) {
    const match = pattern.exec(text)
    const name = match?.groups?.name?.trim()
    if (!match || (!name && marks.DESKTOP_STAMP.test(text))) continue
    return { length: name ? match[0].length : text.length, name, source }
  }
  return undefined
}

/** "ร้าน:" names a speaker only where the other side is labelled too. */
function roleStamps(lines: Line[]): [Line, Stamp][] {
  const stamps = lines.flatMap((line): [Line, Stamp][] => {
    const match = marks.ROLE_STAMP.exec(line.text)
    return match ? [[line, { length: match[0].length, ...match.groups }]] : []
  })
  return new Set(stamps.map(([, { name }]) => name)).size > 1 ? stamps : []
}

function findStamps(lines: Line[], shopNames: string[]): Map<Line, Stamp> {
  const stamps = new Map(roleStamps(lines))
  const timed: { line: Line; rest: string }[] = []
  for (const line of lines) {
    if (!/^[[\d]/.test(line.text) || marks.DATE_LINE.test(line.text)) continue
    const stamp = stampOf(line)
    const time = marks.DESKTOP_STAMP.exec(line.text)?.[0]
    if (stamp) stamps.set(line, stamp)
    else if (time) timed.push({ line, rest: line.text.slice(time.length) })
  }
  const rests = timed.map(({ rest }) => rest)
  desktopNames(rests, shopNames).forEach((name, at) => {
    const { line, rest } = timed[at]!
    const length = line.text.length - rest.slice(name.length).trimStart().length
    stamps.set(line, { length, name: name || undefined, source: "line" })
  })
  return stamps
}

/** Parts what people wrote from the names, times and notices around it. */
export function readMessages(lines: Line[], shopNames: string[]): Messages {
  const stamps = findStamps(lines, shopNames)
  const headings = messengerNames(lines.filter((line) => !stamps.has(line)))
  const marked = new Set(
    [...stamps.keys(), ...headings.keys()].map(({ paste }) => paste),
  )
  const messages: Messages = { said: [] }
  if (headings.size) messages.source = "facebook"
  let speaker: string | undefined
  let date: string | undefined
  let isInQuotes = false

  lines.forEach((line, at) => {
    const stamp = stamps.get(line)
    const lead = line.text.slice(0, stamp?.length ?? 0)
    let text = line.text.slice(lead.length)
    if (stamp) {
      speaker = stamp.name
      isInQuotes = lead.endsWith('"')
      messages.source ??= stamp.source
      if (stamp.source === "other") date = lead
    } else if (!marked.has(line.paste)) speaker = undefined
    if (isInQuotes && text.endsWith('"')) {
      text = text.slice(0, -1)
      isInQuotes = false
    }
    if (marks.INSTAGRAM.test(text)) messages.source = "instagram"

    const title = marks.EXPORT_TITLE.exec(line.text)
    if (title) messages.partner = title.groups?.name
    else if (headings.has(line)) speaker = headings.get(line) ?? speaker
    else if (!stamp && marked.size && marks.DATE_LINE.test(text)) date = text
    else if (text && !isAppsOwn(text, lines[at - 1])) {
      const start = line.start + lead.length
      const end = start + text.length
      messages.said.push({ text, start, end, paste: line.paste, speaker, date })
    }
  })
  return messages
}

function isAppsOwn(text: string, previous?: Line): boolean {
  return (
    [marks.NOTICE, marks.SAVED_ON, marks.QUOTED].some((is) => is.test(text)) ||
    marks.QUOTED.test(previous?.text ?? "")
  )
}
