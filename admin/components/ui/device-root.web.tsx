import { type ReactNode, useEffect } from "react"
import { language } from "@/lib/i18n"

export function DeviceRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    document.documentElement.lang = language
  }, [])
  return children
}
