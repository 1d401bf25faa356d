import type { Option, Regions } from "@chat-orders/common/schemas/regions"
import type {
  ShopInput,
  shopInputSchema,
} from "@chat-orders/common/schemas/shop"
import { type ReactNode, useState } from "react"
import { type Control, useController } from "react-hook-form"
import { View } from "react-native"
import type { z } from "zod"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Labelled } from "@/components/ui/field"
import { Icon } from "@/components/ui/icon"
import { SearchBox } from "@/components/ui/search-box"
import { Sheet } from "@/components/ui/sheet"
import { Loaded } from "@/components/ui/states"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useRegions } from "@/queries/shop"

/** There are hundreds of time zones, and typing finds one sooner than scrolling. */
const MOST_SHOWN = 20

type OptionListProps = {
  options: Option[]
  label: string
  value: string
  onChange: (value: string) => void
}

function OptionList({
  label,
  value,
  onChange,
  options,
}: OptionListProps): ReactNode {
  const [search, setSearch] = useState("")
  const wanted = search.trim().toLowerCase()
  const matches = options
    .filter((option) =>
      `${option.label} ${option.value}`.toLowerCase().includes(wanted),
    )
    .sort((a, b) => Number(b.value === value) - Number(a.value === value))

  return (
    // Keeps its height, so that the box does not move while one types.
    <View className="min-h-screen gap-3">
      <SearchBox
        label={t("settings.search")}
        value={search}
        onChangeText={setSearch}
      />
      <ChoiceGroup label={label}>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChoiceGroup>
      {matches.length === 0 && (
        <Text variant="caption">{t("settings.noMatch")}</Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text variant="caption">{t("settings.searchForMore")}</Text>
      )}
    </View>
  )
}

type RegionFieldProps = {
  control: Control<z.input<typeof shopInputSchema>, unknown, ShopInput>
  name: keyof Regions
}

export function RegionField({ control, name }: RegionFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name }).field
  const label = t(`settings.${name}`)
  const regions = useRegions()
  const [choosing, setChoosing] = useState(false)
  const chosen = regions.data?.[name].find((option) => option.value === value)
  const shown = chosen?.label ?? value

  function handleChoose(next: string): void {
    onChange(next)
    setChoosing(false)
  }

  return (
    <Labelled label={label} hint={t(`settings.${name}Hint`)}>
      <Tappable
        label={`${label}, ${shown}`}
        onPress={() => setChoosing(true)}
        className="flex-row items-center gap-2 rounded-lg border border-outline px-3 py-2.5"
      >
        <Text className="flex-1">{shown}</Text>
        <Icon name="chevron-down" />
      </Tappable>
      {choosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          <Loaded query={regions}>
            {(lists) => (
              <OptionList
                label={label}
                value={value}
                onChange={handleChoose}
                options={lists[name]}
              />
            )}
          </Loaded>
        </Sheet>
      )}
    </Labelled>
  )
}
