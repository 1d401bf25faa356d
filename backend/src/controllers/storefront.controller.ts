import { idParams, pageOf } from "@chat-orders/common/schemas/envelope"
import {
  issuedKeySchema,
  newStorefrontKeySchema,
  referenceParams,
  reservationRequestSchema,
  reservationSchema,
  storefrontKeySchema,
} from "@chat-orders/common/schemas/storefront"
import { onePage } from "../lib/paging"
import * as reservations from "../services/storefront/reservation.service"
import * as keys from "../services/storefront/storefront-key.service"
import { action } from "./action"

const oneReservation = { params: referenceParams, returns: reservationSchema }

export const listKeys = action(
  { returns: pageOf(storefrontKeySchema) },
  async ({ shopId }) => onePage(await keys.listKeys(shopId)),
)

export const issueKey = action(
  { body: newStorefrontKeySchema, returns: issuedKeySchema, status: 201 },
  ({ shopId, body }) => keys.issueKey(shopId, body.label),
)

export const revokeKey = action({ params: idParams }, ({ shopId, params }) =>
  keys.revokeKey(shopId, params.id),
)

export const reserve = action(
  { body: reservationRequestSchema, returns: reservationSchema, status: 201 },
  async ({ shopId, body, res }) => {
    const { reservation, repeated } = await reservations.reserve(shopId, body)
    if (repeated) res.status(200)
    return reservation
  },
)

export const commit = action(oneReservation, ({ shopId, params }) =>
  reservations.commit(shopId, params.reference),
)

export const release = action(oneReservation, ({ shopId, params }) =>
  reservations.release(shopId, params.reference),
)
