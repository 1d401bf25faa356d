import { hash } from "node:crypto"
import type { Response } from "express"
import { contentPolicy } from "../middleware/headers"
import { type HtmlPage, renderPage, stylesOf } from "../pages/shell"

function allowedByHash(inline: string): string[] {
  return [`'sha256-${hash("sha256", inline, "base64")}'`]
}

/** Sends a page under a policy that runs its own styles and script alone. */
export function sendPage(res: Response, page: HtmlPage): void {
  const setPolicy = contentPolicy({
    "style-src": allowedByHash(stylesOf(page)),
    ...(page.script && { "script-src": allowedByHash(page.script) }),
    "img-src": ["'self'", "data:"],
    "font-src": ["'self'"],
    "form-action": ["'self'"],
    ...page.allow,
  })
  setPolicy(res.req, res, () => res.type("html").send(renderPage(page)))
}
