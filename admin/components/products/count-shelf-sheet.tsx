import { onShelf } from "@chat-orders/common/rules/shelf"
import {
  type Product,
  stockCountField,
} from "@chat-orders/common/schemas/product"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { z } from "zod"
import { finishing, FormSheet } from "@/components/forms/form-frames"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { displayCount, typedCountField } from "@/lib/counts"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useCountStock } from "@/queries/catalogue"

const countField = typedCountField(stockCountField)
const formSchema = z.object({ count: countField })

function outcomeOf(product: Product, count: number | undefined): string {
  const expected = onShelf(product)
  if (count === undefined) {
    return t("products.countExpected", { expected: displayCount(expected) })
  }
  const after = product.available + count - expected
  if (after < 0)
    return t("products.countShort", { short: displayCount(-after) })
  if (count === expected) return t("products.countAgrees")
  return t("products.availableAfter", {
    now: displayCount(product.available),
    after: displayCount(after),
  })
}

type CountShelfSheetProps = { product: Product; onClose: () => void }

export function CountShelfSheet({
  product,
  onClose,
}: CountShelfSheetProps): ReactNode {
  const form = useSchemaForm(formSchema, { defaultValues: { count: "" } })
  const save = useCountStock(product.id, {
    form,
    inline: true,
    onDone: finishing(onClose, t("products.counted")),
  })
  const typed = useWatch({ control: form.control, name: "count" })
  const promised = product.stock_reserved + product.to_ship

  return (
    <FormSheet
      title={t("products.count")}
      dirty={form.formState.isDirty}
      write={save}
      onSubmit={form.handleSubmit((count) => save.run(count))}
      onClose={onClose}
    >
      {promised > 0 && (
        <Notice
          kind="info"
          message={t("products.countAll", { promised: displayCount(promised) })}
        />
      )}
      <Field
        autoFocus
        control={form.control}
        name="count"
        kind="digits"
        label={t("products.onShelf")}
        hint={outcomeOf(product, countField.safeParse(typed).data)}
      />
    </FormSheet>
  )
}
