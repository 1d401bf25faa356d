import {
  type Language,
  languages,
  type Wording,
} from "@chat-orders/common/words/language"
import { reloadAppAsync } from "expo"
import { getLocales } from "expo-localization"
import { createInstance } from "i18next"
import { readPreference, writePreference } from "./preferences"
import { commonWords } from "./words/common"
import { customersWords } from "./words/customers"
import { deviceWords } from "./words/device"
import { orderWords } from "./words/order"
import { ordersWords } from "./words/orders"
import { productsWords } from "./words/products"
import { settingsWords } from "./words/settings"
import { signInWords } from "./words/sign-in"
import { wizardWords } from "./words/wizard"

const areas = {
  common: commonWords,
  device: deviceWords,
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

/** The one picked on this device, or else the first of its own that the app speaks. */
export const language: Language =
  [readPreference("language"), ...getLocales().map((each) => each.languageCode)]
    .map((wanted) => languages.find((code) => code === wanted))
    .find(Boolean) ?? "en"

/** The app starts again, so that nothing stays worded in the old one. */
export async function chooseLanguage(code: Language): Promise<void> {
  writePreference("language", code)
  if (code !== language) await reloadAppAsync()
}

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
