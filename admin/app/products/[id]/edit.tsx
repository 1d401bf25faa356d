import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ProductForm } from "@/components/products/product-form"
import { Screen } from "@/components/ui/screen"
import { Unloaded } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { useProduct } from "@/queries/products"

type EditProductProps = StaticScreenProps<{ id: string }>

export default function EditProductScreen({
  route,
}: EditProductProps): ReactNode {
  const navigation = useNavigation()
  const query = useProduct(route.params.id)
  const title = t("products.edit")
  if (!query.data) {
    return (
      <Screen title={title}>
        <Unloaded query={query} />
      </Screen>
    )
  }
  return (
    <ProductForm
      title={title}
      product={query.data}
      onSaved={navigation.goBack}
    />
  )
}
