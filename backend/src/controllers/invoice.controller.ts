import { z } from "zod"
import { placeSchema } from "@chat-orders/common/schemas/chat"
import { idParams, pageOf } from "@chat-orders/common/schemas/envelope"
import { idField } from "@chat-orders/common/schemas/fields"
import { toWallClock } from "../lib/wall-clock"
import { linkTo, versionOf } from "../pages/invoice/view"
import { suggestPlaces } from "../services/chat/chat.service"
import {
  invoiceQr,
  readInvoice,
  testQr,
} from "../services/orders/invoice.service"
import {
  settle,
  settleByCallback,
} from "../services/payments/settlement.service"
import { action } from "./action"
import {
  page,
  redirect,
  sendInvoice,
  tokenParams,
  visit,
} from "./invoice-visit"

export const show = action(page, async ({ req, res }) =>
  sendInvoice(res, await visit(req)),
)

/** For a browser that reopens the address which a form was posted to. */
export const backToPage = action(redirect, async ({ req, res }) =>
  res.redirect(303, linkTo(await visit(req))),
)

export const status = action(
  {
    params: tokenParams,
    returns: z.object({ version: z.string(), now: z.string() }),
  },
  async ({ params }) => {
    const invoice = await readInvoice(params.token)
    const now = toWallClock(new Date(), invoice.shop.time_zone)
    return { version: versionOf(invoice), now }
  },
)

export const places = action(
  {
    params: tokenParams,
    query: z.object({ postcode: z.string().regex(/^[\d๐-๙]{5}$/) }),
    returns: pageOf(placeSchema),
  },
  async ({ params, query }) =>
    suggestPlaces((await readInvoice(params.token)).shop, query.postcode),
)

export const qr = action(
  { params: tokenParams, sends: "image/png" },
  async ({ params, res }) => {
    const picture = await invoiceQr(await readInvoice(params.token))
    res.type("png").send(picture)
  },
)

export const methodQr = action(
  { params: idParams, sends: "image/png" },
  async ({ shopId, params, res }) => {
    const picture = await testQr(shopId, params.id)
    res.type("png").send(picture)
  },
)

export const paymentReturn = action(
  { ...redirect, params: tokenParams.extend({ id: idField }) },
  async ({ params, req, res }) => {
    await settle({ id: params.id })
    res.redirect(303, linkTo(await visit(req)))
  },
)

export const paymentCallback = action({}, ({ req }) =>
  settleByCallback({ headers: req.headers, body: req.body ?? "" }),
)
