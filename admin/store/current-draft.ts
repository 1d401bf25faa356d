import { createContext, use, useMemo } from "react"
import { useShallow } from "zustand/react/shallow"
import type { Draft, DraftRule } from "./draft"
import { changeDraft, updateDraft, useDrafts } from "./drafts"

/** The id of the draft that a step works on. It is provided only for one that exists. */
export const CurrentDraft = createContext("")

/** A part of the draft. The component renders again only when that part changes. */
export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  const id = use(CurrentDraft)
  return useDrafts(useShallow(({ drafts }) => select(drafts[id] as Draft)))
}

type DraftHandle = {
  id: string
  read: () => Draft
  /** For what staff do. */
  change: (rule: DraftRule) => Promise<void>
  /** For what the server says, which waits while the draft is unanswered. */
  refresh: (rule: DraftRule) => void
}

export function useDraftHandle(): DraftHandle {
  const id = use(CurrentDraft)
  return useMemo(
    () => ({
      id,
      read: () => useDrafts.getState().drafts[id] as Draft,
      change: (rule) => changeDraft(id, rule),
      // Its own order may be what took the stock, and a retry must match it.
      refresh: (rule) =>
        void updateDraft(id, (draft) =>
          draft.unanswered ? draft : rule(draft),
        ),
    }),
    [id],
  )
}
