import type { ReactNode } from "react"
import { ProductForm } from "@/components/products/product-form"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"

export default function NewProductScreen(): ReactNode {
  const navigation = useStack()
  return (
    <ProductForm
      title={t("products.add")}
      onSaved={(id) => navigation.replace("Product", { id })}
    />
  )
}
