import type { ChatReading, Place } from "@chat-orders/common/schemas/chat"
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { chatApi } from "@/services/chat"
import { transient } from "./paged"
import { useWrite, type Write, type WriteOptions } from "./write"

/** It changes nothing, but like a write it runs on a tap and is never cached. */
export function useReadMessage(
  options: WriteOptions<ChatReading, string>,
): Write<string> {
  return useWrite({ send: chatApi.read, changes: [] }, options)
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
