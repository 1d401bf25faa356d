import type { ReactNode } from "react"
import { View } from "react-native"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"

type SameCustomerQuestionProps = {
  /** Whom the order was for until its phone changed. */
  name: string
  /** Another customer, who has the new phone. */
  holder?: { name: string } | null
  /** Money was sent for the order, so it cannot go to someone else. */
  holdsMoney: boolean
  same: boolean | null
  onAnswer: (same: boolean) => void
}

/** Asked when an order's phone changes. Each answer says what it will do. */
export function SameCustomerQuestion({
  name,
  holder,
  holdsMoney,
  same,
  onAnswer,
}: SameCustomerQuestionProps): ReactNode {
  const question = t("wizard.stillSame", { name })
  return (
    <View className="gap-2 rounded-lg border border-notice-rule bg-notice-tint p-3">
      <Text variant="row" heading={2}>
        {question}
      </Text>
      <ChoiceGroup label={question}>
        <ChoiceRow
          label={t("wizard.samePerson")}
          caption={
            holder
              ? t("wizard.movesTo", { name: holder.name })
              : t("wizard.keepsLink")
          }
          chosen={same === true}
          onPress={() => onAnswer(true)}
        />
        {!holdsMoney && (
          <ChoiceRow
            label={t("wizard.otherPerson")}
            caption={t("wizard.detailsGo", { name })}
            chosen={same === false}
            onPress={() => onAnswer(false)}
          />
        )}
      </ChoiceGroup>
      {holdsMoney && (
        <Text variant="caption" tone="notice">
          {t("wizard.holdsMoney", { name })}
        </Text>
      )}
    </View>
  )
}
