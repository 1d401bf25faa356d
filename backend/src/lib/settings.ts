import { isIPv6 } from "node:net"
import { resolve } from "node:path"
import addressparser from "nodemailer/lib/addressparser"
import { z } from "zod"
import { emailField } from "@chat-orders/common/schemas/fields"
import { OperatorError } from "./operator-error"

export type Mode = "demo" | "shop"

export type Settings = {
  mode: Mode
  port: number
  host: string
  /** This mode's own folder inside DATA_DIR. */
  dataDir: string
  databaseUrl?: string
  /** Where links point, without a trailing slash. */
  publicUrl: string
  hasPublicUrl: boolean
  trustProxy: number | string[]
  smtpUrl?: string
  mailFrom?: string
  paymentProviderPath?: string
  sendsEmail: boolean
  takesOnlinePayment: boolean
}

const PORT_RULE = "must be a number from 1 to 65535"
const proxyAddress = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
])

/** `true` is one proxy: trusting them all would let anyone forge an address. */
function readProxies(text: string): number | string[] {
  if (/^\d+$/.test(text)) return Number(text)
  if (/^(true|false)$/i.test(text)) return /true/i.test(text) ? 1 : 0
  return text.split(",").map((address) => address.trim())
}

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(1, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3000),
  HOST: z
    .union([z.hostname(), z.ipv6()], "must be a host name or an IP address")
    .default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      error: "must be an address such as https://orders.example.com",
    })
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, "must have no path")
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform(readProxies)
    .refine(
      (value) => z.number().or(z.array(proxyAddress)).safeParse(value).success,
      "must be the number of proxies, or their addresses",
    )
    .default(0),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" })
    .optional(),
  MAIL_FROM: z
    .string()
    .refine(
      (text) => emailField.safeParse(addressparser(text)[0]?.address).success,
      "must be an email address",
    )
    .optional(),
  PAYMENT_PROVIDER: z.string().optional(),
})

function localUrl(host: string, port: number): string {
  if (["127.0.0.1", "0.0.0.0", "::"].includes(host)) {
    return `http://localhost:${port}`
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`
}

/** Set once at start by `configure`. */
export let settings: Settings

export function configure(mode: Mode, environment: NodeJS.ProcessEnv): void {
  const filled = Object.entries(environment).filter(([, text]) => text?.trim())
  const parsed = environmentSchema.safeParse(Object.fromEntries(filled))
  if (!parsed.success) {
    throw new OperatorError(
      parsed.error.issues
        .map((issue) => `${String(issue.path[0])} ${issue.message}.`)
        .join("\n"),
    )
  }
  const env = parsed.data
  const demo = mode === "demo"
  const smtpUrl = demo ? undefined : env.SMTP_URL
  const provider = demo ? undefined : env.PAYMENT_PROVIDER
  if (smtpUrl && !env.PUBLIC_URL) {
    throw new OperatorError(
      "SMTP_URL needs PUBLIC_URL, or emailed links would open only on this computer.",
    )
  }
  settings = {
    mode,
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR, mode),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.origin ?? localUrl(env.HOST, env.PORT),
    hasPublicUrl: Boolean(env.PUBLIC_URL),
    trustProxy: env.TRUST_PROXY,
    smtpUrl,
    mailFrom: env.MAIL_FROM,
    paymentProviderPath: provider && resolve(provider),
    sendsEmail: demo || Boolean(smtpUrl),
    takesOnlinePayment: demo || Boolean(provider),
  }
}

/** Where the data is, for messages: a folder, or an address without its secrets. */
export function dataPlace(): string {
  return (
    settings.databaseUrl?.replace(/\/\/[^?]*@/, "//").replace(/\?.*/, "") ??
    settings.dataDir
  )
}
