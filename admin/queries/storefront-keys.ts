import type {
  IssuedKey,
  StorefrontKey,
} from "@chat-orders/common/schemas/storefront"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { storefrontKeysApi } from "@/services/storefront-keys"
import { useWrite, type Write, type WriteOptions } from "./write"

const changes = ["settings"] as const

export function useStorefrontKeys(): UseQueryResult<StorefrontKey[]> {
  return useQuery({
    queryKey: ["settings", "storefront-keys"],
    queryFn: storefrontKeysApi.list,
  })
}

export function useIssueKey(
  options?: WriteOptions<IssuedKey>,
): Write<{ label?: string }> {
  return useWrite({ send: storefrontKeysApi.issue, changes }, options)
}

export function useRevokeKey(options?: WriteOptions<void>): Write<string> {
  return useWrite({ send: storefrontKeysApi.revoke, changes }, options)
}
