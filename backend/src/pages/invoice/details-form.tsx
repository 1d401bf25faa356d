import type { ComponentProps, ReactNode } from "react"
import { limits } from "@chat-orders/common/rules/limits"
import type { TypedDetails } from "@chat-orders/common/schemas/invoice"
import { Card, Field } from "../parts"
import { Form, Problem, Send } from "./form-parts"
import type { PartProps } from "./view"

type DetailsProps = PartProps & {
  /** The browser lets the form go without them, so they never hold back a slip. */
  mayWait?: boolean
}

/** What the order lacks, if anything, for whichever form the page leads with. */
export function DetailsFields({
  invoice,
  refused,
  mayWait,
  say,
}: DetailsProps): ReactNode {
  if (!invoice.lacks_details) return null
  const { lacks_address, shop } = invoice
  const inThailand = shop.country === "TH"
  const needed = mayWait ? { "aria-required": true } : { required: true }
  const field = (
    name: keyof TypedDetails,
    autoComplete: string,
  ): ComponentProps<typeof Field> => ({
    name,
    autoComplete,
    label: say(name),
    maxLength: name === "line1" ? limits.addressLineLength : limits.nameLength,
    defaultValue: refused?.typed[name],
    error: refused?.fields[name],
  })
  return (
    <div id="details" className="stack">
      <h2>{say(lacks_address ? "askAddress" : "askContact")}</h2>
      <Field {...field("name", "name")} {...needed} />
      <Field {...field("phone", "tel")} {...needed} type="tel" />
      {lacks_address && (
        <>
          <Field {...field("line1", "street-address")} {...needed} />
          <Field
            {...field("postcode", "postal-code")}
            {...needed}
            inputMode={inThailand ? "numeric" : undefined}
          >
            {inThailand && (
              <select id="places" aria-label={say("choosePlace")} hidden>
                <option>{say("choosePlace")}</option>
              </select>
            )}
          </Field>
          {inThailand && <Field {...field("subdistrict", "address-level3")} />}
          <Field {...field("district", "address-level2")} />
          <Field {...field("province", "address-level1")} {...needed} />
        </>
      )}
      <p className="caption">{say("onlyOnce")}</p>
    </div>
  )
}

/** For an order that lacks its details while the page has no paying form. */
export function DetailsForm(props: PartProps): ReactNode {
  const { refused, say } = props
  return (
    <Card className="on-screen">
      <Form view={props} to="details">
        {refused?.form === "details" && <Problem {...props} />}
        <DetailsFields {...props} />
        <Send say={say}>{say("saveDetails")}</Send>
      </Form>
    </Card>
  )
}
