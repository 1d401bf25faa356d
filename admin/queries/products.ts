import type { Product, StockHolds } from "@chat-orders/common/schemas/product"
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { type ProductFilter, productsApi } from "@/services/products"
import { useListed } from "./listed"
import { type Paged, tidyFilter, transient, usePaged } from "./paged"

export function useProducts(typed: ProductFilter = {}): Paged<Product> {
  const filter = tidyFilter(typed)
  return usePaged({
    key: ["products", "list", filter],
    read: (page) => productsApi.list(filter, page),
    searching: Boolean(filter.q),
  })
}

export function useRecentProducts(): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: ["products", "recent"],
    queryFn: async () => (await productsApi.recent()).items,
  })
}

/** Active or not. While other ids load, `data` is the previous answer. */
export function useProductsByIds(
  ids: readonly string[],
): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: ["products", "ids", [...ids].sort()],
    queryFn: async () =>
      ids.length ? (await productsApi.byIds(ids)).items : [],
    placeholderData: keepPreviousData,
    ...transient,
  })
}

export function useProduct(id: string): UseQueryResult<Product> {
  return useQuery({
    queryKey: ["products", "one", id],
    queryFn: () => productsApi.one(id),
    ...useListed<Product>("products", id),
  })
}

export function useStockHolds(id: string): UseQueryResult<StockHolds> {
  return useQuery({
    queryKey: ["products", "holds", id],
    queryFn: () => productsApi.holds(id),
  })
}
