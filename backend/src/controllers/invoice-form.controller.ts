// The forms of the invoice page. A refused one comes back with what was typed.
import type { ErrorRequestHandler, Request, Response } from "express"
import { z } from "zod"
import { paysOnDelivery } from "@chat-orders/common/rules/order-status"
import {
  asTyped,
  typedDetailsSchema,
} from "@chat-orders/common/schemas/invoice"
import { toRefusal } from "../middleware/errors"
import { languageOf } from "../middleware/language"
import { problemPage } from "../pages/invoice/problem-page"
import { linkTo, type Refused } from "../pages/invoice/view"
import {
  agreeToOrder,
  giveDetails,
  hasDetails,
} from "../services/orders/order-details.service"
import { beginCheckout } from "../services/payments/checkout.service"
import { reportTransfer } from "../services/payments/transfer-notice.service"
import { action } from "./action"
import { chosenLanguage, redirect, sendInvoice, visit } from "./invoice-visit"
import { sendPage } from "./send-page"
import { postedTransfer, transferContract } from "./transfer-notice.controller"

const typedSchema = typedDetailsSchema.extend({
  amount: asTyped,
  paid_at: asTyped,
  note: asTyped,
})

const isOnPage = (field: string): boolean =>
  field === "slip" || field in typedSchema.shape

/** A customer is answered with a page: the invoice if at all possible. */
async function sendRefusals(
  req: Request,
  res: Response,
  errors: unknown[],
  saved?: Refused["saved"],
): Promise<void> {
  const refusals = errors.map((error) => toRefusal(error, req))
  const status = Math.max(...refusals.map((refusal) => refusal.status))
  const current =
    req.method === "POST" ? await visit(req).catch(() => undefined) : undefined
  res.status(status)
  if (!current) {
    const language = chosenLanguage(req) ?? languageOf(req)
    const problem = status === 404 ? "missing" : "down"
    return sendPage(res, problemPage(problem, language))
  }
  const failures = refusals.map((each) => each.toFailure(current.language))
  const posted = req.route.path.split("/").at(-1) as Refused["form"]
  await sendInvoice(res, current, {
    form: saved === "notice" ? "details" : posted,
    saved,
    messages: failures
      .filter(({ fields = {} }) => !Object.keys(fields).some(isOnPage))
      .map(({ message }) => message),
    fields: Object.fromEntries(
      failures
        .flatMap(({ fields = {} }) => Object.entries(fields))
        .filter(([field]) => isOnPage(field)),
    ),
    typed: typedSchema.parse(req.body ?? {}),
    hadSlip: Boolean(req.file),
  })
}

export const answerWithPage: ErrorRequestHandler = (error, req, res, _next) =>
  sendRefusals(req, res, [error])

function errorsOf(work: Promise<void>): Promise<unknown[]> {
  return work.then(
    () => [],
    (error: unknown) => [error],
  )
}

/** The notice and the details are each stored, whatever is wrong with the other. */
export const report = action(
  {
    ...redirect,
    ...transferContract,
    body: transferContract.body.extend(typedDetailsSchema.shape),
  },
  async ({ params, body, req, res }) => {
    const { invoice, language } = await visit(req)
    const details = typedDetailsSchema.parse(body)
    const ofNotice = await errorsOf(
      reportTransfer(invoice.shop, params.token, postedTransfer(req, language)),
    )
    const wanted = hasDetails(details) && invoice.status !== "cancelled"
    const ofDetails = wanted
      ? await errorsOf(giveDetails(invoice, { details, language }))
      : []
    if (ofNotice.length > 0) {
      const saved = wanted && ofDetails.length === 0 ? "details" : undefined
      return sendRefusals(req, res, [...ofNotice, ...ofDetails], saved)
    }
    if (ofDetails.length > 0) return sendRefusals(req, res, ofDetails, "notice")
    res.redirect(303, linkTo({ invoice, language }))
  },
)

/** Pay now, or for cash on delivery Confirm order. */
export const pay = action(
  {
    ...redirect,
    form: true,
    body: typedDetailsSchema.extend({
      revision: z.string().regex(/^\d{1,9}$/),
    }),
  },
  async ({ body: { revision, ...details }, req, res }) => {
    const current = await visit(req)
    const { invoice, language } = current
    const agreement = { revision: Number(revision), details, language }
    if (paysOnDelivery(invoice)) {
      await agreeToOrder(invoice, agreement)
      return res.redirect(303, linkTo(current))
    }
    const returnPath = (id: string): string =>
      linkTo(current, `/payments/${id}`)
    res.redirect(303, await beginCheckout(invoice, agreement, returnPath))
  },
)

export const details = action(
  { ...redirect, form: true, body: typedDetailsSchema },
  async ({ body, req, res }) => {
    const { invoice, language } = await visit(req)
    await giveDetails(invoice, { details: body, language })
    res.redirect(303, linkTo({ invoice, language }))
  },
)
