import { domainToASCII } from "node:url"
import { createTransport, type Transporter } from "nodemailer"
import addressparser from "nodemailer/lib/addressparser"
import { parseConnectionUrl } from "nodemailer/lib/shared"
import { emailField } from "@chat-orders/common/schemas/fields"
import type { Mail } from "../../email/mail"
import { settings } from "../../lib/settings"

type Account = { url: string; transport: Transporter; address?: string }

type Failure = Error & {
  code?: string
  command?: string
  responseCode?: number
}

const THIS_COMPUTER = /^(localhost|127(\.\d+){3}|::1)$/

/** By a failure's code, command and message. The first that matches is the cure. */
const CURES: [RegExp, string][] = [
  [/altnames/, "Put the host name that the certificate has in SMTP_URL."],
  [
    /self.signed|unable to (verify|get)/,
    "Set NODE_EXTRA_CA_CERTS to the file of the mail server's CA certificate.",
  ],
  [/wrong version number/, "Start SMTP_URL with smtp:// for this port."],
  [
    /^ETLS STARTTLS/,
    "Give SMTP_URL a port with TLS, which the password needs.",
  ],
  [/^EAUTH/, "Check the user and password in SMTP_URL."],
  [
    /^EENVELOPE MAIL FROM 55|^E(ENVELOPE|MESSAGE) [A-Z ]+ 55.*\b(sender|from address|not verified|SendAs)/i,
    "Set MAIL_FROM to an address that the mail account may send from.",
  ],
]

let account: Account | undefined

function openAccount(url: string): Account {
  const { auth, host = "", requireTLS } = parseConnectionUrl(url)
  const transport = createTransport({
    url,
    // A password never crosses a network unencrypted, unless the URL says so.
    requireTLS: Boolean(requireTLS ?? (auth && !THIS_COMPUTER.test(host))),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 60_000,
    // Emails that follow one another share a sign-in. Our own queue retries.
    pool: true,
    idleTimeout: 500,
    maxRequeues: 0,
  })
  return { url, transport, address: emailField.safeParse(auth?.user).data }
}

function withCure(error: Failure): never {
  const { code, command, responseCode, message } = error
  const signs = `${code} ${command} ${responseCode} ${message}`
  const [, cure] = CURES.find(([sign]) => sign.test(signs)) ?? []
  if (cure) error.message = `${cure} ${message}`
  throw error
}

/**
 * The sender is MAIL_FROM, or else the account that signs in. Only where
 * neither is an address is it the shop's own.
 */
export async function sendBySmtp({ id, shop, ...mail }: Mail): Promise<void> {
  const { smtpUrl = "", mailFrom = "" } = settings
  if (account?.url !== smtpUrl) account = openAccount(smtpUrl)
  const [sender] = addressparser(mailFrom)
  const address = sender?.address ?? account.address ?? shop.address
  await account.transport
    .sendMail({
      ...mail,
      from: { name: sender?.name || shop.name, address },
      replyTo: shop,
      // Lets a mailbox drop the copy that a crash just after sending would cause.
      messageId: `<${id}@${domainToASCII(address.replace(/.*@/, ""))}>`,
      headers: { "Auto-Submitted": "auto-generated" },
    })
    .catch(withCure)
}
