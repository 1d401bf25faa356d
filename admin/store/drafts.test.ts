// The fixtures are what release 0.1.0 stored in a browser. They never change.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { renderHook, waitFor } from "@testing-library/react-native"
import edit from "@/test/fixtures/format-1/draft-edit.json"
import pasted from "@/test/fixtures/format-1/draft-pasted.json"
import placing from "@/test/fixtures/format-1/draft-placing.json"
import { billOf, requestOf } from "./checkout"
import { detailsOf } from "./details"
import { readDraft, writeDraft } from "./draft-format"
import {
  discardUnreadable,
  eraseDraftsOf,
  keptDrafts,
  unreadableIds,
  useDrafts,
  useDraftsLoaded,
} from "./drafts"
import { questionsOf } from "./questions"

const { member_id } = pasted
const released = [placing, edit, pasted]
const entryOf = (draft) => [`draft:${draft.id}`, JSON.stringify(draft)]

async function restartWith(entries) {
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(entries)
  useDrafts.setState(useDrafts.getInitialState())
  const { result, unmount } = renderHook(useDraftsLoaded)
  await waitFor(() => expect(result.current).toBe(true), { timeout: 30_000 })
  unmount()
  return keptDrafts(useDrafts.getState(), member_id)
}

test("format 1 drafts open whole, and again once this release has stored them", async () => {
  const drafts = await restartWith(released.map(entryOf))
  expect(drafts).toMatchObject(
    released.map(
      ({ id, step, lines, messages, source, delivery, payment, note }) => ({
        ...{ id, step, source, delivery, payment, note },
        lines: lines.map(({ set_by: _, ...line }) => line),
        pastes: messages,
      }),
    ),
  )
  const [, edited, asking] = drafts
  expect(requestOf(edited, billOf(edited, "THB").totals)).toMatchObject({
    customer: {
      id: edit.customer.id,
      name: "Malee Test",
      phone: "081 234 5678",
    },
    address: { line1: edit.saved_address.line1 },
    expected_total_minor: 39000,
  })
  expect(edited.agreed).toMatchObject({ revision: 1, lines: edit.agreed.lines })
  expect(detailsOf(asking)).toMatchObject({
    ...pasted.heard,
    phone: "089 111 2233",
  })
  expect(questionsOf(asking)).toMatchObject([
    { kind: "choice", ...pasted.questions[0] },
    { kind: "short", wanted: 5, qty: 3 },
  ])
  expect(drafts.map((draft) => readDraft(writeDraft(draft)))).toEqual(drafts)
})

test("a format 1 draft that was being placed retries the same order under the same key", async () => {
  const [draft] = await restartWith([entryOf(placing)])
  expect(draft).toMatchObject({ id: placing.id, unanswered: true })
  expect(requestOf(draft, billOf(draft, "THB").totals)).toMatchObject({
    customer: { name: "สมหญิง รักดี", phone: "089 111 2233" },
    address: { line1: "45/6 หมู่ 2", postcode: "50200" },
    lines: [{ product_id: placing.lines[0].product_id, qty: 2 }],
    expected_total_minor: 34000,
  })
})

test("a draft passes through the migrations after its own format, in order", () => {
  const current = readDraft(JSON.stringify(pasted))
  const steps = [2, 3].map((to) => (draft) => ({
    ...draft,
    note: draft.note + to,
  }))
  const noteFrom = (format) =>
    readDraft(JSON.stringify({ ...current, format }), steps).note
  expect([undefined, 1, 2, 3].map(noteFrom)).toEqual(["23", "23", "3", ""])
})

test("unreadable drafts stay stored until discarded, and take no other with them", async () => {
  const unreadable = [
    ["draft:cut", JSON.stringify(edit).slice(0, 99)],
    entryOf({ ...edit, id: "misshapen", lines: 7 }),
    entryOf({ ...edit, id: "newer", format: 999 }),
    entryOf({ ...edit, id: "theirs", format: 999, member_id: "another" }),
  ]
  const drafts = await restartWith([...unreadable, entryOf(pasted)])
  expect(drafts.map(({ id }) => id)).toEqual([pasted.id])
  expect(await AsyncStorage.multiGet(unreadable.map(([key]) => key))).toEqual(
    unreadable,
  )

  const ids = unreadableIds(useDrafts.getState(), member_id)
  expect(ids).toEqual(["cut", "misshapen", "newer"])
  await discardUnreadable(ids)
  expect(await AsyncStorage.getAllKeys()).toEqual([
    "draft:theirs",
    `draft:${pasted.id}`,
  ])
})

test("a removed member's drafts are erased, and nobody else's", async () => {
  await restartWith([
    entryOf(pasted),
    entryOf({ ...edit, id: "newer", format: 999 }),
    entryOf({ ...edit, id: "theirs", member_id: "another" }),
  ])
  await eraseDraftsOf([member_id])
  expect(await AsyncStorage.getAllKeys()).toEqual(["draft:theirs"])
})
