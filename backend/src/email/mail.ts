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

/** Takes a mail on its way, or throws. */
export type Carrier = (mail: Mail) => Promise<void>

/** Users' text, unable to start a header or a line of its own. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim()
}
