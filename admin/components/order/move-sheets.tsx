import type { Order } from "@chat-orders/common/schemas/order"
import {
  rejectRequestSchema,
  shipRequestSchema,
} from "@chat-orders/common/schemas/order-request"
import type { ReactNode } from "react"
import { FormSheet } from "@/components/forms/form-frames"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { Field } from "@/components/ui/field"
import { Notice, WriteNotice } from "@/components/ui/notice"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { Doubts, pendingNotice } from "./doubts"
import { useMove } from "./use-move"

export type OrderSheetProps = { order: Order; onClose: () => void }

export function DoubtfulPaymentSheet({
  order,
  onClose,
}: OrderSheetProps): ReactNode {
  const { money } = useDisplay()
  const move = useMove(order, t("order.confirmed"), onClose)
  const notice = pendingNotice(order)
  if (!notice) return null
  return (
    <ConfirmSheet
      title={t("order.confirmQuestion")}
      message={t("order.confirmFinal", {
        amount: money(notice.amount_minor),
        total: money(order.total_minor),
      })}
      confirmLabel={t("order.confirmAnyway")}
      cancelLabel={t("common.back")}
      busy={move.pending}
      onConfirm={() => move.run({ action: "confirm-payment" })}
      onClose={onClose}
    >
      <Doubts order={order} notice={notice} />
      <WriteNotice write={move} />
    </ConfirmSheet>
  )
}

export function CancelSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const move = useMove(order, t("order.cancelled"), onClose)
  return (
    <ConfirmSheet
      danger
      title={t("order.cancelQuestion", { number: String(order.number) })}
      message={t("order.cancelMeans")}
      confirmLabel={t("order.cancel")}
      cancelLabel={t("order.keep")}
      busy={move.pending}
      onConfirm={() => move.run({ action: "cancel" })}
      onClose={onClose}
    >
      {pendingNotice(order) && (
        <Notice message={t("order.cancelWithTransfer")} />
      )}
      <WriteNotice write={move} />
    </ConfirmSheet>
  )
}

export function RejectSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const move = useMove(order, t("order.rejected"), onClose)
  const form = useSchemaForm(rejectRequestSchema, {
    defaultValues: { reason: "" },
  })
  const handleSubmit = form.handleSubmit(({ reason }) =>
    move.run({ action: "reject-payment", reason }),
  )
  return (
    <FormSheet
      title={t("order.rejectTitle")}
      dirty={form.formState.isDirty}
      onClose={onClose}
      write={move}
      submitLabel={t("order.reject")}
      onSubmit={handleSubmit}
    >
      <Field
        optional
        control={form.control}
        name="reason"
        kind="note"
        label={t("order.reason")}
        hint={t("order.reasonHint")}
      />
    </FormSheet>
  )
}

export function ShipSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const move = useMove(order, t("order.shipped"), onClose)
  const form = useSchemaForm(shipRequestSchema, {
    defaultValues: { tracking_no: "" },
  })
  const handleSubmit = form.handleSubmit(({ tracking_no }) =>
    move.run({ action: "ship", tracking_no }),
  )
  return (
    <FormSheet
      title={t("order.ship")}
      dirty={form.formState.isDirty}
      onClose={onClose}
      write={move}
      submitLabel={t("order.ship")}
      onSubmit={handleSubmit}
    >
      <Field
        optional
        control={form.control}
        name="tracking_no"
        kind="code"
        autoCapitalize="characters"
        label={t("order.tracking")}
        hint={t("order.trackingHint")}
        onSubmitEditing={() => handleSubmit()}
      />
    </FormSheet>
  )
}
