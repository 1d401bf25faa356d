import * as productImport from "../controllers/product-import.controller"
import { type Route, route } from "./route"

export const productImportRoutes: Route[] = [
  route("POST /product-imports", "owner", productImport.run),
]
