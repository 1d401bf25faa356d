import { plainAmount } from "@chat-orders/common/rules/money"
import { typedAmountField } from "@chat-orders/common/schemas/fields"
import {
  newProductSchema,
  type Product,
  stockCountField,
} from "@chat-orders/common/schemas/product"
import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { editedFields } from "@/components/forms/edited-fields"
import { FormScreen, useExit } from "@/components/forms/form-frames"
import { PictureField } from "@/components/forms/picture-field"
import { Field } from "@/components/ui/field"
import { SectionCard } from "@/components/ui/section"
import { typedCountField } from "@/lib/counts"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"
import { useShop } from "@/providers/member"
import { useSaveProduct } from "@/queries/catalogue"

type ProductFormProps = {
  title: string
  product?: Product
  onSaved: (id: string) => void
}

export function ProductForm({
  title,
  product,
  onSaved,
}: ProductFormProps): ReactNode {
  const { currency } = useShop()
  const { leaving, leave } = useExit()
  const form = useSchemaForm(
    newProductSchema.extend({
      price_minor: typedAmountField(currency),
      stock_on_hand: typedCountField(stockCountField).default(0),
    }),
    {
      defaultValues: {
        name: product?.name ?? "",
        variant: product?.variant ?? "",
        sku: product?.sku ?? "",
        price_minor: product ? plainAmount(product.price_minor, currency) : "",
        image_url: product?.image_url ?? null,
        // Only a new product's form has stock: later it changes by adjustment.
        ...(!product && { stock_on_hand: "" }),
      },
    },
  )
  const { control } = form
  const { isDirty, dirtyFields } = form.formState
  const picture = useController({ control, name: "image_url" }).field
  const save = useSaveProduct({
    form,
    inline: true,
    onDone: ({ id }) => {
      showToast(t("common.saved"))
      leave(() => onSaved(id))
    },
  })

  return (
    <FormScreen
      title={title}
      dirty={isDirty && !leaving}
      write={save}
      onSubmit={form.handleSubmit((fields) =>
        save.run(
          product
            ? { id: product.id, ...editedFields(fields, dirtyFields) }
            : fields,
        ),
      )}
    >
      <SectionCard>
        <PictureField
          label={t("products.picture")}
          url={picture.value}
          onChange={picture.onChange}
        />
        <Field control={control} name="name" label={t("products.name")} />
        <Field
          optional
          control={control}
          name="variant"
          label={t("products.variant")}
          hint={t("products.variantHint")}
        />
        <Field
          optional
          control={control}
          name="sku"
          kind="code"
          label={t("products.sku")}
        />
        <Field
          control={control}
          name="price_minor"
          kind="amount"
          label={t("products.price", { currency })}
          hint={product && t("products.priceHint")}
        />
        {!product && (
          <Field
            control={control}
            name="stock_on_hand"
            kind="digits"
            label={t("products.openingStock")}
            hint={t("products.openingStockHint")}
          />
        )}
      </SectionCard>
    </FormScreen>
  )
}
