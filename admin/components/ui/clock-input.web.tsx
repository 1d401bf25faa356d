import type { ReactNode } from "react"
import { fontFor } from "@/lib/fonts"
import type { ClockInputProps } from "./clock-input"

export function ClockInput({
  label,
  value,
  onChange,
  dayOnly,
}: ClockInputProps): ReactNode {
  return (
    <input
      type={dayOnly ? "date" : "datetime-local"}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="h-[46px] rounded-lg border border-outline bg-card px-3 text-ink outline-none focus-within:border-action"
      style={{ fontFamily: fontFor(value, "regular") }}
    />
  )
}
