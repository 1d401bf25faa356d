import type { ReactNode } from "react"
import { FormScreen, useExit } from "@/components/forms/form-frames"
import {
  ProductFields,
  useProductForm,
} from "@/components/products/product-form"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import { showToast } from "@/lib/toast"
import { useAddProduct } from "@/queries/catalogue"

export default function NewProductScreen(): ReactNode {
  const navigation = useStack()
  const { leaving, leave } = useExit()
  const form = useProductForm()
  const add = useAddProduct({
    form,
    inline: true,
    onDone: ({ id }) => {
      showToast(t("common.saved"))
      leave(() => navigation.replace("Product", { id }))
    },
  })
  return (
    <FormScreen
      title={t("products.add")}
      dirty={form.formState.isDirty && !leaving}
      write={add}
      onSubmit={form.handleSubmit((fields) => add.run(fields))}
    >
      <ProductFields form={form} />
    </FormScreen>
  )
}
