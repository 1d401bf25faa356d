import * as chat from "../controllers/chat.controller"
import { type Route, route } from "./route"

export const chatRoutes: Route[] = [
  route("POST /chat/read", "member", chat.read),
  route("GET /places", "member", chat.places),
]
