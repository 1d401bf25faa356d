import type { Language } from "@chat-orders/common/words/language"
import { Card, LinkButton } from "../parts"
import type { HtmlPage } from "../shell"
import { Verdict } from "./outcome"
import { invoiceStyles } from "./styles"
import { invoiceWords } from "./words"

/** For a link that leads to no order, or a server that cannot read it now. */
export function problemPage(
  problem: "missing" | "down",
  language: Language,
): HtmlPage {
  const title = invoiceWords[`${problem}Title`][language]
  const text = invoiceWords[`${problem}Text`][language]
  const icon = problem === "missing" ? "search" : "clock"
  return {
    language,
    title,
    description: text,
    band: <h1>{invoiceWords.invoice[language]}</h1>,
    body: (
      <Card>
        <Verdict tone="awaiting_payment" {...{ icon, title, text }} />
        {/* A chat app's browser hides its reload button in a menu. */}
        {problem === "down" && (
          <LinkButton href="">{invoiceWords.tryAgain[language]}</LinkButton>
        )}
      </Card>
    ),
    styles: invoiceStyles,
  }
}
