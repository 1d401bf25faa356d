import {
  idParams,
  pageOf,
  pageQuery,
  retryHeaders,
} from "@chat-orders/common/schemas/envelope"
import {
  newAliasSchema,
  newProductSchema,
  productPatchSchema,
  productQuery,
  productSchema,
  stockAdjustmentSchema,
  stockCountSchema,
  stockHoldsSchema,
  stockMovementSchema,
} from "@chat-orders/common/schemas/product"
import { onePage } from "../lib/paging"
import * as products from "../services/catalogue/product.service"
import * as ledger from "../services/stock/stock-ledger.service"
import { action } from "./action"

export const list = action(
  { query: productQuery, returns: pageOf(productSchema) },
  ({ shopId, query }) => products.listProducts(shopId, query),
)

export const recent = action(
  { returns: pageOf(productSchema) },
  async ({ shopId }) => onePage(await products.listRecentProducts(shopId)),
)

export const read = action(
  { params: idParams, returns: productSchema },
  ({ shopId, params }) => products.readProduct(shopId, params.id),
)

export const add = action(
  {
    headers: retryHeaders,
    body: newProductSchema,
    returns: productSchema,
    status: 201,
  },
  async ({ caller, body, headers, res }) => {
    const key = headers["idempotency-key"]
    const { repeated, ...product } = await products.addProduct(
      caller,
      body,
      key,
    )
    if (repeated) res.status(200)
    return product
  },
)

export const edit = action(
  { params: idParams, body: productPatchSchema, returns: productSchema },
  ({ shopId, params, body }) => products.editProduct(shopId, params.id, body),
)

export const remove = action({ params: idParams }, ({ shopId, params }) =>
  products.deleteProduct(shopId, params.id),
)

export const addAlias = action(
  { params: idParams, body: newAliasSchema, returns: productSchema },
  ({ shopId, params, body }) =>
    products.addAlias(shopId, params.id, body.alias),
)

export const adjustStock = action(
  {
    params: idParams,
    headers: retryHeaders,
    body: stockAdjustmentSchema,
    returns: productSchema,
    status: 201,
  },
  ({ caller, params, body, headers }) =>
    ledger.adjustStock(caller, params.id, body, headers["idempotency-key"]),
)

export const countStock = action(
  {
    params: idParams,
    headers: retryHeaders,
    body: stockCountSchema,
    returns: productSchema,
    status: 201,
  },
  ({ caller, params, body, headers }) =>
    ledger.countStock(
      caller,
      params.id,
      body.count,
      headers["idempotency-key"],
    ),
)

export const movements = action(
  { params: idParams, query: pageQuery, returns: pageOf(stockMovementSchema) },
  ({ shopId, params, query }) => ledger.listMovements(shopId, params.id, query),
)

export const holds = action(
  { params: idParams, returns: stockHoldsSchema },
  ({ shopId, params }) => ledger.readHolds(shopId, params.id),
)
