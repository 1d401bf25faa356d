import {
  dismissalSchema,
  itemsRequestSchema,
  linkRequestSchema,
  matchesSchema,
  orderAnswerSchema,
  orderReportSchema,
  PLUGIN_PATH,
  pollAnswerSchema,
  siteSchema,
  siteStockSchema,
  websiteStatusSchema,
} from "@chat-orders/common/schemas/website"
import { zipPlugin } from "../services/storefront/website/plugin-zip"
import * as catalogue from "../services/storefront/website/website-catalogue.service"
import { reportOrder } from "../services/storefront/website/website-order.service"
import { readStatus } from "../services/storefront/website/website-status.service"
import * as website from "../services/storefront/website/website.service"
import { type Action, action } from "./action"

export const plugin = action({ sends: "application/zip" }, async ({ res }) => {
  res.attachment(PLUGIN_PATH).send(await zipPlugin())
})

export const status = action(
  { returns: websiteStatusSchema },
  ({ shopId, language }) => readStatus(shopId, language),
)

export const unlink = action({}, ({ shopId }) => website.unlinkWebsite(shopId))

export const match = action({ body: matchesSchema }, ({ shopId, body }) =>
  catalogue.settleMatches(shopId, body),
)

export const dismiss = action({ body: dismissalSchema }, ({ shopId, body }) =>
  website.dismiss(shopId, body),
)

export const link = action(
  { body: linkRequestSchema, returns: websiteStatusSchema },
  async ({ shopId, body, language }) => {
    await website.linkWebsite(shopId, body)
    return readStatus(shopId, language)
  },
)

export const items = action(
  { body: itemsRequestSchema, returns: siteStockSchema },
  async ({ shopId, body }) => {
    await website.admitSite(shopId, body.site)
    return { stock: await catalogue.receiveItems(shopId, body) }
  },
)

export const poll = action(
  { body: siteSchema, returns: pollAnswerSchema },
  async ({ shopId, body }) => {
    await website.admitSite(shopId, body.site)
    return website.answerPoll(shopId)
  },
)

function reporting(options: { atCheckout: boolean }): Action {
  return action(
    { body: orderReportSchema, returns: orderAnswerSchema },
    async ({ shopId, body }) => {
      const site = await website.admitSite(shopId, body.site)
      return reportOrder(shopId, { ...body, site }, options)
    },
  )
}

export const checkout = reporting({ atCheckout: true })
export const order = reporting({ atCheckout: false })
