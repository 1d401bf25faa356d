import { onShelf } from "@chat-orders/common/rules/shelf"
import type { Product } from "@chat-orders/common/schemas/product"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { AdjustStockSheet } from "@/components/products/adjust-stock-sheet"
import { CountShelfSheet } from "@/components/products/count-shelf-sheet"
import { Figures } from "@/components/products/figures"
import { HoldRows } from "@/components/products/hold-rows"
import { LedgerRow } from "@/components/products/ledger-row"
import { Button } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Loaded } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { displayCount } from "@/lib/counts"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useEditProduct, useStockLedger } from "@/queries/catalogue"
import { useProduct, useStockHolds } from "@/queries/products"

type PartProps = { product: Product }

function Description({ product }: PartProps): ReactNode {
  const { money } = useDisplay()
  const save = useEditProduct(product.id)
  const { variant, sku, aliases, active } = product
  return (
    <SectionCard ruled>
      <View className="flex-row gap-4 p-4">
        <Thumbnail url={product.image_url} size={80} />
        <View className="flex-1">
          <Text variant="cardTitle" heading={2}>
            {product.name}
          </Text>
          {variant !== null && <Text tone="body">{variant}</Text>}
          {sku !== "" && (
            <Text selectable variant="caption">
              {t("products.sku")} {sku}
            </Text>
          )}
          <Text variant="total">{money(product.price_minor)}</Text>
        </View>
      </View>
      {aliases.length > 0 && (
        <SettingsRow
          title={t("products.aliases")}
          caption={aliases.join(" · ")}
        />
      )}
      <SettingsRow
        title={t("products.active")}
        caption={t(active ? "products.isActive" : "products.isInactive")}
        toggle={{ on: active, onChange: (on) => save.run({ active: on }) }}
      />
    </SectionCard>
  )
}

function Holders({ product }: PartProps): ReactNode {
  return (
    <Loaded query={useStockHolds(product.id)}>
      {(holds) => <HoldRows title={t("products.heldBy")} holds={holds} />}
    </Loaded>
  )
}

function StockCard({
  product,
  onChange,
}: PartProps & { onChange: (how: "count" | "adjust") => void }): ReactNode {
  const { stock_on_hand, stock_reserved, available, to_ship } = product
  return (
    <SectionCard title={t("products.stock")}>
      <Figures
        figures={[
          {
            label: t("products.available"),
            count: available,
            tone: available > 0 ? "success" : "danger",
          },
          { label: t("products.reserved"), count: stock_reserved },
          { label: t("products.toShip"), count: to_ship },
        ]}
      />
      <Text variant="caption" className="text-center">
        {t(to_ship > 0 ? "products.shelfSum" : "products.shelfCount", {
          shelf: displayCount(onShelf(product)),
          onHand: displayCount(stock_on_hand),
          toShip: displayCount(to_ship),
        })}
      </Text>
      <View className="flex-row gap-3">
        {(["count", "adjust"] as const).map((how) => (
          <Button
            key={how}
            compact
            look="soft"
            className="flex-1"
            label={t(`products.${how}`)}
            onPress={() => onChange(how)}
          />
        ))}
      </View>
    </SectionCard>
  )
}

function ProductRecord({ product }: PartProps): ReactNode {
  const ledger = useStockLedger(product.id)
  const [changing, setChanging] = useState<"count" | "adjust">()
  const sheet = { product, onClose: () => setChanging(undefined) }

  const header = (
    <View className="gap-4 py-3">
      <Description product={product} />
      <StockCard product={product} onChange={setChanging} />
      {product.stock_reserved > 0 && <Holders product={product} />}
      <Text variant="cardTitle" heading={2}>
        {t("products.ledger")}
      </Text>
    </View>
  )

  return (
    <>
      <PagedList
        query={ledger}
        header={header}
        renderRow={(movement) => <LedgerRow movement={movement} />}
        empty={<Text tone="muted">{t("products.noLedger")}</Text>}
      />
      {changing === "count" && <CountShelfSheet {...sheet} />}
      {changing === "adjust" && <AdjustStockSheet {...sheet} />}
    </>
  )
}

type ProductScreenProps = StaticScreenProps<{ id: string }>

export default function ProductScreen({
  route,
}: ProductScreenProps): ReactNode {
  const navigation = useNavigation()
  const { id } = route.params
  const query = useProduct(id)
  return (
    <Screen
      title={t("products.one")}
      layout="fixed"
      actions={
        query.data && (
          <Button
            compact
            look="soft"
            label={t("common.edit")}
            onPress={() => navigation.navigate("EditProduct", { id })}
          />
        )
      }
    >
      <Loaded query={query}>
        {(product) => <ProductRecord key={id} product={product} />}
      </Loaded>
    </Screen>
  )
}
