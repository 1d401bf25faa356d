import type { ImportRow } from "@chat-orders/common/schemas/product-import"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { FIELD_LABELS, inWords } from "../product-values"

/** A new product as it will come in, or each change to one as old → new. */
export function PlannedRow({ planned }: { planned: ImportRow }): ReactNode {
  const { money } = useDisplay()
  const { row, was, stock, active } = planned
  const after = inWords(planned, money)
  const before = inWords({ ...planned, ...was }, money)
  const details = [
    t("products.row", { row: String(row) }),
    before.variant,
    before.sku && `${t("products.sku")} ${before.sku}`,
  ]

  return (
    <View className="flex-row gap-3 border-b border-rule py-2.5">
      <View className="flex-1">
        <Text variant="row" numberOfLines={2}>
          {before.name}
        </Text>
        <Text variant="caption">{details.filter(Boolean).join(" · ")}</Text>
        {(Object.keys(was) as (keyof typeof was)[]).map((field) => (
          <View key={field} className="flex-row gap-2">
            <Text variant="caption" className="w-24">
              {t(FIELD_LABELS[field])}
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              tone="ink"
              className="flex-1"
            >
              {before[field] || "–"} → {after[field] || "–"}
            </Text>
          </View>
        ))}
      </View>
      {planned.product_id === null && (
        <View className="items-end">
          <Text weight="semibold">{after.price_minor}</Text>
          <Text variant="caption" tone={stock === null ? "notice" : "muted"}>
            {stock === null
              ? t("products.noCount")
              : t("products.inStock", { stock: after.stock })}
          </Text>
          {!active && <Text variant="caption">{after.active}</Text>}
        </View>
      )}
    </View>
  )
}
