// The cached answers that outlast an upgrade, since the first start may be offline.
import { customerSchema } from "@chat-orders/common/schemas/customer"
import { pageOf } from "@chat-orders/common/schemas/envelope"
import {
  deliveryMethodSchema,
  paymentMethodSchema,
} from "@chat-orders/common/schemas/method"
import {
  orderSchema,
  orderSummarySchema,
} from "@chat-orders/common/schemas/order"
import { productSchema } from "@chat-orders/common/schemas/product"
import type { QueryKey } from "@tanstack/react-query"
import { z } from "zod"

function listOf(item: z.ZodType): z.ZodType {
  return z.object({ pages: z.array(pageOf(item)) })
}

/** By the first two parts of a query's key. */
const SHAPES: Record<string, z.ZodType> = {
  "orders list": listOf(orderSummarySchema),
  "orders one": orderSchema,
  "customers list": listOf(customerSchema),
  "reserve customers": listOf(customerSchema),
  "products list": listOf(productSchema),
  "reserve products": listOf(productSchema),
  "settings delivery-methods": z.array(deliveryMethodSchema),
  "settings payment-methods": z.array(paymentMethodSchema),
}

export function hasKnownShape(key: QueryKey, data: unknown): boolean {
  return SHAPES[`${key[0]} ${key[1]}`]?.safeParse(data).success ?? false
}
