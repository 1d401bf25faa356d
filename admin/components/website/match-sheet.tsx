import type { ItemProblem } from "@chat-orders/common/schemas/website"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { finishing } from "@/components/forms/form-frames"
import { Button } from "@/components/ui/button"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { WriteNotice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useMatchItems } from "@/queries/website"
import { fullName } from "./full-name"

/** A product's id, or null for a new product. */
type Answer = string | null

type QuestionProps = {
  item: ItemProblem
  answer: Answer | undefined
  onAnswer: (answer: Answer) => void
}

function Question({ item, answer, onAnswer }: QuestionProps): ReactNode {
  return (
    <View className="gap-2">
      <View>
        <Text weight="semibold" heading={3}>
          {fullName(item)}
        </Text>
        {Boolean(item.sku) && <Text variant="caption">{item.sku}</Text>}
      </View>
      <ChoiceGroup label={fullName(item)}>
        {item.candidates.map((product) => (
          <ChoiceRow
            key={product.id}
            label={fullName(product)}
            caption={product.sku}
            chosen={answer === product.id}
            onPress={() => onAnswer(product.id)}
          />
        ))}
        <ChoiceRow
          label={t("settings.addAsNew")}
          chosen={answer === null}
          onPress={() => onAnswer(null)}
        />
      </ChoiceGroup>
    </View>
  )
}

/** For a shop whose codes are sound, and whose names only differ in wording. */
function byCode(items: ItemProblem[]): [string, string][] {
  return items.flatMap(({ id, sku, candidates }) => {
    const [product, other] = candidates.filter((one) => sku && one.sku === sku)
    return product && !other ? [[id, product.id]] : []
  })
}

type MatchSheetProps = { items: ItemProblem[]; onClose: () => void }

/** Nothing is chosen at first: a wrong match would sell one product's stock as another's. */
export function MatchSheet({ items, onClose }: MatchSheetProps): ReactNode {
  const [answers, setAnswers] = useState<Record<string, Answer>>({})
  const match = useMatchItems({
    inline: true,
    onDone: finishing(onClose, t("settings.itemsMatched")),
  })
  const matches = Object.entries(answers).map(([id, product_id]) => ({
    id,
    product_id,
  }))
  const sameCode = byCode(items)
  const handleSave = (): void => match.run({ matches })

  const footer = (
    <>
      <WriteNotice write={match} onRetry={handleSave} />
      <Button
        label={t("common.save")}
        disabled={matches.length === 0}
        busy={match.pending}
        onPress={handleSave}
      />
    </>
  )
  return (
    <Sheet
      title={t("settings.matchItems")}
      dirty={matches.length > 0}
      footer={footer}
      onClose={onClose}
    >
      <Text variant="caption">{t("settings.matchEffect")}</Text>
      {sameCode.length > 1 && (
        <Button
          compact
          look="soft"
          label={t("settings.chooseByCode")}
          onPress={() =>
            setAnswers({ ...Object.fromEntries(sameCode), ...answers })
          }
        />
      )}
      {items.map((item) => (
        <Question
          key={item.id}
          item={item}
          answer={answers[item.id]}
          onAnswer={(answer) => setAnswers({ ...answers, [item.id]: answer })}
        />
      ))}
    </Sheet>
  )
}
