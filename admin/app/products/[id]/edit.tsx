import type { Product } from "@chat-orders/common/schemas/product"
import type { StaticScreenProps } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { finishing, FormScreen, useExit } from "@/components/forms/form-frames"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { useEdits } from "@/components/forms/use-edits"
import {
  ProductFields,
  useProductForm,
} from "@/components/products/product-form"
import { FIELD_LABELS, inWords } from "@/components/products/product-values"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { Unloaded } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import { useDisplay } from "@/providers/member"
import { useDeleteProduct, useEditProduct } from "@/queries/catalogue"
import { useProduct } from "@/queries/products"

type EditProps = { product: Product }

function DeleteButton({
  product,
  onDeleted,
}: EditProps & { onDeleted: () => void }): ReactNode {
  const [asking, setAsking] = useState(false)
  const remove = useDeleteProduct({
    inline: true,
    onDone: finishing(onDeleted, t("products.deleted")),
  })
  if (product.linked || product.stock_reserved + product.to_ship > 0)
    return null
  return (
    <>
      <Button
        look="danger"
        label={t("products.delete")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemovalSheet
          title={t("products.deleteQuestion")}
          message={t("products.deleteWarning", { name: product.name })}
          write={remove}
          id={product.id}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

function EditForm({ product }: EditProps): ReactNode {
  const navigation = useStack()
  const { money } = useDisplay()
  const { leaving, leave } = useExit()
  const form = useProductForm(product)
  const { isDirty, dirtyFields } = form.formState
  const edits = useEdits(product, dirtyFields, (name, value) => {
    const field = name as keyof typeof FIELD_LABELS
    const label = t(FIELD_LABELS[field])
    const theirs = inWords({ ...product, [field]: value }, money)[field]
    return field === "image_url" ? label : `${label}: ${theirs || "–"}`
  })
  const save = useEditProduct(product.id, {
    form,
    inline: true,
    onFailure: edits.onFailure,
    onDone: finishing(() => leave(navigation.goBack)),
  })

  return (
    <FormScreen
      title={t("products.edit")}
      dirty={isDirty && !leaving}
      write={edits.showing(save)}
      onSubmit={form.handleSubmit((fields) => save.run(edits.patchOf(fields)))}
    >
      <ProductFields form={form} product={product} />
      <DeleteButton
        product={product}
        onDeleted={() => leave(() => navigation.popTo("Products"))}
      />
    </FormScreen>
  )
}

type EditProductProps = StaticScreenProps<{ id: string }>

export default function EditProductScreen({
  route,
}: EditProductProps): ReactNode {
  const query = useProduct(route.params.id)
  if (query.data) return <EditForm product={query.data} />
  return (
    <Screen title={t("products.edit")}>
      <Unloaded query={query} />
    </Screen>
  )
}
