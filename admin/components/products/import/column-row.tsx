import {
  type ImportColumn,
  type ImportField,
  importFields,
} from "@chat-orders/common/schemas/product-import"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Chip, ChoiceGroup } from "@/components/ui/choices"
import { Icon } from "@/components/ui/icon"
import { Sheet } from "@/components/ui/sheet"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { samplesOf } from "./answers"

type ColumnRowProps = { column: ImportColumn; onPress: () => void }

export function ColumnRow({ column, onPress }: ColumnRowProps): ReactNode {
  const { title, field, supporting } = column
  const meaning = t(
    `products.field_${field ?? (supporting ? "supporting" : "none")}`,
  )
  return (
    <Tappable
      label={[title, samplesOf(column), meaning].join(", ")}
      onPress={onPress}
      className="flex-row items-center gap-2 border-b border-rule py-2.5"
    >
      <View className="flex-1">
        <Text variant="row" tone={field ? "ink" : "muted"} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {samplesOf(column)}
        </Text>
      </View>
      <View
        className={`max-w-[45%] rounded-full px-3 py-1 ${field ? "bg-action-soft" : "bg-transparent"}`}
      >
        <Text variant="badge" tone={field ? "action" : "muted"}>
          {meaning}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Tappable>
  )
}

type ColumnSheetProps = {
  column: ImportColumn
  onChoose: (field: ImportField | null) => void
  onClose: () => void
}

export function ColumnSheet({
  column,
  onChoose,
  onClose,
}: ColumnSheetProps): ReactNode {
  return (
    <Sheet title={column.title} onClose={onClose}>
      <Text variant="caption">{samplesOf(column)}</Text>
      <Text variant="row">{t("products.whatIsColumn")}</Text>
      <ChoiceGroup
        label={t("products.whatIsColumn")}
        className="-mt-2 flex-row flex-wrap gap-x-2"
      >
        {[...importFields, null].map((field) => (
          <Chip
            key={field}
            label={t(`products.field_${field ?? "none"}`)}
            chosen={field === column.field}
            onPress={() => {
              onClose()
              onChoose(field)
            }}
          />
        ))}
      </ChoiceGroup>
    </Sheet>
  )
}
