import type { Language } from "./language"

export const locales: Record<Language, string> = { en: "en-GB", th: "th-TH" }
const formats = new Map<string, Intl.DateTimeFormat>()

/** "6 Jan 2027, 14:30" or "6 ม.ค. 2570 14:30", on the shop's clock. */
export function displayMoment(
  moment: string | Date,
  language: Language,
  timeZone: string,
): string {
  const key = language + timeZone
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(locales[language], {
      day: "numeric",
      month: "short",
      year: "numeric",
      hour: "2-digit",
      minute: "2-digit",
      hour12: false,
      timeZone,
    })
  formats.set(key, format)
  return format.format(new Date(moment))
}
