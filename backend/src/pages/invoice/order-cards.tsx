import type { ReactNode } from "react"
import { totalsRows } from "@chat-orders/common/words/order"
import { Card } from "../parts"
import { Facts } from "./facts"
import { Icon } from "./icon"
import type { PartProps } from "./view"

export function Items({ invoice, language, say, money }: PartProps): ReactNode {
  return (
    <Card id="items" heading={say("items")}>
      <ul className="items">
        {invoice.lines.map((line) => (
          <li key={line.id}>
            {line.image_url ? (
              <img
                className="thumb"
                src={line.image_url}
                alt=""
                loading="lazy"
              />
            ) : (
              <span className="thumb">
                <Icon name="parcel" />
              </span>
            )}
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
            </div>
          </li>
        ))}
      </ul>
      <dl className="totals">
        {totalsRows(invoice, language).map(({ key, label, minor }) => (
          <div key={key} className="spread">
            <dt>{label}</dt>
            <dd>{money(minor)}</dd>
          </div>
        ))}
      </dl>
    </Card>
  )
}

export function Delivery({ invoice, say }: PartProps): ReactNode {
  const { name, phone, address } = invoice.recipient
  return (
    <Card heading={say("deliverTo")} className="whole">
      <div>
        <p className="spread">
          <strong>{name}</strong>
          <span className="caption">{phone}</span>
        </p>
        <p className="address">{address.join("\n")}</p>
      </div>
      <Facts
        say={say}
        facts={[
          { label: say("deliveryMethod"), value: invoice.delivery_method_name },
          { label: say("paymentMethod"), value: invoice.payment_method_label },
        ]}
      />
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
