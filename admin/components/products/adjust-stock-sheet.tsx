import {
  type Product,
  stockAdjustmentSchema,
  stockCountField,
} from "@chat-orders/common/schemas/product"
import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { finishing, FormSheet } from "@/components/forms/form-frames"
import { Chip, ChoiceGroup } from "@/components/ui/choices"
import { Field } from "@/components/ui/field"
import { displayCount, typedCountField } from "@/lib/counts"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useAdjustStock } from "@/queries/catalogue"

/** A number pad has no minus, so the sign is a choice of its own. */
const DIRECTIONS = [
  { sign: 1, label: "products.addStock" },
  { sign: -1, label: "products.removeStock" },
] as const

const sizeField = typedCountField(stockCountField.min(1))
const formSchema = stockAdjustmentSchema.extend({ delta: sizeField })

type AdjustStockSheetProps = { product: Product; onClose: () => void }

export function AdjustStockSheet({
  product,
  onClose,
}: AdjustStockSheetProps): ReactNode {
  const [sign, setSign] = useState(1)
  const form = useSchemaForm(formSchema, {
    defaultValues: { delta: "", reason: "" },
  })
  const adjust = useAdjustStock(product.id, {
    form,
    inline: true,
    onDone: finishing(onClose, t("products.adjusted")),
  })
  const typed = useWatch({ control: form.control, name: "delta" })
  const size = sizeField.safeParse(typed).data
  const now = displayCount(product.stock_on_hand)

  return (
    <FormSheet
      title={t("products.adjust")}
      dirty={form.formState.isDirty}
      write={adjust}
      onSubmit={form.handleSubmit(({ delta, reason }) =>
        adjust.run({ delta: sign * delta, reason }),
      )}
      onClose={onClose}
    >
      <ChoiceGroup label={t("products.adjust")} className="flex-row gap-2">
        {DIRECTIONS.map((direction) => (
          <Chip
            key={direction.sign}
            label={t(direction.label)}
            chosen={direction.sign === sign}
            onPress={() => setSign(direction.sign)}
          />
        ))}
      </ChoiceGroup>
      <Field
        control={form.control}
        name="delta"
        kind="digits"
        label={t("products.quantity")}
        hint={
          size === undefined
            ? t("products.onHandNow", { now })
            : t("products.onHandAfter", {
                now,
                after: displayCount(product.stock_on_hand + sign * size),
              })
        }
      />
      <Field
        control={form.control}
        name="reason"
        label={t("products.reason")}
        placeholder={t(sign > 0 ? "products.addedWhy" : "products.removedWhy")}
      />
    </FormSheet>
  )
}
