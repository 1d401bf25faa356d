import type {
  ContactInput,
  Customer,
} from "@chat-orders/common/schemas/customer"
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query"
import { type CustomerFilter, customersApi } from "@/services/customers"
import { useListed } from "./listed"
import { type Paged, tidyFilter, usePaged } from "./paged"
import { useWrite, type Write, type WriteOptions } from "./write"

export function customerQuery(id: string): UseQueryOptions<Customer> {
  return {
    queryKey: ["customers", "one", id],
    queryFn: () => customersApi.one(id),
  }
}

export function useCustomers(
  typed: CustomerFilter = {},
  enabled = true,
): Paged<Customer> {
  const filter = tidyFilter(typed)
  return usePaged({
    key: ["customers", "list", filter],
    read: (page) => customersApi.list(filter, page),
    searching: Object.keys(filter).length > 0,
    enabled,
  })
}

export function useCustomer(id: string): UseQueryResult<Customer> {
  return useQuery({
    ...customerQuery(id),
    ...useListed<Customer>("customers", id),
  })
}

export function useEditCustomer(
  id: string,
  options?: WriteOptions<Customer>,
): Write<ContactInput> {
  return useWrite(
    {
      send: (contact: ContactInput) => customersApi.edit(id, contact),
      changes: ["customers", "orders"],
    },
    options,
  )
}

export function useDeleteCustomer(options?: WriteOptions<void>): Write<string> {
  return useWrite(
    { send: customersApi.remove, changes: ["customers"] },
    options,
  )
}
