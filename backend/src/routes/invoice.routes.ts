import type { Route } from "./route"

export const invoiceRoutes: Route[] = []
