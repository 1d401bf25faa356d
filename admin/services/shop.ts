import type { Regions } from "@chat-orders/common/schemas/regions"
import type { Picture, Shop, ShopPatch } from "@chat-orders/common/schemas/shop"
import { multipart } from "@/lib/files"
import type { PickedFile } from "@/lib/picked-file"
import { api } from "./client"

export const shopApi = {
  edit: (patch: ShopPatch): Promise<Shop> => api.patch("/shop", patch),
  regions: (): Promise<Regions> => api.get("/regions"),
  storePicture: async (file: PickedFile): Promise<Picture> =>
    api.upload("/images", await multipart({ file })),
}
