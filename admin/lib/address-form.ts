import { type Country, displayPhone } from "@chat-orders/common/rules/phone"
import type { Address } from "@chat-orders/common/schemas/customer"

export const placeParts = [
  "subdistrict",
  "district",
  "province",
  "postcode",
] as const

export type AddressPart = keyof Address
export type AddressValues = Record<AddressPart, string>

/** A stored phone as a form shows it. */
export function phoneValue(
  e164: string | null | undefined,
  country: Country,
): string {
  return e164 ? displayPhone(e164, country) : ""
}

/** An address as a form shows it. Without one, an empty form for the shop's country. */
export function addressValues(
  address: Partial<Address> | null,
  country: Country,
): AddressValues {
  return {
    line1: address?.line1 ?? "",
    subdistrict: address?.subdistrict ?? "",
    district: address?.district ?? "",
    province: address?.province ?? "",
    postcode: address?.postcode ?? "",
    country: address?.country ?? country,
    recipient_name: address?.recipient_name ?? "",
    recipient_phone: phoneValue(address?.recipient_phone, country),
  }
}
