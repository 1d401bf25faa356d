import type { RequestHandler } from "express"
import helmet from "helmet"

/** A content security policy that allows nothing but what is named. */
export function contentPolicy(
  allowed: Record<string, string[]> = {},
): RequestHandler {
  return helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      "default-src": ["'none'"],
      "base-uri": ["'none'"],
      "frame-ancestors": ["'none'"],
      ...allowed,
    },
  })
}

/** Every answer is private unless its route says otherwise. */
export const safeHeaders: RequestHandler[] = [
  helmet({
    contentSecurityPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
  }),
  contentPolicy(),
  (_req, res, next) => {
    res.setHeader("Cache-Control", "no-store")
    res.setHeader("X-Robots-Tag", "noindex, nofollow")
    next()
  },
]
