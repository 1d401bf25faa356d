import type { ReactNode } from "react"
import { plainAmount } from "@chat-orders/common/rules/money"
import type { QrOutline } from "../../lib/qr"
import { Button, LinkButton, Notice } from "../parts"
import { CopyButton, Facts } from "./facts"
import { Icon } from "./icon"
import { linkTo, type PartProps } from "./view"

/**
 * The outline comes with the page, so it can be scanned at once. The picture
 * then covers it, since a long press saves only a picture.
 */
function PromptPay(props: PartProps & { qr: QrOutline }): ReactNode {
  const { invoice, qr, say, money } = props
  const picture = `/invoice/${invoice.invoice_token}/promptpay.png`
  return (
    <>
      <figure className="qr">
        <figcaption>{say("promptPay")}</figcaption>
        <div>
          <svg viewBox={`0 0 ${qr.size} ${qr.size}`} aria-hidden>
            <path d={qr.path} />
          </svg>
          <img
            src={picture}
            alt={`${say("qr")} ${money(invoice.balance_minor)}`}
          />
        </div>
      </figure>
      <p className="caption centred on-screen">{say("samePhone")}</p>
      <div className="pair on-screen">
        <LinkButton href={picture} download={`promptpay-${invoice.number}.png`}>
          <Icon name="save" />
          {say("saveQr")}
        </LinkButton>
        <LinkButton href="#transfer" quiet>
          {say("alreadyPaid")}
        </LinkButton>
      </div>
    </>
  )
}

function BankTransfer(props: PartProps): ReactNode {
  const { qr, say } = props
  if (!props.invoice.account) return null
  const { bank_name, account_name, account_number, promptpay_id } =
    props.invoice.account
  return (
    <>
      {qr && <PromptPay {...props} qr={qr} />}
      <div className="account">
        <h3>{say(qr ? "orTransferTo" : "transferTo")}</h3>
        <Facts
          say={say}
          facts={[
            { label: say("bank"), value: bank_name },
            { label: say("accountName"), value: account_name },
            {
              label: say("accountNumber"),
              value: account_number,
              // Banks' apps cut a pasted number short at its dashes.
              copy: account_number?.replace(/[\s-]/g, ""),
            },
            {
              label: say("promptPay"),
              value: promptpay_id,
              copy: promptpay_id,
            },
          ]}
        />
      </div>
    </>
  )
}

function PayNow(props: PartProps): ReactNode {
  const { invoice, providerOrigins, refused, say } = props
  const { attempt, revision } = invoice
  if (!providerOrigins) return <Notice>{say("onlineOff")}</Notice>
  return (
    <form
      method="post"
      action={linkTo(props, "/pay")}
      className="stack on-screen"
    >
      {attempt?.state === "failed" && !refused && (
        <Notice tone="danger">
          {say(attempt.outdated ? "outdated" : "declined")}
        </Notice>
      )}
      <input type="hidden" name="revision" value={revision} />
      <Button>{say("payNow")}</Button>
      <p className="caption centred">{say("payElsewhere")}</p>
    </form>
  )
}

export function AmountDue(props: PartProps): ReactNode {
  const { invoice, say, money, moment } = props
  const { balance_minor, expires_at, shop } = invoice
  const notice = invoice.notices.at(-1)
  const byTransfer = invoice.payment_kind === "bank_transfer"
  return (
    <>
      {notice?.state === "rejected" && (
        <Notice tone="danger">
          <strong>{say("rejected")}</strong>
          {notice.reject_reason && <p>“{notice.reject_reason}”</p>}
          {byTransfer && (
            <p className="next">
              {say("rejectedNext")} <a href="#transfer">{say("sendAgain")}</a>
            </p>
          )}
        </Notice>
      )}
      <div className="due">
        <h2>{say("amountDue")}</h2>
        <p>{money(balance_minor)}</p>
        {byTransfer && (
          <CopyButton
            say={say}
            label={say("amountDue")}
            text={plainAmount(balance_minor, shop.currency)}
          />
        )}
      </div>
      <a className="glance on-screen" href="#items">
        <span>
          {invoice.lines
            .map((line) => line.name_snapshot)
            .slice(0, 3)
            .join(", ")}
        </span>
        <span>{say("seeItems")}</span>
      </a>
      {expires_at && (
        <Notice>
          <strong>{`${say("payBy")} ${moment(expires_at)}`}</strong>
          <p>{say("orCancelled")}</p>
        </Notice>
      )}
      {byTransfer && props.demo && <Notice>{say("demo")}</Notice>}
      {byTransfer ? <BankTransfer {...props} /> : <PayNow {...props} />}
    </>
  )
}
