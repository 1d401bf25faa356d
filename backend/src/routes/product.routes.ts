import * as product from "../controllers/product.controller"
import { type Route, route } from "./route"

export const productRoutes: Route[] = [
  route("GET /products", "member", product.list),
  route("GET /products/recent", "member", product.recent),
  route("GET /products/:id", "member", product.read),
  route("GET /products/:id/holds", "member", product.holds),
  route("GET /products/:id/stock-movements", "member", product.movements),
  route("POST /products", "owner", product.add),
  route("PATCH /products/:id", "owner", product.edit),
  route("DELETE /products/:id", "owner", product.remove),
  route("POST /products/:id/aliases", "member", product.addAlias),
  route("POST /products/:id/stock-adjustments", "owner", product.adjustStock),
  route("POST /products/:id/stock-counts", "owner", product.countStock),
]
