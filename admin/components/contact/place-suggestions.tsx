import { limits } from "@chat-orders/common/rules/limits"
import type { Place } from "@chat-orders/common/schemas/chat"
import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { placeParts } from "@/lib/address-form"
import { useDebounced } from "@/lib/debounce"
import { t } from "@/lib/i18n"
import { usePlaces } from "@/queries/chat"

const PAUSE_MS = 80

type PlaceSuggestionsProps = { typed: string; onPick: (place: Place) => void }

/** They sit in the footer, where a phone's keyboard cannot cover them. */
export function PlaceSuggestions({
  typed,
  onPick,
}: PlaceSuggestionsProps): ReactNode {
  const q = useDebounced(typed, PAUSE_MS).slice(0, limits.searchLength)
  const { data: places, isPaused } = usePlaces(q)
  if (!places?.length || isPaused) return null
  return (
    <ScrollView
      role="group"
      aria-label={t("wizard.places")}
      keyboardShouldPersistTaps="always"
      className="-mx-4 -mt-3 max-h-[156px] border-b border-rule"
    >
      {places.map((place) => {
        const label = placeParts.map((part) => place[part]).join(" › ")
        return (
          <Tappable
            key={label}
            label={label}
            onPress={() => onPick(place)}
            className="flex-row items-center gap-2 border-b border-inset px-4 py-1"
          >
            <Icon name="location-outline" size={18} tone="action" />
            <Text variant="caption" tone="ink" className="flex-1">
              {label}
            </Text>
          </Tappable>
        )
      })}
    </ScrollView>
  )
}
