import { displayMoment } from "@chat-orders/common/words/moments"
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker"
import type { ReactNode } from "react"
import { Platform, View } from "react-native"
import { language } from "@/lib/i18n"
import { Button } from "./button"

export type ClockInputProps = {
  label: string
  /** A wall-clock reading, YYYY-MM-DDTHH:mm. */
  value: string
  onChange: (value: string) => void
}

/** The pickers run in UTC, so the phone's own zone never shifts the reading. */
const timeZoneName = "UTC"

export function ClockInput({
  label,
  value,
  onChange,
}: ClockInputProps): ReactNode {
  const reading = new Date(`${value}:00Z`)
  const report = (date: Date): void => onChange(date.toISOString().slice(0, 16))

  function ask(
    mode: "date" | "time",
    from: Date,
    then: (date: Date) => void,
  ): void {
    DateTimePickerAndroid.open({
      mode,
      value: from,
      timeZoneName,
      is24Hour: true,
      onChange: (event, date) => event.type === "set" && date && then(date),
    })
  }

  if (Platform.OS === "android") {
    const shown = displayMoment(reading, language, timeZoneName)
    return (
      <Button
        look="outlined"
        icon="calendar-outline"
        label={shown}
        spokenLabel={`${label}, ${shown}`}
        onPress={() => ask("date", reading, (day) => ask("time", day, report))}
      />
    )
  }
  return (
    <View className="min-h-11 items-start justify-center">
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        themeVariant="light"
        value={reading}
        timeZoneName={timeZoneName}
        onChange={(_, date) => date && report(date)}
      />
    </View>
  )
}
