// Every draft on this device. Each is stored under a key of its own, so a
// keystroke writes only one, and two browser tabs cannot erase each other's.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { replaceEqualDeep } from "@tanstack/react-query"
import { useEffect } from "react"
import { Platform } from "react-native"
import { create } from "zustand"
import { t } from "@/lib/i18n"
import { showProblem } from "@/lib/toast"
import { type Draft, type DraftRule, isWorthKeeping } from "./draft"
import { authorOf, readDraft, writeDraft } from "./draft-format"

const KEY_PREFIX = "draft:"

/** A stored draft that this release cannot open. It stays stored. */
type Unreadable = { id: string; author: string | null }

type DraftsState = {
  loaded: boolean
  drafts: Record<string, Draft>
  unreadable: Unreadable[]
}

export const useDrafts = create<DraftsState>(() => ({
  loaded: false,
  drafts: {},
  unreadable: [],
}))

function remember(draft: Draft): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: { ...drafts, [draft.id]: draft },
  }))
}

function forgetUnreadable(ids: string[]): void {
  useDrafts.setState(({ unreadable }) => ({
    unreadable: unreadable.filter(({ id }) => !ids.includes(id)),
  }))
}

/** Takes in what is stored under a draft's key, which is null once it is gone. */
function takeIn(key: string, json: string | null): void {
  const id = key.slice(KEY_PREFIX.length)
  const own = useDrafts.getState().drafts[id]
  forgetUnreadable([id])
  if (json === null) {
    // It leaves the shelf, but a step may still be showing it.
    if (own) remember({ ...own, touched_at: null })
    return
  }
  try {
    remember(readDraft(json))
  } catch {
    // Closed, so that it is never saved over what a newer release's tab wrote.
    if (own) remember({ ...own, closed: true })
    useDrafts.setState(({ unreadable }) => ({
      unreadable: [...unreadable, { id, author: authorOf(json) }],
    }))
  }
}

// Otherwise this tab would offer a placed draft, or save an old copy over a newer.
if (Platform.OS === "web") {
  window.addEventListener("storage", ({ key, newValue }) => {
    if (key?.startsWith(KEY_PREFIX)) takeIn(key, newValue)
  })
}

/** One by one, since Android fails a whole batch for one value that it cannot read. */
async function loadDrafts(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys()
  for (const key of keys.filter((each) => each.startsWith(KEY_PREFIX))) {
    takeIn(key, await AsyncStorage.getItem(key).catch(() => ""))
  }
}

/** Reads the stored drafts if nothing has yet, and tells when they are in. */
export function useDraftsLoaded(): boolean {
  const loaded = useDrafts((state) => state.loaded)
  useEffect(() => {
    if (loaded) return
    void loadDrafts()
      .catch(() => showProblem(t("wizard.draftsUnreadable")))
      .finally(() => useDrafts.setState({ loaded: true }))
  }, [loaded])
  return loaded
}

/** A member's unfinished drafts, the latest first. */
export function keptDrafts(state: DraftsState, memberId: string): Draft[] {
  return Object.values(state.drafts)
    .filter((draft) => draft.member_id === memberId && isWorthKeeping(draft))
    .sort((a, b) => (b.touched_at ?? "").localeCompare(a.touched_at ?? ""))
}

/** A member's unreadable drafts, with those whose author is not known. */
export function unreadableIds(state: DraftsState, memberId: string): string[] {
  return state.unreadable
    .filter(({ author }) => author === null || author === memberId)
    .map(({ id }) => id)
}

export async function discardUnreadable(ids: string[]): Promise<void> {
  // On phones, multiRemove throws for an empty list.
  if (ids.length === 0) return
  await AsyncStorage.multiRemove(ids.map((id) => KEY_PREFIX + id)).then(
    () => forgetUnreadable(ids),
    () => showProblem(t("common.wentWrong")),
  )
}

/** Shows at once, and resolves when it is on the disk. */
export async function putDraft(draft: Draft): Promise<void> {
  remember(draft)
  const key = KEY_PREFIX + draft.id
  const saving = isWorthKeeping(draft)
    ? AsyncStorage.setItem(key, writeDraft(draft))
    : AsyncStorage.removeItem(key)
  await saving.catch(() => showProblem(t("wizard.draftUnsaved")))
}

/** Whatever the rule leaves equal keeps its identity, and so is not drawn again. */
export async function updateDraft(id: string, rule: DraftRule): Promise<void> {
  const draft = useDrafts.getState().drafts[id]
  if (!draft || draft.closed) return
  const next = replaceEqualDeep(draft, rule(draft))
  if (next !== draft) await putDraft(next)
}

/** For what staff do, which makes the draft worth keeping. */
export function changeDraft(id: string, rule: DraftRule): Promise<void> {
  return updateDraft(id, (draft) => ({
    ...rule(draft),
    touched_at: new Date().toISOString(),
  }))
}

/** It stays in memory, for the screens that are still sliding away. */
export function closeDraft(id: string): void {
  void updateDraft(id, (draft) => ({ ...draft, closed: true }))
}

/** For members whom the shop has removed. */
export async function eraseDraftsOf(memberIds: string[]): Promise<void> {
  await loadDrafts()
  const { drafts, unreadable } = useDrafts.getState()
  for (const { id, member_id } of Object.values(drafts)) {
    if (memberIds.includes(member_id)) closeDraft(id)
  }
  await discardUnreadable(
    unreadable
      .filter(({ author }) => memberIds.includes(author ?? ""))
      .map(({ id }) => id),
  )
}
