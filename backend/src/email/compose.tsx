import { renderToStaticMarkup } from "react-dom/server"
import type { EmailLog, Order } from "@chat-orders/common/schemas/order"
import type { Shop } from "@chat-orders/common/schemas/shop"
import { type Letter, writeLetter } from "./letter"
import type { Mail } from "./mail"
import { OrderLetter } from "./order-letter"

function asText({ link, order, shop, ...letter }: Letter): string {
  const blocks = [
    [letter.title],
    letter.paragraphs,
    [`${link.label}:`, link.url],
    [
      `${order.heading} · ${order.date}`,
      ...letter.items.map(
        ({ label, each, amount }) => `- ${label}: ${each} = ${amount}`,
      ),
    ],
    letter.sums.flat().map(({ label, amount }) => `${label}: ${amount}`),
    ...letter.details.map(({ label, lines, link }) => [
      `${label}:`,
      ...lines,
      ...(link ? [link.url] : []),
    ]),
    [letter.closing, shop.name, shop.contacts],
  ]
  return blocks.map((lines) => `${lines.join("\n")}\n`).join("\n")
}

export function composeEmail(
  kind: EmailLog["kind"],
  order: Order,
  shop: Shop,
): Pick<Mail, "subject" | "html" | "text"> {
  const letter = writeLetter(kind, order, shop)
  return {
    subject: letter.subject,
    html: `<!doctype html>${renderToStaticMarkup(<OrderLetter {...letter} />)}`,
    text: asText(letter),
  }
}
