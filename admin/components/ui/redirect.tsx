import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"
import { type Tab, useOpenTab } from "@/lib/navigation"

/** Stands in for a screen that cannot be shown, and leaves for a tab. */
export function Redirect({ tab }: { tab: Tab }): null {
  const openTab = useOpenTab()
  useFocusEffect(useCallback(() => openTab(tab), [openTab, tab]))
  return null
}
