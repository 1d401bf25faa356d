import type { Route } from "./route"

export const setupRoutes: Route[] = []
