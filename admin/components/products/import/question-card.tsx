import {
  type ImportField,
  type ImportQuestion,
  renameAnswers,
} from "@chat-orders/common/schemas/product-import"
import type { ReactNode } from "react"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { SectionCard } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import type { ImportAnswers } from "@/services/catalogue"
import { type PreviewProps, samplesOf, withColumns } from "./answers"

type Choice = { label: string; caption?: string; answers: ImportAnswers }

function choicesFor(
  { kind, field, titles }: ImportQuestion,
  { report, answers }: PreviewProps,
): Choice[] {
  if (kind === "rename") {
    return renameAnswers.map((rename) => ({
      label: t(`products.rename_${rename}`),
      caption: t(`products.renameCaption_${rename}`),
      answers: { ...answers, rename },
    }))
  }
  const giving = (fieldAt: (at: number) => ImportField | null): ImportAnswers =>
    withColumns(
      answers,
      Object.fromEntries(titles.map((title, at) => [title, fieldAt(at)])),
    )
  const choices: Choice[] = titles.map((title) => ({
    label: title,
    caption: samplesOf(report.columns.find((column) => column.title === title)),
    answers: withColumns(answers, { [title]: field }),
  }))
  if (field === "stock" && titles.length > 1) {
    choices.push({
      label: t("products.addUp"),
      caption: t("products.addUpCaption"),
      answers: giving((at) => (at === 0 ? "stock" : "extra_stock")),
    })
  }
  if ((field === "stock" || field === "price") && titles.length > 1) {
    choices.push({
      label: t("products.eachVariant"),
      caption: t("products.eachVariantCaption"),
      answers: giving(() => `variant_${field}`),
    })
  }
  if (kind === "repeats") {
    choices.push({
      label: t("products.skipRepeats"),
      caption: t("products.skipRepeatsCaption"),
      answers: { ...answers, skip_repeats: true },
    })
  } else if (field !== "name") {
    choices.push({
      label: t("products.noneOfThese"),
      answers: giving(() => null),
    })
  }
  return choices
}

/** One question at a time, since an answer may settle the next. */
export function QuestionCard(props: PreviewProps): ReactNode {
  const [question] = props.report.questions
  if (!question) return null
  return (
    <SectionCard>
      <Text variant="row" weight="semibold" heading={2} aria-live="polite">
        {question.message}
      </Text>
      <ChoiceGroup label={question.message}>
        {choicesFor(question, props).map(({ answers, ...words }, at) => (
          <ChoiceRow
            key={at}
            {...words}
            chosen={false}
            onPress={() => props.onAnswer(answers)}
          />
        ))}
      </ChoiceGroup>
    </SectionCard>
  )
}
