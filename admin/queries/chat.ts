import type { ChatReading, Place } from "@chat-orders/common/schemas/chat"
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useEffect } from "react"
import { useShop } from "@/providers/member"
import { chatApi, type Teaching } from "@/services/chat"
import { awaitsReading, type Draft } from "@/store/draft"
import { updateDraft, useDrafts } from "@/store/drafts"
import { type Answer, conversationOf, takeReading } from "@/store/paste"
import { shopNamesOf } from "@/store/shop-names"
import { transient } from "./paged"
import { useWrite, type Write, type WriteOptions } from "./write"

/** It changes nothing, but like a write it runs on a tap and is never cached. */
export function useReadMessage(
  options: WriteOptions<ChatReading, string>,
): Write<string> {
  return useWrite(
    { send: (text) => chatApi.read({ text }), changes: [] },
    options,
  )
}

async function readPastes(draft: Draft, shopId: string): Promise<Answer> {
  const shop_names = await shopNamesOf(shopId)
  const read = (pastes: string[]): Promise<ChatReading> =>
    chatApi.read({
      text: pastes.at(-1) ?? "",
      earlier: pastes.slice(0, -1),
      shop_names,
    })
  const pastes = conversationOf(draft)
  const [reading, opening] = await Promise.all([
    read(pastes),
    draft.agreed ? read(pastes.slice(0, 1)) : undefined,
  ])
  return { turn: draft.turn, reading, opening }
}

/** Keeps a draft's reading in step with its pastes. Offline, it waits for the connection. */
export function usePastesRead(draftId: string): UseQueryResult<Answer> {
  const shopId = useShop().id
  const due = useDrafts(({ drafts: { [draftId]: draft } }) =>
    draft && awaitsReading(draft) ? draft : null,
  )
  const query = useQuery({
    queryKey: ["chat", draftId, due?.turn],
    queryFn: due ? () => readPastes(due, shopId) : skipToken,
    ...transient,
  })
  const { data } = query
  useEffect(() => {
    if (data) void updateDraft(draftId, (draft) => takeReading(draft, data))
  }, [data, draftId])
  return query
}

/** Gives a product another name that customers use for it, for the whole shop. */
export function useTeachAlias(options: WriteOptions<unknown>): Write<Teaching> {
  return useWrite({ send: chatApi.teach, changes: ["products"] }, options)
}

/** Whole places for the start of a postcode or of a name. */
export function usePlaces(q: string): UseQueryResult<Place[]> {
  return useQuery({
    queryKey: ["places", q],
    queryFn: async ({ signal }) => (await chatApi.places(q, signal)).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    ...transient,
  })
}
