import type { Country } from "@chat-orders/common/rules/phone"
import type { Catalogue } from "./catalogue/catalogue"

export type Delivery = {
  id: string
  name: string
  fee_minor: number
  pickup: boolean
}

export type Payment = {
  id: string
  kind: string
  label: string
  bank_name?: string | null
  promptpay_id?: string | null
}

/** All that the reader knows of the shop whose chat it reads. */
export type ShopFacts = {
  country: Country
  /** How many minor units make one of its currency. */
  minorPerUnit: number
  /** Its own name, its staff's and those on its bank accounts. */
  names: string[]
  /** Its phone, account and PromptPay numbers. */
  numbers: string[]
  deliveries: Delivery[]
  payments: Payment[]
  catalogue: Catalogue
}

/** Enough to tell numbers apart, and the same with or without a country code. */
const TELLING_DIGITS = 9

export function hasShopNumber({ numbers }: ShopFacts, text: string): boolean {
  const digits = text.replace(/(?<=\d)[ -](?=\d)/g, "")
  return numbers
    .map((number) => number.replace(/\D/g, "").slice(-TELLING_DIGITS))
    .some((ending) => ending.length > 6 && digits.includes(ending))
}
