import express, { type Router } from "express"
import expressStaticGzip from "express-static-gzip"
import { paths } from "../lib/paths"
import { contentPolicy } from "../middleware/headers"

/** The staff app's web build. Its own router reads every path under /app. */
export function webAppRouter(): Router {
  return (
    express
      .Router()
      .get("/", (_req, res) => res.redirect("/app"))
      // The service worker answers this. Without one, what was shared goes unread.
      .post("/app/share", (_req, res) => res.redirect(303, "/app"))
      .use(
        "/app",
        contentPolicy({
          "script-src": ["'self'"],
          // react-native-web writes its styles as it runs.
          "style-src": ["'self'", "'unsafe-inline'"],
          "img-src": ["'self'", "data:", "blob:", "https:"],
          "connect-src": ["'self'", "data:", "blob:"],
          "font-src": ["'self'", "data:"],
          "manifest-src": ["'self'"],
          "media-src": ["'self'"],
          "worker-src": ["'self'"],
          "form-action": ["'none'"],
        }),
        expressStaticGzip(paths.webApp, {
          enableBrotli: true,
          orderPreference: ["br"],
          index: false,
          serveStatic: {
            index: false,
            redirect: false,
            setHeaders: (res, path) => {
              const named = /[0-9a-f]{32}/.test(path)
              const policy = named ? "max-age=31536000, immutable" : "no-cache"
              res.setHeader("Cache-Control", policy)
              // Otherwise the worker's scope would be /app/, which leaves out /app.
              res.setHeader("Service-Worker-Allowed", "/app")
            },
          },
        }),
      )
      .get("/app{/*screen}", (_req, res) =>
        res.sendFile("index.html", { root: paths.webApp }),
      )
  )
}
