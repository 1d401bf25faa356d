import { create } from "zustand"
import { t } from "@/lib/i18n"
import { eraseShared, readShared, watchShared } from "@/lib/shared-in"
import type { SharedItem } from "@/lib/shared-item"
import { showProblem } from "@/lib/toast"

type Inbox = {
  /** What other apps have shared, the latest first. */
  items: SharedItem[]
  /** The latest that has opened by itself since the app started. */
  openedUpTo: string
}

export const useInbox = create<Inbox>(() => ({ items: [], openedUpTo: "" }))

let lastTurn = Promise.resolve()

/** One at a time, so that no share is copied twice, or listed again while it is erased. */
function inTurn(work: () => Promise<void>): void {
  lastTurn = lastTurn.then(work).catch(() => showProblem(t("common.wentWrong")))
}

function collect(): void {
  inTurn(async () => {
    const items = await readShared()
    useInbox.setState({ items: items.sort((a, b) => (a.id < b.id ? 1 : -1)) })
  })
}

/** Runs with or without a session. Returns a function that stops it. */
export function watchInbox(): () => void {
  collect()
  return watchShared(collect)
}

export function dropShared(id: string): void {
  useInbox.setState(({ items }) => ({
    items: items.filter((item) => item.id !== id),
  }))
  inTurn(() => eraseShared(id))
}
