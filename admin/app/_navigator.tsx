import { createStaticNavigation } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { createURL } from "expo-linking"
import type { ReactNode } from "react"
import { Platform } from "react-native"
import { BackgroundWork } from "@/components/device/background-work"
import { MemberProvider } from "@/providers/member"
import { useSession } from "@/providers/session"
import { Tabs } from "./(tabs)/_layout"
import { customerRoutes } from "./customers/_routes"
import { dayRoutes } from "./day/_routes"
import { newOrderRoutes } from "./new-order/_routes"
import { orderRoutes } from "./orders/_routes"
import { packingRoutes } from "./packing/_routes"
import { productRoutes } from "./products/_routes"
import { settingsRoutes } from "./settings/_routes"
import SharedScreen from "./shared"
import SignInScreen from "./sign-in"

const useSignedIn = (): boolean => useSession(({ session }) => session !== null)
const useSignedOut = (): boolean => !useSignedIn()

function SessionScope({ children }: { children: ReactNode }): ReactNode {
  const session = useSession((state) => state.session)
  if (!session) return children
  return (
    <MemberProvider session={session}>
      <BackgroundWork />
      {children}
    </MemberProvider>
  )
}

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <SessionScope>{children}</SessionScope>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs: { if: useSignedIn, screen: Tabs },
    Shared: { if: useSignedIn, screen: SharedScreen, linking: "shared/:item" },
    SignIn: { if: useSignedOut, screen: SignInScreen, linking: "sign-in" },
  },
  groups: {
    orders: { if: useSignedIn, ...orderRoutes },
    packing: { if: useSignedIn, ...packingRoutes },
    day: { if: useSignedIn, ...dayRoutes },
    newOrder: { if: useSignedIn, ...newOrderRoutes },
    customers: { if: useSignedIn, ...customerRoutes },
    products: { if: useSignedIn, ...productRoutes },
    settings: { if: useSignedIn, ...settingsRoutes },
  },
})

type RootStackType = typeof RootStack

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is what types the routes
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack)

const linking = {
  prefixes: [createURL("/")],
  config: {
    path: Platform.OS === "web" ? process.env.EXPO_BASE_URL : undefined,
    // A screen opened by its link still has the tabs to go back to.
    initialRouteName: "Tabs",
  },
}

export function Navigator(): ReactNode {
  return <Navigation linking={linking} documentTitle={{ enabled: false }} />
}
