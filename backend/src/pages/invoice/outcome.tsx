import type { ReactNode } from "react"
import type { OrderStatus } from "@chat-orders/common/rules/order-status"
import { Facts } from "./facts"
import { Icon, type IconName } from "./icon"
import type { PartProps } from "./view"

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

// An order that awaits payment comes here only while one is being captured.
const OUTCOMES = {
  awaiting_payment: { icon: "clock", words: "confirming" },
  payment_review: { icon: "clock", words: "review" },
  paid: { icon: "tick", words: "paid" },
  shipped: { icon: "parcel", words: "shipped" },
  cancelled: { icon: "cross", words: "cancelled" },
} as const satisfies Record<OrderStatus, { icon: IconName; words: string }>

/** Where an order stands once there is nothing for the customer to pay. */
export function Outcome({ invoice, say, money, moment }: PartProps): ReactNode {
  const { status, tracking_no } = invoice
  const notice = invoice.notices.at(-1)
  const { icon, words } = OUTCOMES[status]
  return (
    <>
      <Verdict
        tone={status}
        icon={icon}
        title={say(`${words}Title`)}
        text={say(invoice.expired ? "expiredText" : `${words}Text`)}
      />
      {status === "payment_review" && notice && (
        <Facts
          say={say}
          facts={[
            { label: say("amount"), value: money(notice.amount_minor) },
            { label: say("paidAt"), value: moment(notice.paid_at) },
          ]}
        />
      )}
      {tracking_no && (
        <Facts
          say={say}
          facts={[
            {
              label: say("deliveryMethod"),
              value: invoice.delivery_method_name,
            },
            { label: say("tracking"), value: tracking_no, copy: tracking_no },
          ]}
        />
      )}
    </>
  )
}
