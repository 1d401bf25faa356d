import { dayQuery } from "@chat-orders/common/schemas/report"
import { type ReactNode, useState } from "react"
import { ClockInput } from "@/components/ui/clock-input"

type DayInputProps = {
  label: string
  day: string
  onChange: (day: string) => void
}

/** Reports only real days. A browser's field also holds what is half typed, such as the year 0002. */
export function DayInput({ label, day, onChange }: DayInputProps): ReactNode {
  const [typing, setTyping] = useState<{ over: string; text: string }>()

  function handleChange(text: string): void {
    const whole = dayQuery.safeParse({ day: text }).success
    setTyping(whole ? undefined : { over: day, text })
    if (whole) onChange(text)
  }

  return (
    <ClockInput
      dayOnly
      label={label}
      value={typing?.over === day ? typing.text : day}
      onChange={handleChange}
    />
  )
}
