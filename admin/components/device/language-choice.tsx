import { type Language, languages } from "@chat-orders/common/words/language"
import type { ReactNode } from "react"
import { Chip, ChoiceGroup } from "@/components/ui/choices"
import { chooseLanguage, language, t } from "@/lib/i18n"

/** Each in its own words, for someone who cannot read the other. */
const NAMES: Record<Language, string> = { en: "English", th: "ไทย" }

export function LanguageChoice({ className = "" }): ReactNode {
  return (
    <ChoiceGroup
      label={t("device.language")}
      className={`flex-row flex-wrap gap-x-2 ${className}`}
    >
      {languages.map((code) => (
        <Chip
          key={code}
          label={NAMES[code]}
          chosen={code === language}
          onPress={() => chooseLanguage(code)}
        />
      ))}
    </ChoiceGroup>
  )
}
