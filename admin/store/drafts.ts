// Every draft on this device. Each is stored under a key of its own, so a
// keystroke writes only one, and two browser tabs cannot erase each other's.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { replaceEqualDeep } from "@tanstack/react-query"
import { useEffect } from "react"
import { Platform } from "react-native"
import { create } from "zustand"
import { t } from "@/lib/i18n"
import { showProblem } from "@/lib/toast"
import {
  type Draft,
  type DraftRule,
  draftSchema,
  isWorthKeeping,
} from "./draft"

const KEY_PREFIX = "draft:"

type DraftsState = { loaded: boolean; drafts: Record<string, Draft> }

export const useDrafts = create<DraftsState>(() => ({
  loaded: false,
  drafts: {},
}))

function parseDraft(json: string | null): Draft | undefined {
  return draftSchema.safeParse(JSON.parse(json ?? "{}")).data
}

/** Otherwise this tab would offer a placed draft, or save an old copy over a newer. */
function followOtherTab({ key, newValue }: StorageEvent): void {
  if (!key?.startsWith(KEY_PREFIX)) return
  const id = key.slice(KEY_PREFIX.length)
  useDrafts.setState(({ drafts }) => {
    const own = drafts[id]
    // One that is gone leaves the shelf, but a step may still be showing it.
    const draft = parseDraft(newValue) ?? (own && { ...own, touched_at: null })
    return draft ? { drafts: { ...drafts, [id]: draft } } : {}
  })
}

if (Platform.OS === "web") window.addEventListener("storage", followOtherTab)

async function loadDrafts(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys()
  const stored = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(KEY_PREFIX)),
  )
  const entries = stored
    .flatMap(([, json]) => parseDraft(json) ?? [])
    .map((draft) => [draft.id, draft] as const)
  useDrafts.setState(({ drafts }) => ({
    drafts: { ...Object.fromEntries(entries), ...drafts },
  }))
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

/** Shows at once, and resolves when it is on the disk. */
export async function putDraft(draft: Draft): Promise<void> {
  useDrafts.setState(({ drafts }) => ({
    drafts: { ...drafts, [draft.id]: draft },
  }))
  const key = KEY_PREFIX + draft.id
  const saving = isWorthKeeping(draft)
    ? AsyncStorage.setItem(key, JSON.stringify(draft))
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

/** It stays in memory, for the screens that are still sliding away. */
export function closeDraft(id: string): void {
  void updateDraft(id, (draft) => ({ ...draft, closed: true }))
}
