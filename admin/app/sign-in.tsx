import { Redirect } from "expo-router"
import type { ReactNode } from "react"
import { SignInScreen } from "@/components/sign-in/sign-in-screen"
import { useSession } from "@/providers/session"

export default function SignInRoute(): ReactNode {
  const signedIn = useSession((state) => state.session !== null)
  // A guard would also lead to Orders, but leave another screen's URL in a browser.
  return signedIn ? <Redirect href="/" /> : <SignInScreen />
}
