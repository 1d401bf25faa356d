import { type ReactNode, useState } from "react"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { t } from "@/lib/i18n"
import type { PreviewProps } from "./answers"

/** Only what this file gives cause to set. A tap on an answer asks it again. */
export function FileSettings({
  report,
  answers,
  onAnswer,
}: PreviewProps): ReactNode {
  const [choosingSheet, setChoosingSheet] = useState(false)
  const { rename, skip_repeats, set_stock = false } = answers
  const hasSheets = report.sheets.length > 1
  const hasCounts =
    set_stock || (report.other_counts > 0 && report.questions.length === 0)
  if (!hasSheets && !hasCounts && !rename && !skip_repeats) return null

  return (
    <>
      <SectionCard ruled>
        {hasSheets && (
          <SettingsRow
            title={t("products.worksheet")}
            caption={report.sheet ?? undefined}
            onPress={() => setChoosingSheet(true)}
          />
        )}
        {hasCounts && (
          <SettingsRow
            title={t("products.isCount")}
            caption={
              set_stock
                ? t("products.isCountOn")
                : t("products.isCountOff", { count: report.other_counts })
            }
            toggle={{
              on: set_stock,
              onChange: (on) => onAnswer({ ...answers, set_stock: on }),
            }}
          />
        )}
        {skip_repeats && (
          <SettingsRow
            title={t("products.repeats")}
            caption={t("products.skipRepeats")}
            onPress={() => onAnswer({ ...answers, skip_repeats: false })}
          />
        )}
        {rename && (
          <SettingsRow
            title={t("products.renames")}
            caption={t(`products.rename_${rename}`)}
            onPress={() => onAnswer({ ...answers, rename: undefined })}
          />
        )}
      </SectionCard>
      {choosingSheet && (
        <Sheet
          title={t("products.worksheet")}
          onClose={() => setChoosingSheet(false)}
        >
          <ChoiceGroup label={t("products.worksheet")}>
            {report.sheets.map((sheet) => (
              <ChoiceRow
                key={sheet}
                label={sheet}
                chosen={sheet === report.sheet}
                onPress={() => {
                  setChoosingSheet(false)
                  if (sheet !== report.sheet) onAnswer({ sheet })
                }}
              />
            ))}
          </ChoiceGroup>
        </Sheet>
      )}
    </>
  )
}
