import type { Customer } from "@chat-orders/common/schemas/customer"
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query"
import { customersApi } from "@/services/customers"
import { transient } from "./paged"

export function phoneHolderQuery(
  phone: string,
): UseQueryOptions<Customer | null> {
  return {
    queryKey: ["customers", "holder", phone],
    queryFn: async () =>
      (await customersApi.list({ phone }, {})).items[0] ?? null,
    ...transient,
  }
}

/** The customer who has this E.164 phone, or null where nobody does. */
export function usePhoneHolder(
  phone: string | null,
): UseQueryResult<Customer | null> {
  return useQuery({ ...phoneHolderQuery(phone ?? ""), enabled: phone !== null })
}
