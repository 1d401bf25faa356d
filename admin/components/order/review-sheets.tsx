import { rejectRequestSchema } from "@chat-orders/common/schemas/order-request"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { Field } from "@/components/ui/field"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { DeedSheet, type OrderSheetProps } from "./deed-sheet"
import { Doubts, type NoticeProps } from "./doubts"
import { useAmountForm } from "./use-amount-form"
import type { OnMoved } from "./use-move"

type ReviewSheetProps = OrderSheetProps & NoticeProps & { onDone: OnMoved }

export function DoubtfulSheet({
  notice,
  ...props
}: ReviewSheetProps): ReactNode {
  const { id: notice_id, amount_minor } = notice
  return (
    <DeedSheet
      title={t("order.confirmQuestion")}
      submitLabel={t("order.confirmAnyway")}
      deed={{ move: "payment_confirmed", notice_id, amount_minor }}
      {...props}
    >
      <Doubts order={props.order} notice={notice} />
    </DeedSheet>
  )
}

/** Accepts what really arrived, and leaves the rest owed. */
export function AmountSheet({ notice, ...props }: ReviewSheetProps): ReactNode {
  const { money } = useDisplay()
  const { form, minor } = useAmountForm(notice.amount_minor)
  const amount_minor = minor ?? notice.amount_minor
  return (
    <DeedSheet
      title={t("order.acceptTitle")}
      submitLabel={t("order.accept")}
      form={form}
      deed={
        minor
          ? { move: "part_paid", notice_id: notice.id, amount_minor }
          : undefined
      }
      {...props}
    >
      <Field
        control={form.control}
        name="amount"
        kind="amount"
        label={t("order.amountArrived")}
        hint={t("order.reported", { amount: money(notice.amount_minor) })}
      />
      <Doubts order={props.order} notice={{ ...notice, amount_minor }} />
    </DeedSheet>
  )
}

export function RejectSheet({ notice, ...props }: ReviewSheetProps): ReactNode {
  const form = useSchemaForm(rejectRequestSchema, {
    defaultValues: { reason: "" },
  })
  const { reason } = useWatch({ control: form.control })
  return (
    <DeedSheet
      title={t("order.rejectTitle")}
      submitLabel={t("order.reject")}
      form={form}
      deed={{ move: "payment_rejected", notice_id: notice.id, reason }}
      {...props}
    >
      <Field
        optional
        control={form.control}
        name="reason"
        kind="note"
        label={t("order.reason")}
        hint={t("order.reasonHint")}
      />
    </DeedSheet>
  )
}
