import type { ErrorRequestHandler, RequestHandler } from "express"
import { z } from "zod"
import { regionsSchema } from "@chat-orders/common/schemas/regions"
import { languages } from "@chat-orders/common/words/language"
import { regionChoices } from "../lib/regions"
import { toRefusal } from "../middleware/errors"
import { languageOf } from "../middleware/language"
import { setupFormSchema } from "../pages/setup/form"
import { setupPage, spentLinkPage } from "../pages/setup/setup-page"
import {
  completeSetup,
  requireSetupLink,
} from "../services/accounts/setup.service"
import { action } from "./action"
import { sendPage } from "./send-page"

const page = { params: z.object({ token: z.string() }), sends: "text/html" }

/** Runs before the form is read, so that a spent link never shows it. */
export const admit: RequestHandler = async (req, _res, next) => {
  // The page's switch outranks the browser, for the form's errors too.
  const chosen = languages.find((language) => language === req.query.lang)
  if (chosen) req.headers["accept-language"] = chosen
  await requireSetupLink(String(req.params.token))
  next()
}

export const show = action(page, ({ language, res }) =>
  sendPage(res, setupPage(language)),
)

export const complete = action(
  { ...page, body: setupFormSchema, form: true, status: 303 },
  async ({ params, body, res }) => {
    const { shop_name, name, email, password, ...locale } = body
    const shop = { ...locale, name: shop_name, contact_email: email }
    await completeSetup(params.token, shop, { name, email, password })
    res.redirect(303, "/app")
  },
)

/** The same choices, for changing them later in the app. */
export const regions = action({ returns: regionsSchema }, ({ language }) =>
  regionChoices(language),
)

export const showError: ErrorRequestHandler = (error, req, res, _next) => {
  const refusal = toRefusal(error, req)
  const language = languageOf(req)
  const attempt = { typed: req.body, failure: refusal.toFailure(language) }
  sendPage(
    res.status(refusal.status),
    refusal.status === 404
      ? spentLinkPage(language)
      : setupPage(language, attempt),
  )
}
