import { idParams, pageOf } from "@chat-orders/common/schemas/envelope"
import {
  deliveryMethodInputSchema,
  deliveryMethodPatchSchema,
  deliveryMethodSchema,
  paymentMethodInputSchema,
  paymentMethodPatchSchema,
  paymentMethodSchema,
} from "@chat-orders/common/schemas/method"
import { onePage } from "../lib/paging"
import * as methods from "../services/accounts/method.service"
import { action } from "./action"

export const listDelivery = action(
  { returns: pageOf(deliveryMethodSchema) },
  async ({ shopId }) => onePage(await methods.listDeliveryMethods(shopId)),
)

export const addDelivery = action(
  {
    body: deliveryMethodInputSchema,
    returns: deliveryMethodSchema,
    status: 201,
  },
  ({ shopId, body }) => methods.addDeliveryMethod(shopId, body),
)

export const editDelivery = action(
  {
    params: idParams,
    body: deliveryMethodPatchSchema,
    returns: deliveryMethodSchema,
  },
  ({ shopId, params, body }) =>
    methods.editDeliveryMethod(shopId, params.id, body),
)

export const removeDelivery = action(
  { params: idParams },
  ({ shopId, params }) => methods.deleteDeliveryMethod(shopId, params.id),
)

export const listPayment = action(
  { returns: pageOf(paymentMethodSchema) },
  async ({ shopId }) => onePage(await methods.listPaymentMethods(shopId)),
)

export const addPayment = action(
  { body: paymentMethodInputSchema, returns: paymentMethodSchema, status: 201 },
  ({ caller, body }) => methods.addPaymentMethod(caller.shop, body),
)

export const editPayment = action(
  {
    params: idParams,
    body: paymentMethodPatchSchema,
    returns: paymentMethodSchema,
  },
  ({ caller, params, body, language }) =>
    methods.editPaymentMethod(caller, params.id, body, language),
)

export const removePayment = action(
  { params: idParams },
  ({ shopId, params }) => methods.deletePaymentMethod(shopId, params.id),
)
