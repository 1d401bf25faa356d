import type { ReactNode } from "react"
import { isWhollyReturned } from "@chat-orders/common/rules/order-status"
import { trackingOf } from "@chat-orders/common/rules/tracking"
import { balanceRows, totalsRows } from "@chat-orders/common/words/order"
import { Card, LinkButton } from "../parts"
import { Facts } from "./facts"
import { Picture } from "./picture"
import { isDue, type PartProps } from "./view"

type SumsProps = Pick<PartProps, "money"> & {
  rows: { key: string; label: string; minor: number }[]
}

function Sums({ rows, money }: SumsProps): ReactNode {
  if (rows.length === 0) return null
  return (
    <dl className="totals">
      {rows.map(({ key, label, minor }) => (
        <div key={key} className="spread">
          <dt>{label}</dt>
          <dd>{money(minor)}</dd>
        </div>
      ))}
    </dl>
  )
}

export function Items({ invoice, language, say, money }: PartProps): ReactNode {
  return (
    <Card id="items" heading={say("items")}>
      <ul className="items">
        {invoice.lines.map((line) => (
          <li key={line.id}>
            <Picture className="thumb" url={line.image_url} />
            <div className="grow">
              <p>{line.name_snapshot}</p>
              {line.variant_snapshot && (
                <p className="caption">{line.variant_snapshot}</p>
              )}
              <p className="spread">
                <span className="caption">
                  {`${line.qty} × ${money(line.unit_price_minor)}`}
                </span>
                <strong>{money(line.line_total_minor)}</strong>
              </p>
              {line.returned_qty > 0 && (
                <span className="pill cancelled">
                  {say("returnedQty", String(line.returned_qty))}
                </span>
              )}
            </div>
          </li>
        ))}
      </ul>
      <Sums rows={totalsRows(invoice, language)} money={money} />
      <Sums rows={balanceRows(invoice, language)} money={money} />
    </Card>
  )
}

export function Parcel({ invoice, language, say }: PartProps): ReactNode {
  const { tracking_no, pickup } = invoice
  if (!tracking_no || pickup || isWhollyReturned(invoice)) return null
  const tracking = trackingOf(tracking_no)
  return (
    <>
      <Facts
        say={say}
        facts={[
          { label: say("tracking"), value: tracking_no, copy: tracking_no },
        ]}
      />
      {tracking && (
        <LinkButton href={tracking.url} rel="noreferrer" quiet={isDue(invoice)}>
          {say("trackAt", tracking.courier[language])}
        </LinkButton>
      )}
    </>
  )
}

/** Until the details are given, the name may be only staff's label for the chat. */
function Recipient({ invoice, say }: PartProps): ReactNode {
  const { name, phone, address } = invoice.recipient
  return (
    <div>
      {invoice.lacks_details ? (
        <p className="address">
          {say("notGiven")}{" "}
          <a href="#details" className="on-screen">
            {say("fillIn")}
          </a>
        </p>
      ) : (
        <p className="spread">
          <strong>{name}</strong>
          <span className="caption">{phone}</span>
        </p>
      )}
      {!invoice.pickup && <p className="address">{address.join("\n")}</p>}
    </div>
  )
}

export function Delivery(props: PartProps): ReactNode {
  const { invoice, say } = props
  return (
    <Card
      heading={say(invoice.pickup ? "pickupBy" : "deliverTo")}
      className="whole"
    >
      <Recipient {...props} />
      <Facts
        say={say}
        facts={[
          { label: say("deliveryMethod"), value: invoice.delivery_method_name },
          { label: say("paymentMethod"), value: invoice.payment_method_label },
        ]}
      />
      {isDue(invoice) && <Parcel {...props} />}
    </Card>
  )
}

export function Contact({ invoice, say }: PartProps): ReactNode {
  const { contact_email, contact_phone } = invoice.shop
  const mailbox = encodeURIComponent(contact_email).replace("%40", "@")
  return (
    <div className="contact caption centred">
      <p className="on-screen">{say("questions")}</p>
      {contact_phone && (
        <a href={`tel:${contact_phone.replace(/[^\d+]/g, "")}`}>
          {contact_phone}
        </a>
      )}
      <a href={`mailto:${mailbox}`}>{contact_email}</a>
    </div>
  )
}
