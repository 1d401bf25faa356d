type Mailbox = { name: string; address: string }

export type Mail = {
  /** The same on every attempt. */
  id: string
  shop: Mailbox
  to: Mailbox
  subject: string
  html: string
  text: string
}

/** Users' text, unable to start a header or a line of its own. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim()
}
