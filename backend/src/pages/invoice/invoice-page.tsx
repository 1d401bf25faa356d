import { readFileSync } from "node:fs"
import { join } from "node:path"
import type { ReactNode } from "react"
import {
  isWhollyReturned,
  paysOnDelivery,
} from "@chat-orders/common/rules/order-status"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { statusWords } from "@chat-orders/common/words/order"
import { paths } from "../../lib/paths"
import { Card, Notice } from "../parts"
import { safePicture } from "../safe-picture"
import type { HtmlPage } from "../shell"
import { AmountDue } from "./amount-due"
import { DetailsForm } from "./details-form"
import { Problem } from "./form-parts"
import { Contact, Delivery, Items } from "./order-cards"
import { Outcome } from "./outcome"
import { Picture } from "./picture"
import { invoiceStyles } from "./styles"
import { TransferCard } from "./transfer-form"
import {
  type InvoiceView,
  isDue,
  linkTo,
  type PartProps,
  payingForm,
  type Phrase,
  toPartProps,
  versionOf,
} from "./view"
import { invoiceWords } from "./words"

let script: string | undefined

function Band({ invoice, language }: InvoiceView): ReactNode {
  const other = language === "th" ? "en" : "th"
  const logo = safePicture(invoice.shop.logo_url)
  return (
    <>
      {logo && <Picture className="thumb logo" url={logo} />}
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

/** Where the status's own name would mislead the customer. */
function statusPhrase(invoice: Invoice): Phrase | undefined {
  const { status, pickup } = invoice
  if (isWhollyReturned(invoice)) return "returned"
  if (pickup) return status === "shipped" ? "handedOver" : undefined
  const cash = status === "awaiting_payment" && paysOnDelivery(invoice)
  return cash ? "cashOnDelivery" : undefined
}

function Pill({ invoice, language, say }: PartProps): ReactNode {
  const owesAgain = invoice.status === "paid" && invoice.balance_minor > 0
  const status = owesAgain ? "awaiting_payment" : invoice.status
  const phrase = statusPhrase({ ...invoice, status })
  return (
    <span className={`pill ${status}`}>
      {phrase ? say(phrase) : statusWords[status][language]}
    </span>
  )
}

function Body(props: PartProps): ReactNode {
  const { invoice, refused, say, moment } = props
  const { status, balance_minor, waiting_notices } = invoice
  const detailsAlone = invoice.lacks_details && !payingForm(props)
  const refusedBelow =
    refused?.form === "transfer-notice" ||
    (refused?.form === "details" && detailsAlone)
  // Few have a slip to send for an order that is paid for, so its form comes last.
  const paidFor = balance_minor <= 0 && status !== "cancelled"
  const over =
    ["shipped", "cancelled"].includes(status) &&
    !balance_minor &&
    !waiting_notices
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
        data-over={over || undefined}
      >
        <div className="spread heading">
          <p>
            <strong>{`${say("order")} #${invoice.number}`}</strong>
            <time className="caption" dateTime={invoice.created_at}>
              {moment(invoice.created_at)}
            </time>
          </p>
          <Pill {...props} />
        </div>
        {!refusedBelow && <Problem {...props} />}
        {isDue(invoice) ? <AmountDue {...props} /> : <Outcome {...props} />}
      </Card>
      {detailsAlone && <DetailsForm {...props} />}
      {!paidFor && <TransferCard {...props} />}
      <Items {...props} />
      <Delivery {...props} />
      {paidFor && <TransferCard {...props} />}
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
      "img-src": ["'self'", "data:", "blob:", "https:"],
      // Browsers hold the redirect that follows Pay now to this too.
      "form-action": ["'self'", ...providerOrigins],
    },
  }
}
