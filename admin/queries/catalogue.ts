import type {
  NewProduct,
  Product,
  ProductPatch,
  StockAdjustment,
  StockCount,
  StockMovement,
} from "@chat-orders/common/schemas/product"
import type { ImportReport } from "@chat-orders/common/schemas/product-import"
import { useState } from "react"
import { randomKey } from "@/lib/random-key"
import { catalogueApi, type FileImport } from "@/services/catalogue"
import { type Paged, usePaged } from "./paged"
import { useWrite, type Write, type WriteOptions } from "./write"

const changes = ["products"] as const

export function useStockLedger(id: string): Paged<StockMovement> {
  return usePaged({
    key: ["products", "ledger", id],
    read: (page) => catalogueApi.ledger(id, page),
  })
}

/** One key while the form is open, so that Retry cannot do it twice. */
function useWriteOnce<Input>(
  send: (input: Input, key: string) => Promise<Product>,
  options?: WriteOptions<Product>,
): Write<Input> {
  const [key] = useState(randomKey)
  return useWrite(
    { send: (input: Input) => send(input, key), changes },
    options,
  )
}

export function useAddProduct(
  options?: WriteOptions<Product>,
): Write<NewProduct> {
  return useWriteOnce(catalogueApi.add, options)
}

export function useEditProduct(
  id: string,
  options?: WriteOptions<Product>,
): Write<ProductPatch> {
  const send = (patch: ProductPatch): Promise<Product> =>
    catalogueApi.edit(id, patch)
  return useWrite({ send, changes }, options)
}

export function useDeleteProduct(options?: WriteOptions<void>): Write<string> {
  return useWrite({ send: catalogueApi.remove, changes }, options)
}

export function useAdjustStock(
  id: string,
  options?: WriteOptions<Product>,
): Write<StockAdjustment> {
  return useWriteOnce(
    (adjustment, key) => catalogueApi.adjust(id, adjustment, key),
    options,
  )
}

export function useCountStock(
  id: string,
  options?: WriteOptions<Product>,
): Write<StockCount> {
  return useWriteOnce(
    (count, key) => catalogueApi.count(id, count, key),
    options,
  )
}

export function usePreviewFile(
  options?: WriteOptions<ImportReport, FileImport>,
): Write<FileImport> {
  return useWrite({ send: catalogueApi.importFile, changes: [] }, options)
}

export function useImportFile(
  options?: WriteOptions<ImportReport, FileImport>,
): Write<FileImport> {
  return useWrite({ send: catalogueApi.importFile, changes }, options)
}
