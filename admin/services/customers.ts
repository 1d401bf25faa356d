import type {
  AddressPatch,
  ContactPatch,
  Customer,
} from "@chat-orders/common/schemas/customer"
import type { Page } from "@chat-orders/common/schemas/envelope"
import { api, type PageRequest, readPage } from "./client"

export type CustomerFilter = { q?: string; phone?: string; email?: string }

export const customersApi = {
  list: (filter: CustomerFilter, page: PageRequest): Promise<Page<Customer>> =>
    readPage("/customers", filter, page),
  one: (id: string): Promise<Customer> =>
    api.get(`/customers/${encodeURIComponent(id)}`),
  edit: (id: string, contact: ContactPatch): Promise<Customer> =>
    api.patch(`/customers/${id}`, contact),
  remove: (id: string): Promise<void> => api.delete(`/customers/${id}`),
  editAddress: (
    id: string,
    addressId: string,
    patch: AddressPatch,
  ): Promise<Customer> =>
    api.patch(`/customers/${id}/addresses/${addressId}`, patch),
  removeAddress: (id: string, addressId: string): Promise<void> =>
    api.delete(`/customers/${id}/addresses/${addressId}`),
}
