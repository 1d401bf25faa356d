import type { ComponentProps, ReactNode } from "react"
import { Button, Notice } from "../parts"
import { type InvoiceView, linkTo, type PartProps, type Refused } from "./view"

type FormProps = ComponentProps<"form"> & {
  view: InvoiceView
  to: Refused["form"]
}

/** If it is refused, the page that comes back opens at the reason. */
export function Form({ view, to, ...form }: FormProps): ReactNode {
  // A redirect would pass the fragment on to the payment provider.
  const fragment = to === "pay" ? "" : "#problem"
  return (
    <form
      method="post"
      action={linkTo(view, `/${to}`) + fragment}
      className="stack on-screen"
      {...form}
    />
  )
}

export function Problem({ refused, say }: PartProps): ReactNode {
  if (!refused) return null
  const { form, saved, messages, fields } = refused
  const check = form === "transfer-notice" ? "checkForm" : "checkDetails"
  return (
    <div id="problem" className="stack">
      {saved && <Notice tone="success">{say(`${saved}Saved`)}</Notice>}
      <Notice tone="danger">
        {[...new Set(messages)].map((message) => (
          <p key={message}>{message}</p>
        ))}
        {Object.keys(fields).length > 0 && <p>{say(check)}</p>}
      </Notice>
    </div>
  )
}

type SendProps = Pick<PartProps, "say"> & ComponentProps<"button">

/** The script sends a form that ends in this, and says when it could not. */
export function Send({ say, ...button }: SendProps): ReactNode {
  return (
    <>
      <div className="unsent" hidden>
        <Notice tone="danger">{say("unsent")}</Notice>
      </div>
      <Button data-busy={say("sending")} {...button} />
    </>
  )
}
