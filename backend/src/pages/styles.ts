import { palette } from "@chat-orders/common/look/palette"
import { fontStyles } from "./fonts"

/** A style sheet without its layout whitespace. Never give it users' text. */
export function css(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values)
    .replace(/\s+/g, " ")
    .replace(/ ?([{};]) ?|(:) /g, "$1$2")
}

/** The warm look that every page of the server shares. */
export const shellStyles =
  fontStyles +
  css`
    *,
    ::before,
    ::after {
      box-sizing: border-box;
    }
    [hidden] {
      display: none !important;
    }
    html {
      -webkit-text-size-adjust: 100%;
    }
    body {
      margin: 0;
      background: ${palette.cream};
      color: ${palette.ink};
      font:
        1rem/1.55 Inter,
        "Noto Sans Thai",
        system-ui,
        sans-serif;
      overflow-wrap: anywhere;
    }
    h1,
    h2,
    h3,
    p,
    ul,
    ol,
    dl,
    dd,
    figure {
      margin: 0;
      padding: 0;
    }
    h1,
    h2,
    h3,
    strong {
      font-weight: 600;
    }
    h1 {
      font-size: 1.25rem;
      line-height: 1.4;
      color: ${palette.cocoa};
    }
    h2 {
      font-size: 1.125rem;
    }
    a {
      color: ${palette.cocoa};
      text-underline-offset: 3px;
    }
    :focus-visible {
      outline: 2px solid ${palette.cocoa};
      outline-offset: 2px;
    }
    .band {
      background: ${palette.peach};
    }
    .band > div,
    main {
      max-width: 34rem;
      margin: 0 auto;
      padding: 16px;
    }
    .band > div {
      display: flex;
      align-items: center;
      gap: 12px;
    }
    .grow {
      flex: 1;
      min-width: 0;
    }
    main,
    .card,
    .stack {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 16px;
    }
    main {
      padding-bottom: 32px;
    }
    .card {
      padding: 16px;
      border-radius: 12px;
      background: ${palette.card};
      box-shadow: 0 1px 2px #0000000f;
    }
    .caption {
      font-size: 0.875rem;
      color: ${palette["muted-strong"]};
    }
    .field {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 4px;
    }
    label {
      font-size: 0.875rem;
      font-weight: 600;
      color: ${palette.body};
    }
    input,
    select,
    textarea,
    button {
      font: inherit;
      color: inherit;
    }
    input,
    select,
    textarea {
      width: 100%;
      min-height: 48px;
      padding: 10px 12px;
      border: 1px solid ${palette.muted};
      border-radius: 8px;
      background: ${palette.card};
      scroll-margin: 96px;
    }
    input {
      appearance: none;
    }
    textarea {
      resize: vertical;
    }
    [aria-invalid] {
      border-color: ${palette.danger};
    }
    .error {
      font-size: 0.875rem;
      color: ${palette.danger};
    }
    .button {
      display: flex;
      align-items: center;
      justify-content: center;
      gap: 8px;
      width: 100%;
      min-height: 48px;
      padding: 8px 16px;
      border: 1px solid ${palette.caramel};
      border-radius: 8px;
      background: ${palette.caramel};
      color: ${palette["on-caramel"]};
      font-weight: 600;
      text-align: center;
      text-decoration: none;
      cursor: pointer;
    }
    .button.quiet {
      background: ${palette.card};
      color: ${palette.cocoa};
    }
    .button:active {
      filter: brightness(0.92);
    }
    .button:disabled {
      opacity: 0.65;
      cursor: default;
    }
    .notice {
      padding: 12px;
      border-radius: 8px;
      background: ${palette["notice-tint"]};
      color: ${palette.notice};
      box-shadow: inset 0 0 0 1px ${palette["notice-rule"]};
      font-size: 0.9375rem;
    }
    .notice.danger {
      background: ${palette["danger-tint"]};
      color: ${palette.danger};
      box-shadow: none;
    }
    .notice.success {
      background: ${palette["success-tint"]};
      color: ${palette.success};
      box-shadow: none;
    }
  `
