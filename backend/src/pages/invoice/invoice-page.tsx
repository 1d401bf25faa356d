import { readFileSync } from "node:fs"
import { join } from "node:path"
import type { ReactNode } from "react"
import { statusWords } from "@chat-orders/common/words/order"
import { paths } from "../../lib/paths"
import { Card, Notice } from "../parts"
import type { HtmlPage } from "../shell"
import { AmountDue } from "./amount-due"
import { Contact, Delivery, Items } from "./order-cards"
import { Outcome } from "./outcome"
import { invoiceStyles } from "./styles"
import { TransferForm } from "./transfer-form"
import {
  type InvoiceView,
  linkTo,
  type PartProps,
  toPartProps,
  versionOf,
} from "./view"
import { invoiceWords } from "./words"

let script: string | undefined

function Band({ invoice, language }: InvoiceView): ReactNode {
  const other = language === "th" ? "en" : "th"
  return (
    <>
      {invoice.shop.logo_url && (
        <img className="logo" src={invoice.shop.logo_url} alt="" />
      )}
      <h1 className="grow">{invoice.shop.name}</h1>
      <a
        className="chip on-screen"
        href={linkTo({ invoice, language: other })}
        lang={other}
      >
        {invoiceWords.languageName[other]}
      </a>
    </>
  )
}

function Body(props: PartProps): ReactNode {
  const { invoice, language, refused, say, moment } = props
  const { status, confirming } = invoice
  const due = status === "awaiting_payment" && !confirming
  const hasForm = due && invoice.payment_kind === "bank_transfer"
  // Pay now was pressed on a page that has since become one with a form.
  const aboutForm = hasForm && !refused?.wasPayNow
  return (
    <>
      <div id="changed" role="status" hidden>
        <Notice>
          {say("changed")} <a href={linkTo(props)}>{say("seeLatest")}</a>
        </Notice>
      </div>
      <Card
        id="standing"
        className="whole"
        data-page={linkTo(props)}
        data-version={versionOf(invoice)}
        data-status={status}
      >
        <div className="spread heading">
          <p>
            <strong>{`${say("order")} #${invoice.number}`}</strong>
            <time className="caption" dateTime={invoice.created_at}>
              {moment(invoice.created_at)}
            </time>
          </p>
          <span className={`pill ${status}`}>
            {statusWords[status][language]}
          </span>
        </div>
        {refused && !aboutForm && (
          <Notice tone="danger">{refused.message}</Notice>
        )}
        {invoice.has_stray_payment && <Notice>{say("stray")}</Notice>}
        {due ? <AmountDue {...props} /> : <Outcome {...props} />}
      </Card>
      {hasForm && (
        <TransferForm {...props} refused={aboutForm ? refused : undefined} />
      )}
      <Items {...props} />
      <Delivery {...props} />
      <Contact {...props} />
    </>
  )
}

export function invoicePage(view: InvoiceView): HtmlPage {
  const props = toPartProps(view)
  const { invoice, language, providerOrigins = [], say } = props
  return {
    language,
    title: `${invoice.shop.name} · ${say("order")} #${invoice.number}`,
    description: say("preview"),
    band: <Band {...view} />,
    body: <Body {...props} />,
    styles: invoiceStyles,
    script: (script ??= readFileSync(join(paths.pages, "invoice.js"), "utf8")),
    allow: {
      "connect-src": ["'self'"],
      "img-src": ["'self'", "data:", "blob:"],
      // Browsers hold the redirect that follows Pay now to this too.
      "form-action": ["'self'", ...providerOrigins],
    },
  }
}
