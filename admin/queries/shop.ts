import type { Regions } from "@chat-orders/common/schemas/regions"
import type { Picture, Shop, ShopPatch } from "@chat-orders/common/schemas/shop"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { PickedFile } from "@/lib/picked-file"
import { shopApi } from "@/services/shop"
import { useWrite, type Write, type WriteOptions } from "./write"

export function useRegions(): UseQueryResult<Regions> {
  return useQuery({
    queryKey: ["regions"],
    queryFn: shopApi.regions,
    staleTime: Infinity,
    meta: { transient: true },
  })
}

export function useEditShop(options?: WriteOptions<Shop>): Write<ShopPatch> {
  return useWrite(
    { send: shopApi.edit, changes: ["settings", "orders"] },
    options,
  )
}

export function useStorePicture(
  options?: WriteOptions<Picture>,
): Write<PickedFile> {
  return useWrite({ send: shopApi.storePicture, changes: [] }, options)
}
