import type { Product } from "@chat-orders/common/schemas/product"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchBox } from "@/components/ui/search-box"
import { EmptyState } from "@/components/ui/states"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { useDebounced } from "@/lib/debounce"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useProducts } from "@/queries/products"

function standingOf({ active, available }: Product): string {
  if (!active) return t("settings.inactive")
  return available > 0
    ? t("products.availableCount", { count: available })
    : t("products.outOfStock")
}

function CatalogueRow({ product }: { product: Product }): ReactNode {
  const navigation = useNavigation()
  const price = useDisplay().money(product.price_minor)
  const details = [product.variant, product.sku].filter(Boolean).join(" · ")
  const standing = standingOf(product)
  const soldOut = product.active && product.available === 0
  return (
    <Tappable
      label={[product.name, details, price, standing]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("Product", { id: product.id })}
      className="flex-row items-center gap-3 rounded-lg bg-card p-3 shadow-sm"
    >
      <View className={product.active ? "opacity-100" : "opacity-40"}>
        <Thumbnail url={product.image_url} />
      </View>
      <View className="flex-1">
        <Text
          variant="row"
          tone={product.active ? "ink" : "muted"}
          numberOfLines={2}
        >
          {product.name}
        </Text>
        {details !== "" && (
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold" tone={product.active ? "ink" : "muted"}>
            {price}
          </Text>
          <Text variant="caption" tone={soldOut ? "danger" : "muted"}>
            {standing}
          </Text>
        </View>
      </View>
    </Tappable>
  )
}

export default function CatalogueScreen(): ReactNode {
  const navigation = useNavigation()
  const [search, setSearch] = useState("")
  const q = useDebounced(search).trim()
  const products = useProducts({ q })

  return (
    <Screen
      title={t("products.title")}
      layout="fixed"
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            look="outlined"
            icon="document-text-outline"
            label={t("products.import")}
            onPress={() => navigation.navigate("ImportProducts")}
            className="shrink grow"
          />
          <Button
            icon="add"
            label={t("products.add")}
            onPress={() => navigation.navigate("NewProduct")}
            className="shrink grow"
          />
        </View>
      }
    >
      <SearchBox
        label={t("products.search")}
        value={search}
        onChangeText={setSearch}
        className="mx-4 mb-2 mt-3"
      />
      <PagedList
        key={q}
        query={products}
        renderRow={(product) => <CatalogueRow product={product} />}
        empty={
          q ? (
            <EmptyState
              icon="search-outline"
              title={t("products.noMatch")}
              action={{
                label: t("products.showAll"),
                onPress: () => setSearch(""),
              }}
            />
          ) : (
            <EmptyState
              icon="cube-outline"
              title={t("products.none")}
              caption={t("products.noneCaption")}
            />
          )
        }
      />
    </Screen>
  )
}
