import {
  type OrderSource,
  orderSources,
} from "@chat-orders/common/schemas/customer"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SourceIcon } from "@/components/orders/source-icon"
import { ChoiceGroup } from "@/components/ui/choices"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"

type SourcePickerProps = {
  chosen: OrderSource | null
  onPick: (source: OrderSource) => void
}

export function SourcePicker({ chosen, onPick }: SourcePickerProps): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="caption" weight="medium" tone="body">
        {t("wizard.source")}
      </Text>
      <ChoiceGroup
        label={t("wizard.source")}
        className="flex-row flex-wrap gap-1.5"
      >
        {orderSources.map((source) => (
          <Tappable
            key={source}
            role="radio"
            aria-checked={source === chosen}
            label={t(`common.${source}`)}
            onPress={() => onPick(source)}
            className={`grow items-center gap-0.5 rounded-lg border px-1.5 py-2 ${source === chosen ? "border-action bg-action-tint" : "border-outline bg-card"}`}
          >
            <SourceIcon source={source} size={22} />
            <Text variant="badge" tone={source === chosen ? "action" : "body"}>
              {t(`common.${source}`)}
            </Text>
          </Tappable>
        ))}
      </ChoiceGroup>
    </View>
  )
}
