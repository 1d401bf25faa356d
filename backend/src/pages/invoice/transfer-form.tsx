import type { ReactNode } from "react"
import { limits } from "@chat-orders/common/rules/limits"
import { plainAmount } from "@chat-orders/common/rules/money"
import { holdsMoney } from "@chat-orders/common/rules/order-status"
import { SLIP_LONGEST_SIDE } from "@chat-orders/common/schemas/transfer-notice"
import { Card, Field } from "../parts"
import { Account } from "./bank-transfer"
import { DetailsFields } from "./details-form"
import { Form, Problem, Send } from "./form-parts"
import { type PartProps, payingForm, unreported } from "./view"

/** A datetime-local field would drop any other text that it was given. */
const FITS_PICKER = /^(\d{4}-\d\d-\d\dT\d\d:\d\d)?$/

type TransferFormProps = PartProps & {
  /** Fills in the amount, unless it is 0. */
  expected: number
  children?: ReactNode
}

function TransferForm(props: TransferFormProps): ReactNode {
  const { invoice, now, expected, children, say } = props
  const { currency } = invoice.shop
  const refused =
    props.refused?.form === "transfer-notice" ? props.refused : undefined
  const errors = refused?.fields ?? {}
  const {
    amount = expected ? plainAmount(expected, currency) : "",
    paid_at = now,
    note,
  } = refused?.typed ?? {}
  return (
    <Form view={props} to="transfer-notice" encType="multipart/form-data">
      {refused && <Problem {...props} />}
      <Field
        name="slip"
        type="file"
        accept="image/jpeg,image/png"
        label={say("slip")}
        hint={say("slipHint")}
        error={errors.slip}
      >
        {refused?.hadSlip && !errors.slip && (
          <p className="error">{say("slipAgain")}</p>
        )}
        <div
          className="preview"
          data-alt={say("slipPreview")}
          data-longest-side={SLIP_LONGEST_SIDE}
          hidden
        >
          <button type="button" className="chip">
            {say("removeSlip")}
          </button>
        </div>
      </Field>
      <Field
        name="amount"
        inputMode="decimal"
        autoComplete="off"
        required
        label={`${say("amount")} (${currency})`}
        defaultValue={amount}
        error={errors.amount}
      />
      <Field
        name="paid_at"
        type={FITS_PICKER.test(paid_at) ? "datetime-local" : "text"}
        required
        label={say("paidAt")}
        defaultValue={paid_at}
        error={errors.paid_at}
      />
      <Field
        name="note"
        maxLength={limits.noteLength}
        autoComplete="off"
        label={say("note")}
        defaultValue={note}
        error={errors.note}
      />
      {children}
      <Send say={say} id="send">
        {say("send")}
      </Send>
    </Form>
  )
}

/** Open while a transfer is due. At other times it is folded, for a late or second slip. */
export function TransferCard(props: PartProps): ReactNode {
  const { invoice, say } = props
  if (payingForm(props) === "transfer") {
    return (
      <Card id="transfer" heading={say("formTitle")} className="on-screen">
        <TransferForm {...props} expected={invoice.balance_minor}>
          <DetailsFields {...props} mayWait />
        </TransferForm>
      </Card>
    )
  }
  const refused = props.refused?.form === "transfer-notice"
  const transfers =
    invoice.payment_kind === "bank_transfer" ||
    invoice.waiting.length + invoice.rejections.length > 0
  if (!transfers && !refused) return null
  const rest = unreported(invoice)
  return (
    <details id="transfer" className="card fold on-screen" open={refused}>
      <summary>{say(holdsMoney(invoice) ? "anotherSlip" : "lateSlip")}</summary>
      <div className="stack">
        {rest > 0 && <Account {...props} />}
        <TransferForm {...props} expected={rest} />
      </div>
    </details>
  )
}
