import { render } from "@testing-library/react-native"
import { ExpoRoot } from "expo-router"
import { getMockContext } from "expo-router/testing-library"

/**
 * The whole app on the real clock, which the server keeps too. `renderRouter`
 * fakes the clock, and going back from that leaves Jest unable to finish.
 */
export function renderApp() {
  return render(<ExpoRoot context={getMockContext("./app")} location="/" />)
}
