import { periodQuery } from "@chat-orders/common/schemas/report"
import { problemsIn } from "@chat-orders/common/words/problems"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { Chip, ChoiceGroup } from "@/components/ui/choices"
import { ClockInput } from "@/components/ui/clock-input"
import { Labelled } from "@/components/ui/field"
import { SectionCard } from "@/components/ui/section"
import { type Days, monthOf } from "@/lib/days"
import { language, t } from "@/lib/i18n"
import { useExport } from "@/queries/reports"
import type { Book } from "@/services/reports"

const SPANS = ["day", "month", "chosen"] as const
const ENDS = [
  ["from", "orders.firstDay"],
  ["to", "orders.lastDay"],
] as const

type ExportButtonProps = { book: Book; days: Days; disabled: boolean }

function ExportButton({ book, days, disabled }: ExportButtonProps): ReactNode {
  const write = useExport(book)
  return (
    <Button
      look="soft"
      icon="download-outline"
      label={t(`orders.export.${book}`)}
      busy={write.pending}
      disabled={disabled}
      onPress={() => write.run(days)}
    />
  )
}

/** `day` is the one whose figures are on show. */
export function Exports({ day }: { day: string }): ReactNode {
  const [span, setSpan] = useState<(typeof SPANS)[number]>("day")
  const [typed, setTyped] = useState<Partial<Days>>()
  const month = monthOf(day)
  const days = {
    day: { from: day, to: day },
    month,
    chosen: { from: month.from, to: day, ...typed },
  }[span]
  const { error } = periodQuery.safeParse(days, problemsIn(language))

  return (
    <SectionCard title={t("orders.exports")}>
      <ChoiceGroup
        label={t("orders.period")}
        className="flex-row flex-wrap gap-x-2"
      >
        {SPANS.map((each) => (
          <Chip
            key={each}
            label={t(`orders.period.${each}`)}
            chosen={each === span}
            onPress={() => setSpan(each)}
          />
        ))}
      </ChoiceGroup>
      {span === "chosen" &&
        ENDS.map(([end, label]) => (
          <Labelled
            key={end}
            label={t(label)}
            error={error?.issues.find(({ path }) => path[0] === end)?.message}
          >
            <ClockInput
              dayOnly
              label={t(label)}
              value={days[end]}
              onChange={(value) => setTyped({ ...typed, [end]: value })}
            />
          </Labelled>
        ))}
      <ExportButton book="orders" days={days} disabled={Boolean(error)} />
      <ExportButton book="payments" days={days} disabled={Boolean(error)} />
    </SectionCard>
  )
}
