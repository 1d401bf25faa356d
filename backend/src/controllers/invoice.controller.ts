import type { ErrorRequestHandler, Request, Response } from "express"
import { z } from "zod"
import { idParams } from "@chat-orders/common/schemas/envelope"
import { idField } from "@chat-orders/common/schemas/fields"
import { type Language, languages } from "@chat-orders/common/words/language"
import { qrOutline } from "../lib/qr"
import { found, type Refusal } from "../lib/refusal"
import { settings } from "../lib/settings"
import { toWallClock } from "../lib/wall-clock"
import { toRefusal } from "../middleware/errors"
import { languageOf } from "../middleware/language"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { invoicePage } from "../pages/invoice/invoice-page"
import { problemPage } from "../pages/invoice/problem-page"
import { linkTo, type Refused, versionOf } from "../pages/invoice/view"
import { provider } from "../services/payments/provider"
import { beginCheckout } from "../services/payments/checkout.service"
import {
  invoiceQr,
  payloadDue,
  readInvoice,
  testQr,
} from "../services/orders/invoice.service"
import {
  settle,
  settleByCallback,
} from "../services/payments/settlement.service"
import { reportTransfer } from "../services/payments/transfer-notice.service"
import { action } from "./action"
import { sendPage } from "./send-page"
import { postedTransfer, transferContract } from "./transfer-notice.controller"

/** Chat apps often take the word or stop that follows a link as part of it. */
const tokenParams = z.object({
  token: z
    .string()
    .overwrite((text) => text.replace(/[^\w-].*/s, ""))
    .length(32),
})
const languageQuery = z.object({ lang: z.enum(languages).optional() })

const page = { params: tokenParams, sends: "text/html" }
const redirect = { ...page, status: 303 }

function chosenLanguage(req: Request): Language | undefined {
  return languageQuery.safeParse(req.query).data?.lang
}

type Visit = { invoice: Invoice; language: Language }

async function visit(req: Request): Promise<Visit> {
  const { token } = found(tokenParams.safeParse(req.params).data)
  const invoice = await readInvoice(token)
  return { invoice, language: chosenLanguage(req) ?? invoice.shop.language }
}

async function sendInvoice(
  res: Response,
  { invoice, language }: Visit,
  refused?: Refused,
): Promise<void> {
  const payload = payloadDue(invoice)
  const view = {
    invoice,
    language,
    refused,
    qr: payload ? await qrOutline(payload) : undefined,
    now: toWallClock(new Date(), invoice.shop.time_zone),
    providerOrigins: provider?.origins,
    demo: settings.mode === "demo",
  }
  sendPage(res, invoicePage(view))
}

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

export const report = action(
  { ...redirect, ...transferContract },
  async ({ params, req, res }) => {
    const current = await visit(req)
    const posted = postedTransfer(req, current.language)
    await reportTransfer(current.invoice.shop, params.token, posted)
    res.redirect(303, linkTo(current))
  },
)

export const pay = action(
  {
    ...redirect,
    form: true,
    body: z.object({ revision: z.string().regex(/^\d{1,9}$/) }),
  },
  async ({ body, req, res }) => {
    const current = await visit(req)
    const destination = await beginCheckout(current.invoice, {
      revision: Number(body.revision),
      language: current.language,
      returnPath: (id) => linkTo(current, `/payments/${id}`),
    })
    res.redirect(303, destination)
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

const typedText = z.string().optional().catch(undefined)
const typedSchema = z.object({
  amount: typedText,
  paid_at: typedText,
  note: typedText,
})

function refusedForm(req: Request, refusal: Refusal, to: Language): Refused {
  const { message, fields } = refusal.toFailure(to)
  const typed = typedSchema.parse(req.body ?? {})
  const wasPayNow = req.path.endsWith("/pay")
  return { message, fields, typed, hadSlip: Boolean(req.file), wasPayNow }
}

/** A customer is answered with a page: the invoice if at all possible. */
export const answerWithPage: ErrorRequestHandler = async (
  error,
  req,
  res,
  _next,
) => {
  const refusal = toRefusal(error, req)
  const current =
    req.method === "POST" ? await visit(req).catch(() => undefined) : undefined
  res.status(refusal.status)
  if (current) {
    return sendInvoice(
      res,
      current,
      refusedForm(req, refusal, current.language),
    )
  }
  const language = chosenLanguage(req) ?? languageOf(req)
  sendPage(
    res,
    problemPage(refusal.status === 404 ? "missing" : "down", language),
  )
}
