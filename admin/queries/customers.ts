import type {
  AddressPatch,
  ContactPatch,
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
): Write<ContactPatch> {
  return useWrite(
    {
      send: (contact: ContactPatch) => customersApi.edit(id, contact),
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

export function useEditAddress(
  id: string,
  addressId: string,
  options?: WriteOptions<Customer>,
): Write<AddressPatch> {
  const send = (patch: AddressPatch): Promise<Customer> =>
    customersApi.editAddress(id, addressId, patch)
  return useWrite({ send, changes: ["customers"] }, options)
}

export function useDeleteAddress(
  id: string,
  options?: WriteOptions<void>,
): Write<string> {
  const send = (addressId: string): Promise<void> =>
    customersApi.removeAddress(id, addressId)
  return useWrite({ send, changes: ["customers"] }, options)
}
