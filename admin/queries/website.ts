import type {
  Dismissal,
  Matches,
  WebsiteStatus,
} from "@chat-orders/common/schemas/website"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { websiteApi } from "@/services/website"
import { useWrite, type Write, type WriteOptions } from "./write"

const changes = ["settings", "products"] as const

export function useWebsite(): UseQueryResult<WebsiteStatus> {
  return useQuery({
    queryKey: ["settings", "website"],
    queryFn: websiteApi.status,
    // No live update says that the site has called.
    refetchOnMount: "always",
  })
}

export function useMatchItems(options?: WriteOptions<void>): Write<Matches> {
  return useWrite({ send: websiteApi.match, changes }, options)
}

export function useDismiss(): Write<Partial<Dismissal>> {
  return useWrite({ send: websiteApi.dismiss, changes })
}

export function useUnlink(options?: WriteOptions<void>): Write<unknown> {
  return useWrite({ send: websiteApi.unlink, changes }, options)
}
