import { render } from "@testing-library/react-native"
import App from "@/app/_layout"

export function renderApp() {
  return render(<App />)
}
