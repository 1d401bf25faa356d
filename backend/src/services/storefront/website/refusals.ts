import type { Wording } from "@chat-orders/common/words/language"
import { Refusal } from "../../../lib/refusal"
import type { StockedProduct } from "../../stock/stock.service"

export function notLinked(): Refusal {
  return new Refusal(404, "not_linked", {
    en: "This shop has no linked website",
    th: "ร้านนี้ยังไม่ได้เชื่อมต่อเว็บไซต์",
  })
}

export function otherWebsite(address: string): Refusal {
  return new Refusal(409, "other_website", {
    en: `This shop is linked to ${address}. To link this site in its place, first unlink that one in the app's Settings`,
    th: `ร้านนี้เชื่อมต่อกับ ${address} อยู่ หากจะใช้เว็บไซต์นี้แทน โปรดยกเลิกการเชื่อมต่อเดิมในการตั้งค่าของแอปก่อน`,
  })
}

export function otherCurrency(theirs: string, ours: string): Refusal {
  return new Refusal(409, "other_currency", {
    en: `The website's prices are in ${theirs} and the shop's are in ${ours}. They must be the same`,
    th: `เว็บไซต์ใช้สกุลเงิน ${theirs} แต่ร้านใช้ ${ours} ทั้งสองต้องใช้สกุลเงินเดียวกัน`,
  })
}

export function stockUnmanaged(): Refusal {
  return new Refusal(409, "stock_unmanaged", {
    en: "First turn on Manage stock, in WooCommerce → Settings → Products → Inventory",
    th: "โปรดเปิดการจัดการคลังสินค้าก่อน ที่ WooCommerce → ตั้งค่า → สินค้า → คลังสินค้า",
  })
}

export function alreadyLinked(): Refusal {
  return new Refusal(409, "already_linked", {
    en: "That product is already linked to another item of the website",
    th: "สินค้านี้เชื่อมกับรายการอื่นของเว็บไซต์แล้ว",
  })
}

type Short = { product: StockedProduct; available: number }

function whatIsLeft({ product, available }: Short): Wording {
  const name = `“${[product.name, product.variant].filter(Boolean).join(" – ")}”`
  return available > 0
    ? {
        en: `Only ${available} left of ${name}.`,
        th: `${name} เหลือเพียง ${available} ชิ้น`,
      }
    : { en: `${name} has just sold out.`, th: `${name} เพิ่งขายหมด` }
}

/** The website shows this one to its customer. */
export function shortage(short: Short[]): Refusal {
  const left = short.map(whatIsLeft)
  const wording = {
    en: `${left.map(({ en }) => en).join(" ")} You have not been charged.`,
    th: `${left.map(({ th }) => th).join(" ")} ยังไม่มีการเรียกเก็บเงิน`,
  }
  return new Refusal(409, "out_of_stock", wording, {
    lines: short.map(({ product, available }) => ({
      product_id: product.id,
      available,
    })),
  })
}
