import type { ReactNode } from "react"
import {
  cashToCollect,
  isWhollyReturned,
  type OrderStatus,
  paysOnDelivery,
} from "@chat-orders/common/rules/order-status"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { Owed } from "./amount-due"
import { Icon, type IconName } from "./icon"
import { MoneyNews } from "./money-news"
import { Parcel } from "./order-cards"
import type { PartProps, Phrase } from "./view"

type VerdictProps = {
  /** Whose colours the icon takes. */
  tone: OrderStatus
  icon: IconName
  title: string
  text: string
}

export function Verdict({ tone, icon, title, text }: VerdictProps): ReactNode {
  return (
    <div className="verdict">
      <span className={`disc ${tone}`}>
        <Icon name={icon} />
      </span>
      <h2>{title}</h2>
      <p>{text}</p>
    </div>
  )
}

type Outlook = {
  tone: OrderStatus
  icon: IconName
  title: Phrase
  text: Phrase
}

function outlookOf(invoice: Invoice): Outlook {
  const { status: tone, pickup } = invoice
  if (tone === "cancelled") {
    const text = invoice.expired ? "expiredText" : "nothingToPayText"
    return { tone, icon: "cross", title: "cancelledTitle", text }
  }
  if (isWhollyReturned(invoice))
    return {
      tone,
      icon: "back",
      title: "returnedTitle",
      text: "nothingToPayText",
    }
  if (invoice.confirming)
    return {
      tone,
      icon: "clock",
      title: "confirmingTitle",
      text: "confirmingText",
    }
  if (tone === "shipped") {
    const collected = paysOnDelivery(invoice) && !cashToCollect(invoice)
    const byCourier = collected ? "paidTitle" : "shippedTitle"
    const title = pickup ? "handedOver" : byCourier
    return { tone, icon: "parcel", title, text: "shippedText" }
  }
  if (invoice.waiting_notices > 0 && invoice.balance_minor > 0)
    return {
      tone: "payment_review",
      icon: "clock",
      title: "reviewTitle",
      text: "reviewText",
    }
  return {
    tone: "paid",
    icon: "tick",
    title: invoice.balance_minor > 0 ? "confirmedTitle" : "paidTitle",
    text: pickup ? "pickupText" : "packingText",
  }
}

/** Where an order stands while the page asks the customer for no money. */
export function Outcome(props: PartProps): ReactNode {
  const { invoice, say } = props
  const { title, text, ...look } = outlookOf(invoice)
  return (
    <>
      <Verdict
        {...look}
        title={say(title)}
        text={say(invoice.lacks_details ? "needDetailsText" : text)}
      />
      <MoneyNews {...props} />
      {cashToCollect(invoice) > 0 && <Owed {...props} />}
      <Parcel {...props} />
    </>
  )
}
