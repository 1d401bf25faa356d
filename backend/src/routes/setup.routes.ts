import * as setup from "../controllers/setup.controller"
import { type Route, route } from "./route"

const asPage = { before: [setup.admit], onError: setup.showError }

export const setupRoutes: Route[] = [
  route("GET /setup/:token", "public", setup.show, asPage),
  route("POST /setup/:token", "public", setup.complete, asPage),
  route("GET /regions", "owner", setup.regions),
]
