import type {
  ContactInput,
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
  edit: (id: string, contact: ContactInput): Promise<Customer> =>
    api.patch(`/customers/${id}`, contact),
  remove: (id: string): Promise<void> => api.delete(`/customers/${id}`),
}
