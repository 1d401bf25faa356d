// Every email in every language, written by the real templates for the demo's orders.
import express, { type Express } from "express"
import type { ReactElement } from "react"
import { renderToStaticMarkup } from "react-dom/server"
import type { EmailLog, Order } from "@chat-orders/common/schemas/order"
import { languages } from "@chat-orders/common/words/language"
import { composeEmail } from "../../backend/src/email/compose"
import { EmailKind } from "../../backend/src/generated/prisma/enums"
import { db } from "../../backend/src/lib/database/connection"
import { readShop } from "../../backend/src/services/accounts/shop.service"
import { readOrder } from "../../backend/src/services/orders/order-query.service"

type Kind = EmailLog["kind"]

/** The status of an order when each email is sent. */
const SENT_WHILE: Record<Kind, Order["status"]> = {
  order_placed: "awaiting_payment",
  payment_received: "paid",
}

const STYLES = `
  body { margin: 24px; font: 14px system-ui, sans-serif }
  section { display: flex; flex-wrap: wrap; gap: 24px }
  article, iframe { width: 390px }
  iframe { height: 844px; border: 1px solid lightgray }
  pre { white-space: pre-wrap; overflow-wrap: anywhere }`

/** The server never answers this call, so it ends when the server does. */
const RELOAD = `fetch("/emails/restart", { cache: "no-store" })
  .catch(() => setTimeout(() => location.reload(), 300))`

async function preview(kind: Kind): Promise<ReactElement> {
  const status = SENT_WHILE[kind]
  const latest = await db.order.findFirst({
    where: { status },
    orderBy: { created_at: "desc" },
    select: { id: true, shop_id: true },
  })
  if (!latest) return <p>To see it, bring an order to {status}.</p>
  const [order, shop] = [
    await readOrder(latest),
    await readShop(latest.shop_id),
  ]
  return (
    <section>
      {languages.map((language) => {
        const mail = composeEmail(kind, order, { ...shop, language })
        return (
          <article key={language}>
            <p>{mail.subject}</p>
            <iframe title={mail.subject} srcDoc={mail.html} />
            <details>
              <summary>As plain text</summary>
              <pre>{mail.text}</pre>
            </details>
          </article>
        )
      })}
    </section>
  )
}

async function page(): Promise<ReactElement> {
  const previews = Object.values(EmailKind).map(async (kind) => (
    <div key={kind}>
      <h2>{kind}</h2>
      {await preview(kind)}
    </div>
  ))
  return (
    <html lang="en">
      <head>
        <title>Emails</title>
        <style>{STYLES}</style>
      </head>
      <body>
        {await Promise.all(previews)}
        <script>{RELOAD}</script>
      </body>
    </html>
  )
}

export function emailPreview(): Express {
  return express()
    .get("/emails", async (_req, res) => {
      res.send(`<!doctype html>${renderToStaticMarkup(await page())}`)
    })
    .get("/emails/restart", () => {})
}
