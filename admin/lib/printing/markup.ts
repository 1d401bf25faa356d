/** HTML that `markup` made. Anything else that goes into a page is text. */
export type Markup = { source: string }

type Part = string | number | false | null | undefined | Markup | Part[]

function sourceOf(part: Part): string {
  if (part === false || part === null || part === undefined) return ""
  if (Array.isArray(part)) return part.map(sourceOf).join("")
  if (typeof part === "object") return part.source
  return String(part).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)
}

export function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  return {
    source: fixed.map((text, index) => text + sourceOf(parts[index])).join(""),
  }
}
