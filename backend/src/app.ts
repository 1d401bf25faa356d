import compression from "compression"
import express, { type Express } from "express"
import { notFound } from "./lib/refusal"
import { settings } from "./lib/settings"
import { answerError } from "./middleware/errors"
import { safeHeaders } from "./middleware/headers"
import { describeApi } from "./routes/openapi"
import { type Route, toRouter } from "./routes/route"
import { webAppRouter } from "./routes/web-app.routes"

export function createApp(routes: Route[]): Express {
  let description: object | undefined
  return express()
    .set("trust proxy", settings.trustProxy)
    .set("etag", false)
    .use(safeHeaders)
    .use(compression({ threshold: "4kb" }))
    .use(toRouter(routes))
    .get("/openapi.json", (_req, res) => {
      res.json((description ??= describeApi(routes)))
    })
    .use(webAppRouter())
    .use(() => {
      throw notFound()
    })
    .use(answerError)
}
