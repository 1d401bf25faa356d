import type { Route } from "./route"

export const productImportRoutes: Route[] = []
