import * as shop from "../controllers/shop.controller"
import { type Route, route } from "./route"

export const shopRoutes: Route[] = [
  route("GET /health", "public", shop.health),
  route("GET /shop", "member", shop.read),
  route("PATCH /shop", "owner", shop.edit),
  route("POST /images", "owner", shop.uploadPicture),
  route("GET /images/:id", "public", shop.picture),
]
