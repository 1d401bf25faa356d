import express from "express"
import { limits } from "@chat-orders/common/rules/limits"
import { font } from "../controllers/font.controller"
import * as invoice from "../controllers/invoice.controller"
import * as form from "../controllers/invoice-form.controller"
import * as notice from "../controllers/transfer-notice.controller"
import { allowAtMost } from "../middleware/rate-limit"
import { type Route, route } from "./route"

// A mobile network puts thousands of phones behind one address, so the tight
// limit is on each link. It comes after the form is read, which keeps the form.
const perAddress = allowAtMost({ limit: 1000, minutes: 10 })
const perLink = allowAtMost({
  limit: 40,
  minutes: 10,
  key: (req) => String(req.params.token).slice(0, 32),
})

const page = { onError: form.answerWithPage }
const limited = { ...page, before: [perAddress], after: [perLink] }
const lookUp = { before: [allowAtMost({ limit: 1000, minutes: 10 })] }
const callback = {
  before: [
    allowAtMost({ limit: 3000, minutes: 10 }),
    // As it was sent, since providers sign those very bytes.
    express.text({ type: () => true, limit: limits.jsonBytes }),
  ],
}

// prettier-ignore
export const invoiceRoutes: Route[] = [
  route("GET /invoice/:token", "public", invoice.show, page),
  route("GET /invoice/:token/status", "public", invoice.status),
  route("GET /invoice/:token/promptpay.png", "public", invoice.qr),
  route("POST /invoice/:token/transfer-notice", "public", form.report, limited),
  route("GET /invoice/:token/transfer-notice", "public", invoice.backToPage, page),
  route("POST /invoice/:token/pay", "public", form.pay, limited),
  route("GET /invoice/:token/pay", "public", invoice.backToPage, page),
  route("POST /invoice/:token/details", "public", form.details, limited),
  route("GET /invoice/:token/details", "public", invoice.backToPage, page),
  route("GET /invoice/:token/places", "public", invoice.places, lookUp),
  route("GET /invoice/:token/payments/:id", "public", invoice.paymentReturn, limited),
  route("POST /payments/callback", "public", invoice.paymentCallback, callback),
  route("GET /fonts/:file", "public", font),
  route("POST /orders/:id/transfer-notice", "member", notice.enter),
  route("GET /transfer-notices/:id/slip", "member", notice.slip),
  route("GET /payment-methods/:id/promptpay.png", "owner", invoice.methodQr),
]
