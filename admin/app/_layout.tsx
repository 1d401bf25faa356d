import "@/lib/no-eval"
import "@/global.css"
import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect } from "react"
import { ErrorBoundary } from "react-error-boundary"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import { CrashScreen } from "@/components/ui/crash-screen"
import { DeviceRoot } from "@/components/ui/device-root"
import { iconFont } from "@/components/ui/icon"
import { ToastHost } from "@/components/ui/toast-host"
import { fonts } from "@/lib/fonts"
import { keepInstalled } from "@/lib/installing"
import { watchInbox } from "@/providers/inbox"
import { restoreSession, useSession } from "@/providers/session"
import { Navigator } from "./_navigator"

void SplashScreen.preventAutoHideAsync()
keepInstalled()

export default function App(): ReactNode {
  const [fontsLoaded, fontsFailed] = useFonts({ ...fonts, ...iconFont })
  const restored = useSession((state) => state.restored)
  const ready = restored && (fontsLoaded || fontsFailed !== null)

  useEffect(() => {
    void restoreSession()
  }, [])

  useEffect(() => {
    if (!ready) return
    void SplashScreen.hideAsync()
    return watchInbox()
  }, [ready])

  if (!ready) return null
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceRoot>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <Navigator />
        </ErrorBoundary>
        <ToastHost />
      </DeviceRoot>
    </SafeAreaProvider>
  )
}
