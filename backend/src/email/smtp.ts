import { domainToASCII } from "node:url"
import { createTransport } from "nodemailer"
import addressparser from "nodemailer/lib/addressparser"
import type { Mail } from "./mail"

/** Sends as the shop, unless `mailFrom` names another sender. */
export async function sendBySmtp(
  { id, shop, ...mail }: Mail,
  url: string,
  mailFrom = "",
): Promise<void> {
  const [sender] = addressparser(mailFrom)
  const address = sender?.address ?? shop.address
  const transport = createTransport({
    url,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 60_000,
  })
  await transport.sendMail({
    ...mail,
    from: { name: sender?.name || shop.name, address },
    replyTo: shop,
    // Lets a mailbox drop the copy that a crash just after sending would cause.
    messageId: `<${id}@${domainToASCII(address.replace(/.*@/, ""))}>`,
    headers: { "Auto-Submitted": "auto-generated" },
  })
}
