import type { Picture, Shop, ShopPatch } from "@chat-orders/common/schemas/shop"
import type { PickedFile } from "@/lib/files"
import { shopApi } from "@/services/shop"
import { useWrite, type Write, type WriteOptions } from "./write"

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
