import type { ReactNode } from "react"
import { renderToStaticMarkup } from "react-dom/server"
import { palette } from "@chat-orders/common/look/palette"
import type { Language } from "@chat-orders/common/words/language"
import { shellStyles } from "./styles"

/** A whole page, ready for `sendPage`. */
export type HtmlPage = {
  language: Language
  /** The tab's title, and the band's unless `band` is given. */
  title: string
  /** For link previews, so it holds nothing private. */
  description?: string
  band?: ReactNode
  body: ReactNode
  /** Added to the shell's. The policy allows no `style` attribute. */
  styles?: string
  script?: string
  /** What the content security policy allows beyond the shell's needs. */
  allow?: Record<string, string[]>
}

export function stylesOf({ styles = "" }: HtmlPage): string {
  return shellStyles + styles
}

export function renderPage(page: HtmlPage): string {
  const { language, title, description = title, band, body, script } = page
  const markup = renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{title}</title>
        <meta name="description" content={description} />
        <meta property="og:title" content={title} />
        <meta property="og:description" content={description} />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="theme-color" content={palette.peach} />
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: stylesOf(page) }} />
      </head>
      <body>
        <header className="band">
          <div>{band ?? <h1>{title}</h1>}</div>
        </header>
        <main>{body}</main>
        {script && <script dangerouslySetInnerHTML={{ __html: script }} />}
      </body>
    </html>,
  )
  return `<!doctype html>${markup}`
}
