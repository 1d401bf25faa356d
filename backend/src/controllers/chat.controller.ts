import {
  chatReadingSchema,
  chatRequestSchema,
  placeQuery,
  placeSchema,
} from "@chat-orders/common/schemas/chat"
import { pageOf } from "@chat-orders/common/schemas/envelope"
import * as chat from "../services/chat/chat.service"
import { action } from "./action"

export const read = action(
  { body: chatRequestSchema, returns: chatReadingSchema },
  ({ caller, body }) => chat.readConversation(caller, body),
)

export const places = action(
  { query: placeQuery, returns: pageOf(placeSchema) },
  ({ caller, query }) => chat.suggestPlaces(caller.shop, query.q),
)
