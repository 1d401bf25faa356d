import { limits } from "@chat-orders/common/rules/limits"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type { Product, StockHolds } from "@chat-orders/common/schemas/product"
import { api, type PageRequest, readPage } from "./client"

export type ProductFilter = { q?: string; active?: boolean }

export const productsApi = {
  list: (filter: ProductFilter, page: PageRequest): Promise<Page<Product>> =>
    readPage("/products", filter, page),
  recent: (): Promise<Page<Product>> => api.get("/products/recent"),
  byIds: (ids: readonly string[]): Promise<Page<Product>> =>
    readPage("/products", { ids: ids.join(","), limit: limits.pageSize }, {}),
  one: (id: string): Promise<Product> =>
    api.get(`/products/${encodeURIComponent(id)}`),
  holds: (id: string): Promise<StockHolds> =>
    api.get(`/products/${encodeURIComponent(id)}/holds`),
}
