import { Tabs } from "expo-router"
import type { ReactNode } from "react"
import { TabBar } from "@/components/tab-bar"

export default function MemberTabs(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  )
}
