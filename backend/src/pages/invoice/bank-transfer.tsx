import type { ReactNode } from "react"
import { LinkButton } from "../parts"
import { Facts } from "./facts"
import { Icon } from "./icon"
import type { PartProps } from "./view"

/**
 * The outline comes with the page, so it can be scanned at once. The picture
 * then covers it, since a long press saves only a picture. A link to #qr makes
 * it fill the screen for a screenshot, which needs no download.
 */
export function PromptPay(props: PartProps): ReactNode {
  const { invoice, qr, inApp, say, money } = props
  if (!qr) return null
  const picture = `/invoice/${invoice.invoice_token}/promptpay.png`
  const amount = money(invoice.balance_minor)
  const saving = inApp
    ? { href: "#qr" }
    : { href: picture, download: `promptpay-${invoice.number}.png` }
  return (
    <>
      <div id="qr">
        <p className="enlarged">
          {`${invoice.shop.name} · #${invoice.number}`}
          <strong>{amount}</strong>
        </p>
        <figure className="qr">
          <figcaption>{say("promptPay")}</figcaption>
          <div>
            <svg viewBox={`0 0 ${qr.size} ${qr.size}`} aria-hidden>
              <path d={qr.path} />
            </svg>
            <img src={picture} alt={`${say("qr")} ${amount}`} />
          </div>
        </figure>
        <div className="enlarged stack">
          <div>
            <h3>{say("screenshot")}</h3>
            <p className="caption">{say("thenScan")}</p>
          </div>
          <LinkButton href="#standing" quiet>
            {say("done")}
          </LinkButton>
        </div>
      </div>
      <p className="caption centred on-screen">
        {say("samePhone")} {!inApp && <a href="#qr">{say("showLarge")}</a>}
      </p>
      <div className="pair on-screen">
        <LinkButton {...saving}>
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

export function Account({ invoice, qr, say }: PartProps): ReactNode {
  if (!invoice.account) return null
  const { bank_name, account_name, account_number, promptpay_id } =
    invoice.account
  return (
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
  )
}
