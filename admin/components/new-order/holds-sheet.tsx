import type { ReactNode } from "react"
import { View } from "react-native"
import { HoldRows } from "@/components/products/hold-rows"
import { Sheet } from "@/components/ui/sheet"
import { Loaded } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useStockHolds } from "@/queries/products"
import { labelOf } from "@/store/cart"
import type { Offer } from "@/store/draft"

type HoldsSheetProps = { offer: Offer; onClose: () => void }

/** The unpaid orders and storefront baskets that a sold-out product waits for. */
export function HoldsSheet({ offer, onClose }: HoldsSheetProps): ReactNode {
  const query = useStockHolds(offer.product_id)
  return (
    <Sheet title={labelOf(offer)} onClose={onClose}>
      <Loaded query={query}>
        {(holds) =>
          holds.orders.length + holds.reservations.length === 0 ? (
            <Text tone="body">{t("wizard.heldByNone")}</Text>
          ) : (
            <>
              <Text tone="body">{t("wizard.heldBy")}</Text>
              <View className="rounded-xl border border-rule">
                <HoldRows holds={holds} onLeave={onClose} />
              </View>
            </>
          )
        }
      </Loaded>
    </Sheet>
  )
}
