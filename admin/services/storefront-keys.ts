import type { Page } from "@chat-orders/common/schemas/envelope"
import type {
  IssuedKey,
  StorefrontKey,
} from "@chat-orders/common/schemas/storefront"
import { api } from "./client"

export const storefrontKeysApi = {
  list: async (): Promise<StorefrontKey[]> =>
    (await api.get<Page<StorefrontKey>>("/storefront-keys")).items,
  issue: (key: { label?: string }): Promise<IssuedKey> =>
    api.post("/storefront-keys", key),
  revoke: (id: string): Promise<void> => api.delete(`/storefront-keys/${id}`),
}
