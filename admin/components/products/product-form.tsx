import { type Currency, plainAmount } from "@chat-orders/common/rules/money"
import { schemaPer, typedAmountField } from "@chat-orders/common/schemas/fields"
import {
  type NewProduct,
  newProductSchema,
  type Product,
  stockCountField,
  typedAliasesField,
} from "@chat-orders/common/schemas/product"
import type { ReactNode } from "react"
import { useController, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"
import { PictureField } from "@/components/forms/picture-field"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { SectionCard } from "@/components/ui/section"
import { typedCountField } from "@/lib/counts"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useShop } from "@/providers/member"

const formSchema = schemaPer((currency: Currency) =>
  newProductSchema.extend({
    price_minor: typedAmountField(currency),
    stock_on_hand: typedCountField(stockCountField).default(0),
    aliases: typedAliasesField,
  }),
)

type ProductForm = UseFormReturn<
  z.input<ReturnType<typeof formSchema>>,
  unknown,
  NewProduct
>

export function useProductForm(product?: Product): ProductForm {
  const { currency } = useShop()
  return useSchemaForm<z.input<ReturnType<typeof formSchema>>, NewProduct>(
    formSchema(currency),
    {
      defaultValues: {
        name: product?.name ?? "",
        variant: product?.variant ?? "",
        sku: product?.sku ?? "",
        price_minor: product ? plainAmount(product.price_minor, currency) : "",
        image_url: product?.image_url ?? null,
        aliases: product?.aliases.join("\n") ?? "",
        // Only a new product's form has stock: later it is counted or adjusted.
        ...(!product && { stock_on_hand: "" }),
      },
    },
  )
}

type ProductFieldsProps = { form: ProductForm; product?: Product }

export function ProductFields({
  form: { control },
  product,
}: ProductFieldsProps): ReactNode {
  const { currency } = useShop()
  const picture = useController({ control, name: "image_url" }).field
  const editable = !product?.linked

  return (
    <SectionCard>
      {editable ? (
        <PictureField
          label={t("products.picture")}
          url={picture.value}
          onChange={picture.onChange}
        />
      ) : (
        <Notice
          kind="info"
          icon="globe-outline"
          message={t("products.linked")}
        />
      )}
      <Field
        {...{ control, editable }}
        name="name"
        label={t("products.name")}
      />
      <Field
        {...{ control, editable }}
        optional={editable}
        name="variant"
        label={t("products.variant")}
        hint={editable ? t("products.variantHint") : undefined}
      />
      <Field
        {...{ control, editable }}
        optional={editable}
        name="sku"
        kind="code"
        label={t("products.sku")}
      />
      <Field
        {...{ control, editable }}
        name="price_minor"
        kind="amount"
        label={t("products.price", { currency })}
        hint={product && editable ? t("products.priceHint") : undefined}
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
      <Field
        optional
        control={control}
        name="aliases"
        kind="note"
        label={t("products.aliases")}
        hint={t("products.aliasesHint")}
      />
    </SectionCard>
  )
}
