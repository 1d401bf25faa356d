import { PLUGIN_PATH } from "@chat-orders/common/schemas/website"
import * as product from "../controllers/product.controller"
import * as storefront from "../controllers/storefront.controller"
import * as website from "../controllers/website.controller"
import { type Route, route } from "./route"

export const storefrontRoutes: Route[] = [
  route("GET /storefront-keys", "owner", storefront.listKeys),
  route("POST /storefront-keys", "owner", storefront.issueKey),
  route("DELETE /storefront-keys/:id", "owner", storefront.revokeKey),
  route("GET /storefront/products", "storefront", product.list),
  route("GET /storefront/products/:id", "storefront", product.read),
  route("POST /storefront/reservations", "storefront", storefront.reserve),
  route(
    "POST /storefront/reservations/:reference/commit",
    "storefront",
    storefront.commit,
  ),
  route(
    "POST /storefront/reservations/:reference/release",
    "storefront",
    storefront.release,
  ),

  route(`GET ${PLUGIN_PATH}`, "public", website.plugin),
  route("GET /storefront/website", "storefront", website.status),
  route("POST /storefront/website/link", "storefront", website.link),
  route("POST /storefront/website/items", "storefront", website.items),
  route("POST /storefront/website/poll", "storefront", website.poll),
  route("POST /storefront/website/checkout", "storefront", website.checkout),
  route("POST /storefront/website/order", "storefront", website.order),
  route("GET /website", "owner", website.status),
  route("POST /website/matches", "owner", website.match),
  route("POST /website/dismissals", "owner", website.dismiss),
  route("DELETE /website", "owner", website.unlink),
]
