import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"
import { useCallback } from "react"

/** Every screen's params, as `app/_navigator.tsx` infers them. */
type Screens = Pick<
  ReactNavigation.RootParamList,
  keyof ReactNavigation.RootParamList
>

export type Tab = NonNullable<NonNullable<Screens["Tabs"]>["screen"]>

/** `useNavigation`, typed with a stack's own actions, such as `replace` and `popTo`. */
export function useStack(): NativeStackNavigationProp<Screens> {
  return useNavigation()
}

/** Closes every screen above the tabs, and shows one tab. */
export function useOpenTab(): (tab: Tab) => void {
  const navigation = useStack()
  return useCallback(
    (screen) => navigation.popTo("Tabs", { screen }),
    [navigation],
  )
}
