import {
  canMove,
  type Correctable,
  correctable,
} from "@chat-orders/common/rules/order-moves"
import { holdsMoney } from "@chat-orders/common/rules/order-status"
import { normalisePhone } from "@chat-orders/common/rules/phone"
import type { ChatReading } from "@chat-orders/common/schemas/chat"
import type { Order } from "@chat-orders/common/schemas/order"
import {
  type Correction,
  correctionSchema,
} from "@chat-orders/common/schemas/order-request"
import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { z } from "zod"
import { useAddressFields } from "@/components/contact/address-fields"
import { SameCustomerQuestion } from "@/components/contact/same-customer-question"
import { finishing, SubmitFooter } from "@/components/forms/form-frames"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { addressValues } from "@/lib/address-form"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { asSameCustomer } from "@/lib/same-customer"
import { showProblem } from "@/lib/toast"
import { useShop } from "@/providers/member"
import { useCorrectOrder, useOrder } from "@/queries/orders"
import { usePhoneHolder } from "@/queries/phone-holder"
import {
  changedFields,
  changesOf,
  type CorrectionValues,
  swapUntouched,
  valuesOf,
  withPaste,
} from "./correction"
import type { OrderSheetProps } from "./deed-sheet"
import { PasteDetails } from "./paste-details"

export function correctionLabel(order: Order): string {
  return t(
    canMove(order, "details_given") ? "order.addDetails" : "order.correct",
  )
}

type MeanwhileProps = {
  parts: Correctable[]
  was: CorrectionValues
  now: CorrectionValues
}

/** What a colleague or the customer changed while the form was open. */
function Meanwhile({ parts, was, now }: MeanwhileProps): ReactNode {
  const textOf = (value: string | object): string =>
    typeof value === "string"
      ? value
      : Object.values(value).filter(Boolean).join(" ")
  return parts
    .filter((part) => textOf(was[part]) !== textOf(now[part]))
    .map((part) => (
      <Notice
        key={part}
        message={t("order.meanwhile", {
          part: t(`order.part.${part}`),
          value: textOf(now[part]) || "–",
        })}
      />
    ))
}

/**
 * Unlike a move it is sent against the latest revision, having shown what else
 * changed, so that a slip arriving meanwhile does not cost a typed address.
 */
export function CorrectionSheet({
  order,
  onClose,
}: OrderSheetProps): ReactNode {
  const { country } = useShop()
  const latest = useOrder(order.id).data ?? order
  const parts = correctable(order)
  const addressed = !order.pickup || order.address_snapshot !== null
  const was = valuesOf(order, country)
  const [same, setSame] = useState<boolean | null>(null)
  const [pasted, setPasted] = useState<string[]>([])

  const form = useSchemaForm(
    z
      .custom<CorrectionValues>()
      .transform((now) => changesOf(was, now, same === false))
      .pipe(correctionSchema(country)),
    { defaultValues: was },
  )
  const { control } = form
  const address = useAddressFields(form, { marked: pasted })
  const save = useCorrectOrder({
    form,
    inline: true,
    onDone: finishing(onClose),
  })

  const buyerId = order.customer.id
  const phone = normalisePhone(
    useWatch({ control, name: "customer.phone" }),
    country,
  )
  const newPhone = phone === order.customer.phone ? null : phone
  const found = usePhoneHolder(newPhone).data
  const holder = found?.id === buyerId ? null : found

  function fill(values: CorrectionValues): void {
    form.reset(values, { keepDefaultValues: true })
  }

  function handleReading(reading: ChatReading): void {
    const before = form.getValues()
    const hasBuyer = buyerId !== null && same !== false
    const after = withPaste(before, reading, { hasBuyer, country })
    if (!addressed) after.address = before.address
    const fields = changedFields(before, after)
    if (fields.length === 0) return showProblem(t("order.nothingPasted"))
    setPasted([...pasted, ...fields])
    fill(after)
  }

  function handleAnswer(answer: boolean): void {
    const nobody = {
      ...was,
      customer: { name: "", phone: "", email: "" },
      address: addressValues(null, country),
    }
    if (!answer) fill(swapUntouched(form.getValues(), was, nobody))
    else if (same === false) fill(swapUntouched(form.getValues(), nobody, was))
    setSame(answer)
  }

  /** Says whose the new phone is. A record that the order only joins stays as it is. */
  function withOwner(changes: Correction): Correction {
    const { id, same_person } =
      buyerId && same ? asSameCustomer(buyerId, holder) : {}
    return {
      ...changes,
      same_person,
      customer: {
        ...changes.customer,
        id,
        order_only: id ? [] : ["name", "email"],
      },
    }
  }

  const handleSubmit = form.handleSubmit((changes) => {
    if (newPhone && buyerId && same === null) {
      return showProblem(t("wizard.stillSame", { name: was.customer.name }))
    }
    save.run({
      order: latest,
      correction: newPhone ? withOwner(changes) : changes,
    })
  })

  const contactField = (
    name: keyof CorrectionValues["customer"],
  ): ReactNode => (
    <Field
      control={control}
      name={`customer.${name}`}
      kind={name === "name" ? "text" : name}
      optional={name === "email"}
      marked={pasted.includes(name)}
      autoComplete="off"
      label={t(`wizard.field_${name}`)}
    />
  )

  return (
    <Sheet
      title={correctionLabel(order)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {address.suggestions}
          {!save.pending && (
            <Meanwhile
              parts={parts}
              was={was}
              now={valuesOf(latest, country)}
            />
          )}
          <SubmitFooter write={save} onSubmit={handleSubmit} />
        </>
      }
    >
      {parts.includes("customer") && (
        <>
          <PasteDetails onRead={handleReading} />
          {contactField("phone")}
          {newPhone && buyerId && (
            <SameCustomerQuestion
              name={was.customer.name}
              holder={holder}
              holdsMoney={holdsMoney(latest)}
              same={same}
              onAnswer={handleAnswer}
            />
          )}
          {holder && !buyerId && (
            <Notice
              kind="info"
              message={t("order.joins", { name: holder.name })}
            />
          )}
          {contactField("name")}
          {contactField("email")}
        </>
      )}
      {parts.includes("address") && addressed && address.fields}
      {parts.includes("tracking_no") && !order.pickup && (
        <Field
          optional
          control={control}
          name="tracking_no"
          kind="code"
          autoCapitalize="characters"
          label={t("order.tracking")}
        />
      )}
      <Field
        optional
        control={control}
        name="note"
        kind="note"
        label={t("order.staffNote")}
      />
    </Sheet>
  )
}
