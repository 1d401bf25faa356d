import type { PickedFile } from "./picked-file"

/** What another app shared. It waits on the device, as a file named by its `id`. */
export type SharedItem =
  { id: string; text: string } | { id: string; picture: PickedFile }

/** A phone's folder, and a browser's cache. */
export const INBOX = "shared-in"

let latest = 0

/** Names sort in the order of arrival. */
export function nameForShared(kind: "text" | "picture"): string {
  latest = Math.max(latest + 1, Date.now())
  return `${latest}.${kind === "text" ? "txt" : "jpeg"}`
}

export function isSharedText(name: string): boolean {
  return name.endsWith(".txt")
}
