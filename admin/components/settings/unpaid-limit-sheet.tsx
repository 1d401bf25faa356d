import { type ReactNode, useState } from "react"
import { finishing, FormSheet } from "@/components/forms/form-frames"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useShop } from "@/providers/member"
import { useEditShop } from "@/queries/shop"

const HOUR = 60
const DAY = 24 * HOUR
const USUAL_LIMITS = [null, HOUR, 6 * HOUR, DAY, 3 * DAY, 7 * DAY]

export function displayLimit(minutes: number | null): string {
  if (minutes === null) return t("settings.noLimit")
  if (minutes % DAY === 0) return t("settings.days", { count: minutes / DAY })
  return minutes % HOUR === 0
    ? t("settings.hours", { count: minutes / HOUR })
    : t("settings.minutes", { count: minutes })
}

export function UnpaidLimitSheet({
  onClose,
}: {
  onClose: () => void
}): ReactNode {
  const current = useShop().unpaid_limit_minutes
  const [chosen, setChosen] = useState(current)
  const save = useEditShop({ inline: true, onDone: finishing(onClose) })
  // The API takes any number of minutes, so the present limit may be unusual.
  const choices = [...new Set([...USUAL_LIMITS, current])]

  return (
    <FormSheet
      title={t("settings.limit")}
      dirty={chosen !== current}
      write={save}
      onSubmit={() => save.run({ unpaid_limit_minutes: chosen })}
      onClose={onClose}
    >
      <Text tone="body">{t("settings.limitEffect")}</Text>
      <ChoiceGroup label={t("settings.limit")}>
        {choices.map((minutes) => (
          <ChoiceRow
            key={minutes ?? "none"}
            label={displayLimit(minutes)}
            chosen={minutes === chosen}
            onPress={() => setChosen(minutes)}
          />
        ))}
      </ChoiceGroup>
    </FormSheet>
  )
}
