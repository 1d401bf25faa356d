import { limits } from "@chat-orders/common/rules/limits"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n"
import { BareInput, type BareInputProps } from "./bare-input"
import { IconButton } from "./button"
import { Icon } from "./icon"

type SearchBoxProps = BareInputProps & {
  value: string
  onChangeText: (text: string) => void
}

export function SearchBox({
  className = "",
  ...props
}: SearchBoxProps): ReactNode {
  const [focused, setFocused] = useState(false)
  return (
    <View
      className={`flex-row items-center rounded-lg border bg-card pl-3 ${focused ? "border-action" : "border-outline"} ${className}`}
    >
      <Icon name="search-outline" />
      <BareInput
        role="searchbox"
        placeholder={props.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={limits.searchLength}
        // Its label is its placeholder, which cannot wrap.
        maxFontSizeMultiplier={1.25}
        className="flex-1 px-2"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t("common.clearSearch")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  )
}
