import type { ReactNode } from "react"
import { paysOnDelivery } from "@chat-orders/common/rules/order-status"
import { Notice } from "../parts"
import { Facts } from "./facts"
import { isDue, type PartProps, unreported } from "./view"

function Rejections({ invoice, say, money }: PartProps): ReactNode {
  const { rejections, balance_minor } = invoice
  if (rejections.length === 0) return null
  return (
    <Notice tone={balance_minor > 0 ? "danger" : undefined}>
      <strong>{say("rejected")}</strong>
      {rejections.map(({ amount_minor, reason }, index) => (
        <p key={index}>
          {[amount_minor && money(amount_minor), reason && `“${reason}”`]
            .filter(Boolean)
            .join(" · ")}
        </p>
      ))}
      {balance_minor > 0 && (
        <p className="next">
          {say("rejectedNext")} <a href="#transfer">{say("sendAgain")}</a>
        </p>
      )}
    </Notice>
  )
}

function Waiting({ invoice, say, money, moment }: PartProps): ReactNode {
  const { waiting, status, paid_minor, balance_minor } = invoice
  if (waiting.length === 0) return null
  // The verdict says so for an order in review, and `Owed` has a deposit.
  const thanked = status === "payment_review" && !isDue(invoice)
  const partPaid = balance_minor > 0 && !paysOnDelivery(invoice)
  const amounts: [string, number][] = [
    [say("received"), partPaid ? paid_minor : 0],
    ...waiting.map(({ paid_at, amount_minor }): [string, number] => [
      say("transferAt", moment(paid_at)),
      amount_minor,
    ]),
    [say("unreported"), unreported(invoice)],
  ]
  return (
    <>
      {!thanked && <Notice>{say("slipKept")}</Notice>}
      <Facts
        say={say}
        facts={amounts
          .filter(([, minor]) => minor > 0)
          .map(([label, minor]) => ({ label, value: money(minor) }))}
      />
    </>
  )
}

/** What has become of the money that the customer sent. */
export function MoneyNews(props: PartProps): ReactNode {
  const { invoice, say, money } = props
  const { balance_minor, refunded_minor } = invoice
  return (
    <>
      <Rejections {...props} />
      {invoice.has_uncounted_payment && isDue(invoice) && (
        <Notice>{say("uncounted")}</Notice>
      )}
      {refunded_minor > 0 && (
        <Notice tone="success">{say("refunded", money(refunded_minor))}</Notice>
      )}
      {balance_minor < 0 && (
        <Notice>
          <strong>{say("owedBack", money(-balance_minor))}</strong>
          <p>{say("owedBackNext")}</p>
        </Notice>
      )}
      <Waiting {...props} />
    </>
  )
}
