import { domainToASCII } from "node:url"
import { createTransport } from "nodemailer"
import addressparser from "nodemailer/lib/addressparser"
import type { Mail } from "../../email/mail"
import { settings } from "../../lib/settings"

/** Sends as the shop, unless MAIL_FROM names another sender. */
export async function sendBySmtp({ id, shop, ...mail }: Mail): Promise<void> {
  const [sender] = addressparser(settings.mailFrom ?? "")
  const address = sender?.address ?? shop.address
  const transport = createTransport({
    url: settings.smtpUrl,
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
