import { accountRoutes } from "./account.routes"
import { chatRoutes } from "./chat.routes"
import { customerRoutes } from "./customer.routes"
import { invoiceRoutes } from "./invoice.routes"
import { methodRoutes } from "./method.routes"
import { orderRoutes } from "./order.routes"
import { productImportRoutes } from "./product-import.routes"
import { productRoutes } from "./product.routes"
import { reportRoutes } from "./report.routes"
import type { Route } from "./route"
import { setupRoutes } from "./setup.routes"
import { shopRoutes } from "./shop.routes"
import { storefrontRoutes } from "./storefront.routes"

/** Every route of a real shop. The router, OpenAPI and tests all read it. */
export const routeTable: Route[] = [
  ...orderRoutes,
  ...productRoutes,
  ...customerRoutes,
  ...chatRoutes,
  ...invoiceRoutes,
  ...storefrontRoutes,
  ...methodRoutes,
  ...productImportRoutes,
  ...reportRoutes,
  ...accountRoutes,
  ...shopRoutes,
  ...setupRoutes,
]
