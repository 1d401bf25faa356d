import { registerRootComponent } from "expo"
import App from "./app/_layout"

registerRootComponent(App)
