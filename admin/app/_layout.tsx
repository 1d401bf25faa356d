import "@/lib/no-eval"
import "@/global.css"
import { useFonts } from "expo-font"
import { SplashScreen, Stack } from "expo-router"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect } from "react"
import { DeviceRoot } from "@/components/ui/device-root"
import { iconFont } from "@/components/ui/icon"
import { ToastHost } from "@/components/ui/toast-host"
import { fonts } from "@/lib/fonts"
import { restoreSession, useSession } from "@/providers/session"

export { CrashScreen as ErrorBoundary } from "@/components/ui/crash-screen"

void SplashScreen.preventAutoHideAsync()

export default function RootStack(): ReactNode {
  const [fontsLoaded, fontsFailed] = useFonts({ ...fonts, ...iconFont })
  const restored = useSession((state) => state.restored)
  const signedIn = useSession((state) => state.session !== null)
  const ready = restored && (fontsLoaded || fontsFailed !== null)

  useEffect(() => {
    void restoreSession()
  }, [])

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync()
  }, [ready])

  if (!ready) return null
  return (
    <DeviceRoot>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Screen name="sign-in" />
      </Stack>
      <ToastHost />
    </DeviceRoot>
  )
}
