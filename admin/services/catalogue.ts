import type { Page } from "@chat-orders/common/schemas/envelope"
import type {
  NewProduct,
  Product,
  ProductPatch,
  StockAdjustment,
  StockMovement,
} from "@chat-orders/common/schemas/product"
import type { ImportReport } from "@chat-orders/common/schemas/product-import"
import { multipart } from "@/lib/files"
import type { PickedFile } from "@/lib/picked-file"
import { api, type PageRequest, readPage } from "./client"

/** A new product, or the changes to the one with that `id`. */
export type ProductSaving = NewProduct | (ProductPatch & { id: string })

export type FileImport = {
  file: PickedFile
  apply: boolean
  opening_stock?: number
}

/** The owner's upkeep of products and stock. */
export const catalogueApi = {
  save: (saving: ProductSaving): Promise<Product> => {
    if (!("id" in saving)) return api.post("/products", saving)
    const { id, ...patch } = saving
    return api.patch(`/products/${id}`, patch)
  },
  adjust: (
    id: string,
    adjustment: StockAdjustment,
    key: string,
  ): Promise<Product> =>
    api.post(`/products/${id}/stock-adjustments`, adjustment, {
      headers: { "Idempotency-Key": key },
    }),
  ledger: (id: string, page: PageRequest): Promise<Page<StockMovement>> =>
    readPage(`/products/${encodeURIComponent(id)}/stock-movements`, {}, page),
  importFile: async ({
    file,
    apply,
    opening_stock,
  }: FileImport): Promise<ImportReport> =>
    api.upload(
      "/product-imports",
      await multipart({
        file,
        apply: String(apply),
        opening_stock: opening_stock?.toString(),
      }),
    ),
}
