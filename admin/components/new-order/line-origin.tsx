import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { lineFor, wishFor } from "@/store/cart"
import { useDraft } from "@/store/current-draft"
import type { Draft } from "@/store/draft"

/** What the edited order has of a product, where the draft has another count. */
function orderedBefore(draft: Draft, id: string): number | null {
  if (!draft.agreed) return null
  const { qty = 0 } =
    draft.agreed.lines.find(({ product_id }) => product_id === id) ?? {}
  return qty === (lineFor(draft, id)?.qty ?? 0) ? null : qty
}

/** The words that a line came from, and how it differs from the order being edited. */
export function LineOrigin({ productId }: { productId: string }): ReactNode {
  const words = useDraft((draft) => wishFor(draft, productId).words)
  const qty = useDraft((draft) => orderedBefore(draft, productId))
  return (
    <>
      {qty !== null && (
        <Text variant="caption" weight="medium" tone="notice">
          {qty > 0 ? t("wizard.wasOrdered", { qty }) : t("wizard.newLine")}
        </Text>
      )}
      {words !== "" && (
        <View testID="quote" className="flex-row gap-1.5">
          <View className="pt-1">
            <Icon name="chatbubble-outline" size={14} tone="action" />
          </View>
          <Text
            variant="caption"
            tone="action"
            numberOfLines={4}
            className="flex-1"
          >
            {words}
          </Text>
        </View>
      )}
    </>
  )
}
