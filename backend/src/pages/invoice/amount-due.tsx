import type { ReactNode } from "react"
import { keptLines } from "@chat-orders/common/rules/balance"
import { plainAmount } from "@chat-orders/common/rules/money"
import { paysOnDelivery } from "@chat-orders/common/rules/order-status"
import type { Invoice } from "@chat-orders/common/schemas/invoice"
import { Button, Notice } from "../parts"
import { Account, PromptPay } from "./bank-transfer"
import { DetailsFields } from "./details-form"
import { CopyButton } from "./facts"
import { Form } from "./form-parts"
import { MoneyNews } from "./money-news"
import { type PartProps, payingForm, type Phrase } from "./view"

function owedAs(invoice: Invoice): Phrase {
  if (paysOnDelivery(invoice)) return invoice.pickup ? "atCounter" : "atDoor"
  return invoice.paid_minor > 0 ? "leftToPay" : "amountDue"
}

export function Owed(props: PartProps): ReactNode {
  const { invoice, say, money } = props
  const { balance_minor, paid_minor, shop } = invoice
  const label = say(owedAs(invoice))
  return (
    <div className="due">
      <h2>{label}</h2>
      <p>{money(balance_minor)}</p>
      {payingForm(props) === "transfer" && (
        <CopyButton
          say={say}
          label={label}
          text={plainAmount(balance_minor, shop.currency)}
        />
      )}
      {paid_minor > 0 && <small>{say("paidSoFar", money(paid_minor))}</small>}
    </div>
  )
}

type AgreeProps = PartProps & { button: Phrase; caption: Phrase }

function Agree(props: AgreeProps): ReactNode {
  const { invoice, button, caption, say } = props
  return (
    <Form view={props} to="pay">
      <input type="hidden" name="revision" value={invoice.revision} />
      <DetailsFields {...props} />
      <Button>{say(button)}</Button>
      <p className="caption centred">{say(caption)}</p>
    </Form>
  )
}

function WayToPay(props: PartProps): ReactNode {
  const { invoice, refused, demo, say } = props
  const { attempt, lacks_details, payment_method_retired } = invoice
  switch (payingForm(props)) {
    case "transfer":
      return (
        <>
          {demo && <Notice>{say("demo")}</Notice>}
          <PromptPay {...props} />
          {lacks_details && <Notice>{say("detailsAfter")}</Notice>}
          <Account {...props} />
        </>
      )
    case "online":
      return (
        <>
          {attempt?.state === "failed" && !refused && (
            <Notice tone="danger">
              {say(attempt.outdated ? "outdated" : "declined")}
            </Notice>
          )}
          <Agree {...props} button="payNow" caption="payElsewhere" />
        </>
      )
    case "confirm":
      return <Agree {...props} button="confirmOrder" caption="payLater" />
    default:
      return (
        <Notice>{say(payment_method_retired ? "retired" : "onlineOff")}</Notice>
      )
  }
}

export function AmountDue(props: PartProps): ReactNode {
  const { invoice, say, moment } = props
  const { status, lines, expires_at } = invoice
  return (
    <>
      <MoneyNews {...props} />
      <Owed {...props} />
      <a className="glance on-screen" href="#items">
        <span>
          {keptLines(lines)
            .map((line) => line.name_snapshot)
            .slice(0, 3)
            .join(", ")}
        </span>
        <span>{say("seeItems")}</span>
      </a>
      {status === "shipped" && <Notice>{say("shippedOwing")}</Notice>}
      {expires_at && (
        <Notice>
          <strong>{`${say("payBy")} ${moment(expires_at)}`}</strong>
          <p>{say("orCancelled")}</p>
        </Notice>
      )}
      <WayToPay {...props} />
    </>
  )
}
