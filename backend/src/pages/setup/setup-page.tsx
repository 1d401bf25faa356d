import type { ComponentProps, ReactNode } from "react"
import { limits } from "@chat-orders/common/rules/limits"
import type { Failure } from "@chat-orders/common/schemas/envelope"
import type { Language } from "@chat-orders/common/words/language"
import { Button, Card, Field, LinkButton, Notice } from "../parts"
import type { HtmlPage } from "../shell"
import { css } from "../styles"
import {
  languageName,
  setupChoices,
  setupDefaults,
  type SetupField,
} from "./form"
import { setupWords } from "./words"

const styles = css`
  .band a {
    display: grid;
    place-items: center;
    min-width: 44px;
    min-height: 44px;
    font-weight: 600;
  }
  .next {
    text-align: center;
  }
`

function framed(language: Language, body: ReactNode): HtmlPage {
  const { title } = setupWords[language]
  const other = language === "en" ? "th" : "en"
  const band = (
    <>
      <h1 className="grow">{title}</h1>
      <a href={`?lang=${other}`} lang={other}>
        {languageName(other)}
      </a>
    </>
  )
  return { language, title, band, body, styles }
}

/** A form that was refused, as it was typed. */
type Attempt = { typed?: Record<string, unknown>; failure?: Failure }

export function setupPage(
  language: Language,
  { typed, failure }: Attempt = {},
): HtmlPage {
  const words = setupWords[language]
  const choices = setupChoices(language)
  const field = (
    name: SetupField,
    own: Partial<ComponentProps<typeof Field>> = {},
  ): ReactNode => (
    <Field
      name={name}
      label={words[name]}
      options={choices[name]}
      defaultValue={
        typeof typed?.[name] === "string" ? typed[name] : setupDefaults[name]
      }
      error={failure?.fields?.[name]}
      required
      {...own}
    />
  )
  return framed(
    language,
    <form className="stack" method="post">
      {failure ? (
        <Notice tone="danger">
          {failure.fields ? words.check : failure.message}
        </Notice>
      ) : (
        <p>{words.welcome}</p>
      )}
      <Card heading={words.shop}>
        {field("shop_name", {
          hint: words.shopNameHint,
          autoComplete: "organization",
        })}
        {field("country")}
        {field("currency", { hint: words.currencyHint })}
        {field("time_zone")}
        {field("language")}
      </Card>
      <Card heading={words.owner}>
        {field("name", { autoComplete: "name" })}
        {field("email", {
          type: "email",
          hint: words.emailHint,
          autoComplete: "username",
        })}
        {field("password", {
          type: "password",
          hint: words.passwordHint,
          autoComplete: "new-password",
          minLength: limits.passwordMinLength,
          // A password is never written into a page.
          defaultValue: undefined,
        })}
      </Card>
      <Button>{words.create}</Button>
      <p className="caption next">{words.next}</p>
    </form>,
  )
}

export function spentLinkPage(language: Language): HtmlPage {
  const words = setupWords[language]
  return framed(
    language,
    <Card heading={words.spent}>
      <p>{words.spentIfDone}</p>
      <LinkButton href="/app">{words.signIn}</LinkButton>
      <p className="caption">{words.spentIfNot}</p>
    </Card>,
  )
}
