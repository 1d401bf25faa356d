import {
  type Language,
  languages,
  type Wording,
} from "@chat-orders/common/words/language"
import { getLocales } from "expo-localization"
import { createInstance } from "i18next"
import { commonWords } from "./words/common"
import { customersWords } from "./words/customers"
import { orderWords } from "./words/order"
import { ordersWords } from "./words/orders"
import { productsWords } from "./words/products"
import { settingsWords } from "./words/settings"
import { signInWords } from "./words/sign-in"
import { wizardWords } from "./words/wizard"

const areas = {
  common: commonWords,
  signIn: signInWords,
  orders: ordersWords,
  order: orderWords,
  wizard: wizardWords,
  customers: customersWords,
  settings: settingsWords,
  products: productsWords,
}

type InEnglish<Words> = {
  [Key in keyof Words]: Words[Key] extends Wording
    ? Words[Key]["en"]
    : InEnglish<Words[Key]>
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: InEnglish<typeof areas> }
  }
}

function wordsIn(code: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries(areas).flatMap(([area, words]) =>
      Object.entries<Wording>(words).map(([key, wording]) => [
        `${area}.${key}`,
        wording[code],
      ]),
    ),
  )
}

/** The first of the device's languages that the app speaks. */
export const language: Language =
  getLocales()
    .map((locale) => languages.find((code) => code === locale.languageCode))
    .find(Boolean) ?? "en"

const i18n = createInstance()

void i18n.init({
  lng: language,
  resources: Object.fromEntries(
    languages.map((code) => [code, { translation: wordsIn(code) }]),
  ),
  initAsync: false,
  keySeparator: false,
  // React Native shows strings as text, never as markup.
  interpolation: { escapeValue: false },
  showSupportNotice: false,
})

export const t = i18n.t
