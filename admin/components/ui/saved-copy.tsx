import { type ReactNode, useEffect, useState } from "react"
import { t } from "@/lib/i18n"
import { Text } from "./text"

const MINUTE_MS = 60_000

function ageWords(minutes: number): string {
  const hours = Math.floor(minutes / 60)
  if (minutes < 1) return t("device.savedNow")
  if (hours < 2) return t("device.savedMinutes", { count: minutes })
  if (hours < 48) return t("device.savedHours", { count: hours })
  return t("device.savedDays", { count: Math.floor(hours / 24) })
}

type SavedCopyProps = { since: number; className?: string }

/** The age of what is on show without a connection. */
export function SavedCopy({ since, className }: SavedCopyProps): ReactNode {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS)
    return () => clearInterval(timer)
  }, [])
  return (
    <Text
      variant="caption"
      tone="muted-strong"
      className={`text-center ${className ?? "mt-2"}`}
    >
      {ageWords(Math.floor((now - since) / MINUTE_MS))}
    </Text>
  )
}
