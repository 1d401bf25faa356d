import {
  addressParams,
  addressPatchSchema,
  contactPatchSchema,
  customerQuery,
  customerSchema,
} from "@chat-orders/common/schemas/customer"
import { idParams, pageOf } from "@chat-orders/common/schemas/envelope"
import * as customers from "../services/customers/customer.service"
import * as addresses from "../services/customers/saved-address.service"
import { action } from "./action"

export const list = action(
  { query: customerQuery, returns: pageOf(customerSchema) },
  ({ caller, query }) => customers.listCustomers(caller.shop, query),
)

export const read = action(
  { params: idParams, returns: customerSchema },
  ({ shopId, params }) => customers.readCustomer(shopId, params.id),
)

export const edit = action(
  { params: idParams, body: contactPatchSchema, returns: customerSchema },
  ({ shopId, params, body }) => customers.editCustomer(shopId, params.id, body),
)

export const remove = action({ params: idParams }, ({ shopId, params }) =>
  customers.deleteCustomer(shopId, params.id),
)

export const editAddress = action(
  { params: addressParams, body: addressPatchSchema, returns: customerSchema },
  ({ caller, params, body, language }) =>
    addresses.editAddress(caller.shop, params, body, language),
)

export const removeAddress = action(
  { params: addressParams },
  ({ shopId, params }) => addresses.deleteAddress(shopId, params),
)
