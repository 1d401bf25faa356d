import { font } from "../controllers/font.controller"
import * as notice from "../controllers/transfer-notice.controller"
import { type Route, route } from "./route"

export const invoiceRoutes: Route[] = [
  route("POST /orders/:id/transfer-notice", "member", notice.enter),
  route("GET /transfer-notices/:id/slip", "member", notice.slip),
  route("GET /fonts/:file", "public", font),
]
