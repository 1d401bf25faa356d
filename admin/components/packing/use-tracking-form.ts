import { canMove } from "@chat-orders/common/rules/order-moves"
import {
  isColumn,
  readTrackingColumn,
} from "@chat-orders/common/rules/tracking-column"
import type { Order } from "@chat-orders/common/schemas/order"
import { trackingField } from "@chat-orders/common/schemas/order-request"
import { useRef } from "react"
import type { UseFormReturn } from "react-hook-form"
import type { TextInput } from "react-native"
import { z } from "zod"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"

const schema = z.record(z.string(), trackingField)

export type TrackingForm = {
  /** Its fields are named by order id. */
  form: UseFormReturn<z.input<typeof schema>, unknown, z.output<typeof schema>>
  /** Takes a field's new text. A pasted column is spread over the rows. */
  take: (order: Order, text: string) => void
  keepInput: (order: Order, input: TextInput | null) => void
  focusAfter: (order: Order) => void
}

export function takesTracking(order: Order): boolean {
  return canMove(order, "shipped") && !order.pickup
}

export function useTrackingForm(orders: Order[]): TrackingForm {
  const rows = orders.filter(takesTracking)
  const inputs = useRef(new Map<string, TextInput | null>())
  const form = useSchemaForm(schema, {
    defaultValues: Object.fromEntries(rows.map(({ id }) => [id, ""])),
  })

  function put({ id }: Order, text: string): void {
    form.setValue(id, text, { shouldDirty: true })
  }

  function spread(order: Order, text: string): void {
    const numbers = rows.map(({ number }) => number)
    const reading = readTrackingColumn(text, numbers, rows.indexOf(order))
    if ("problem" in reading) {
      return form.setError(order.id, {
        message: t(`orders.paste.${reading.problem}`),
      })
    }
    for (const row of rows) {
      const code = reading.filled.get(row.number)
      if (code) put(row, code)
    }
    showToast(
      t("orders.filled", {
        count: reading.filled.size,
        rows: String(rows.length),
      }),
    )
  }

  function take(order: Order, text: string): void {
    if (form.getFieldState(order.id).error) form.clearErrors(order.id)
    const broken = text.includes("\n")
    // A number added beside another is for a second box of the same order.
    const added = !broken && Boolean(form.getValues(order.id))
    if (!added && isColumn(text)) return spread(order, text)
    // One cell of a spreadsheet is copied with its line break.
    put(order, broken ? text.trim() : text)
  }

  function keepInput({ id }: Order, input: TextInput | null): void {
    inputs.current.set(id, input)
  }

  // The form's own `setFocus` waits for a timer, which fast typing outruns.
  function focusAfter(order: Order): void {
    const next = rows[rows.indexOf(order) + 1]
    if (next) inputs.current.get(next.id)?.focus()
  }

  return { form, take, keepInput, focusAfter }
}
