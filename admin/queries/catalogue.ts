import type {
  Product,
  StockAdjustment,
  StockMovement,
} from "@chat-orders/common/schemas/product"
import type { ImportReport } from "@chat-orders/common/schemas/product-import"
import { useState } from "react"
import { randomKey } from "@/lib/random-key"
import {
  catalogueApi,
  type FileImport,
  type ProductSaving,
} from "@/services/catalogue"
import { type Paged, usePaged } from "./paged"
import { useWrite, type Write, type WriteOptions } from "./write"

const changes = ["products"] as const

export function useStockLedger(id: string): Paged<StockMovement> {
  return usePaged({
    key: ["products", "ledger", id],
    read: (page) => catalogueApi.ledger(id, page),
  })
}

export function useSaveProduct(
  options?: WriteOptions<Product>,
): Write<ProductSaving> {
  return useWrite({ send: catalogueApi.save, changes }, options)
}

export function useAdjustStock(
  id: string,
  options?: WriteOptions<Product>,
): Write<StockAdjustment> {
  // One key while the sheet is open, so that Retry cannot count twice.
  const [key] = useState(randomKey)
  const send = (adjustment: StockAdjustment): Promise<Product> =>
    catalogueApi.adjust(id, adjustment, key)
  return useWrite({ send, changes }, options)
}

export function useImportFile(
  options?: WriteOptions<ImportReport, FileImport>,
): Write<FileImport> {
  return useWrite({ send: catalogueApi.importFile, changes }, options)
}
