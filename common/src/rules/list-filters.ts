// The server's lists, for records at hand. The server says the same in SQL, and
// backend/test/list-filters.test.ts holds the two together.
import type { Customer } from "../schemas/customer"
import type { Order, OrderSummary } from "../schemas/order"
import type { OrderFlag, OrderQuery } from "../schemas/order-request"
import type { Product } from "../schemas/product"
import { type Country, normalisePhone } from "./phone"
import {
  contactSearch,
  dialled,
  isFoundIn,
  numberSearch,
  wordSearch,
} from "./search"

/** A row, or the whole order, which is also found by recipient and tracking number. */
type KnownOrder = OrderSummary & Partial<Order>

const FLAGS: Record<OrderFlag, (order: OrderSummary) => boolean> = {
  slip_waiting: (order) => order.waiting_notices > 0,
  to_ship: ({ status, payment_kind, item_count, returned_count }) =>
    (status === "paid" ||
      (status === "awaiting_payment" && payment_kind === "cash_on_delivery")) &&
    returned_count < item_count,
  owes_us: (order) => order.balance_minor > 0,
  we_owe: (order) => order.balance_minor < 0,
  lacks_details: (order) => order.lacks_details,
}

export function hasFlag(order: OrderSummary, flag: OrderFlag): boolean {
  return FLAGS[flag](order)
}

function textsOf(order: KnownOrder): (string | null | undefined)[] {
  const { customer, address_snapshot: address } = order
  const phones = [customer.phone, address?.recipient_phone]
  return [
    customer.name,
    address?.recipient_name,
    order.tracking_no?.replaceAll(" ", ""),
    ...phones.map((phone) => phone && dialled(phone)),
  ]
}

export function filterOrders(
  orders: KnownOrder[],
  { status, flag, customer_id, q }: Partial<OrderQuery>,
  country: Country,
): KnownOrder[] {
  const among = orders
    .filter((order) => !status || order.status === status)
    .filter((order) => !flag || hasFlag(order, flag))
    .filter((order) => !customer_id || order.customer.id === customer_id)
    .sort((a, b) => b.number - a.number)
  const { number, isAll } = numberSearch(q)
  const numbered = among.filter((order) => order.number === number)
  if (isAll(numbered.length > 0)) return numbered
  const search = contactSearch(q, country)
  const others = among.filter(
    (order) =>
      order.number !== number && isFoundIn(search, () => textsOf(order)),
  )
  return [...numbered, ...others]
}

function byName<Named extends { name: string }>(records: Named[]): Named[] {
  const { compare } = new Intl.Collator()
  return records.sort((a, b) => compare(a.name, b.name))
}

export function filterCustomers(
  customers: Customer[],
  { q, phone, email }: { q?: string; phone?: string; email?: string },
  country: Country,
): Customer[] {
  const search = contactSearch(q, country)
  const e164 = phone && normalisePhone(phone, country)
  return byName(
    customers.filter(
      (each) =>
        (!phone || each.phone === e164) &&
        (!email || each.email === email.toLowerCase()) &&
        isFoundIn(search, () => [each.name, dialled(each.phone), each.email]),
    ),
  )
}

/** Only the server splits Thai that is typed without spaces: Hermes has no word breaker. */
export function filterProducts(
  products: Product[],
  { q, active }: { q?: string; active?: boolean },
): Product[] {
  const search = wordSearch(q)
  return byName(
    products
      .filter((product) => active === undefined || product.active === active)
      .filter(({ name, variant, sku, aliases }) =>
        isFoundIn(search, () => [name, variant, sku, ...aliases]),
      ),
  )
}
