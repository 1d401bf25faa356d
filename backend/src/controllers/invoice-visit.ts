// What the invoice's actions share: finding the order, and sending its page.
import type { Request, Response } from "express"
import { z } from "zod"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { type Language, languages } from "@chat-orders/common/words/language"
import { qrOutline } from "../lib/qr"
import { found } from "../lib/refusal"
import { settings } from "../lib/settings"
import { toWallClock } from "../lib/wall-clock"
import { invoicePage } from "../pages/invoice/invoice-page"
import type { Refused } from "../pages/invoice/view"
import {
  payloadDue,
  paysOnline,
  readInvoice,
} from "../services/orders/invoice.service"
import { provider } from "../services/payments/provider"
import { sendPage } from "./send-page"

/** Chat apps often take the word or stop that follows a link as part of it. */
export const tokenParams = z.object({
  token: z
    .string()
    .overwrite((text) => text.replace(/[^\w-].*/s, ""))
    .length(32),
})
const languageQuery = z.object({ lang: z.enum(languages).optional() })

/** LINE, Facebook, Messenger, Instagram, or any other Android web view. */
const IN_APP_BROWSER = /\b(Line\/|FBA[NV]|FB_IAB|Instagram|wv\))/

export const page = { params: tokenParams, sends: "text/html" }
export const redirect = { ...page, status: 303 }

export function chosenLanguage(req: Request): Language | undefined {
  return languageQuery.safeParse(req.query).data?.lang
}

type Visit = { invoice: Invoice; language: Language }

export async function visit(req: Request): Promise<Visit> {
  const { token } = found(tokenParams.safeParse(req.params).data)
  const invoice = await readInvoice(token)
  return { invoice, language: chosenLanguage(req) ?? invoice.shop.language }
}

export async function sendInvoice(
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
    providerOrigins: paysOnline(invoice) ? provider?.origins : undefined,
    inApp: IN_APP_BROWSER.test(res.req.get("user-agent") ?? ""),
    demo: settings.mode === "demo",
  }
  sendPage(res, invoicePage(view))
}
