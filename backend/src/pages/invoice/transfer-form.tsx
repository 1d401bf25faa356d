import type { ReactNode } from "react"
import { limits } from "@chat-orders/common/rules/limits"
import { plainAmount } from "@chat-orders/common/rules/money"
import { SLIP_LONGEST_SIDE } from "@chat-orders/common/schemas/transfer-notice"
import { Button, Card, Field, Notice } from "../parts"
import { linkTo, type PartProps } from "./view"

/** A datetime-local field would drop any other text that it was given. */
const FITS_PICKER = /^(\d{4}-\d\d-\d\dT\d\d:\d\d)?$/

export function TransferForm(props: PartProps): ReactNode {
  const { invoice, now, refused, say } = props
  const { currency } = invoice.shop
  const errors = refused?.fields ?? {}
  const {
    amount = plainAmount(invoice.total_minor, currency),
    paid_at = now,
    note,
  } = refused?.typed ?? {}
  return (
    <Card id="transfer" heading={say("formTitle")} className="on-screen">
      {refused && (
        <Notice tone="danger">
          {refused.fields ? say("checkForm") : refused.message}
        </Notice>
      )}
      <form
        method="post"
        action={`${linkTo(props, "/transfer-notice")}#transfer`}
        encType="multipart/form-data"
        className="stack"
      >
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
        <div id="unsent" hidden>
          <Notice tone="danger">{say("unsent")}</Notice>
        </div>
        <Button id="send" data-busy={say("sending")}>
          {say("send")}
        </Button>
      </form>
    </Card>
  )
}
