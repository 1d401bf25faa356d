import { hash } from "node:crypto"
import type { ImportSource } from "@chat-orders/common/schemas/product-import"
import { folded } from "./cells"

function digest(text: string): string {
  return text && hash("sha256", folded(text), "base64url").slice(0, 16)
}

/**
 * A row's identity, stored with its product: "source:family:member". The
 * family is the platform's own name for the product (a handle or an ID).
 * Both parts are hashed, since Thai text can outgrow an index entry.
 */
export function importKey(
  source: ImportSource,
  family: string,
  member: (string | null | undefined)[],
): string {
  return `${source}:${digest(family)}:${digest(member.join("\n"))}`
}

export function sourceOf(key: string | null): ImportSource | undefined {
  return key?.slice(0, key.indexOf(":")) as ImportSource | undefined
}

export function familyOf(key: string | null): string {
  const [source, family] = key?.split(":") ?? []
  return family ? `${source}:${family}` : ""
}
