import { displayMoment } from "@chat-orders/common/words/moments"
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker"
import type { ReactNode } from "react"
import { Platform, View } from "react-native"
import { displayDay } from "@/lib/days"
import { language } from "@/lib/i18n"
import { Button } from "./button"

export type ClockInputProps = {
  label: string
  /** A wall-clock reading, YYYY-MM-DDTHH:mm. */
  value: string
  onChange: (value: string) => void
  /** Makes the reading YYYY-MM-DD. */
  dayOnly?: boolean
}

/** The pickers run in UTC, so the phone's own zone never shifts the reading. */
const timeZoneName = "UTC"

export function ClockInput({
  label,
  value,
  onChange,
  dayOnly,
}: ClockInputProps): ReactNode {
  const reading = new Date(dayOnly ? value : `${value}:00Z`)
  const report = (date: Date): void =>
    onChange(date.toISOString().slice(0, dayOnly ? 10 : 16))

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
    const shown = dayOnly
      ? displayDay(value)
      : displayMoment(reading, language, timeZoneName)
    return (
      <Button
        look="outlined"
        icon="calendar-outline"
        label={shown}
        spokenLabel={`${label}, ${shown}`}
        onPress={() =>
          ask(
            "date",
            reading,
            dayOnly ? report : (day) => ask("time", day, report),
          )
        }
      />
    )
  }
  return (
    <View className="min-h-11 items-start justify-center">
      <DateTimePicker
        accessibilityLabel={label}
        mode={dayOnly ? "date" : "datetime"}
        themeVariant="light"
        value={reading}
        timeZoneName={timeZoneName}
        onChange={(_, date) => date && report(date)}
      />
    </View>
  )
}
