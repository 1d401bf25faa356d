import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { answerQuestion, labelOf } from "@/store/cart"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import type { Offer, Question } from "@/store/draft"
import { stockWords } from "./product-row"

function QuestionCard({ question }: { question: Question }): ReactNode {
  const { change } = useDraftHandle()
  const { text, qty, options } = question
  const oneProduct = new Set(options.map(({ name }) => name)).size === 1

  function handleAnswer(option?: Offer): void {
    void change((draft) => answerQuestion(draft, question, option))
  }

  return (
    <View className="mb-3 rounded-lg border border-notice-rule bg-notice-tint pb-3 pl-3">
      <View className="flex-row items-center">
        <Text variant="row" heading={2} className="flex-1 py-2">
          {t("wizard.whichOne", { text, qty })}
        </Text>
        <Button
          compact
          look="plain"
          label={t("wizard.skip")}
          spokenLabel={`${t("wizard.skip")}, ${text}`}
          onPress={() => handleAnswer()}
        />
      </View>
      <View className="flex-row flex-wrap gap-2 pr-3">
        {options.map((option) => {
          const soldOut = option.available === 0
          return (
            <Tappable
              key={option.product_id}
              label={`${labelOf(option)}, ${stockWords(option)}`}
              disabled={soldOut}
              onPress={() => handleAnswer(option)}
              className={`max-w-full rounded-lg border px-3 py-1 ${soldOut ? "border-rule bg-inset" : "border-outline bg-card"}`}
            >
              <Text
                variant="caption"
                weight="semibold"
                tone={soldOut ? "muted-strong" : "ink"}
              >
                {(oneProduct && option.variant) || labelOf(option)}
              </Text>
              <Text variant="badge" weight="regular" tone="muted-strong">
                {stockWords(option)}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}

/** Where a message left the variant open, staff pick it. Nothing is guessed. */
export function VariantQuestions(): ReactNode {
  return useDraft((draft) => draft.questions).map((question) => (
    <QuestionCard key={question.text} question={question} />
  ))
}
