import { Redirect, Stack } from "expo-router"
import type { ReactNode } from "react"
import { useMember } from "@/providers/member"

/** Staff who follow a link into this folder land on the tab that says why not. */
export default function OwnerStack(): ReactNode {
  if (useMember().role !== "owner") return <Redirect href="/settings" />
  return <Stack screenOptions={{ headerShown: false }} />
}
