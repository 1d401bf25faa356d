// Mail servers as providers run them: encrypted, with a password and one sender.
import { randomUUID } from "node:crypto"
import { SMTPServer } from "smtp-server"
import { expect, onTestFinished, test } from "vitest"
import { freePort } from "../../scripts/free-port"
import { configure } from "../src/lib/settings"
import { sendBySmtp } from "../src/services/email/smtp"
import { makeCertificate } from "./support/certificate"

const { cert, key } = makeCertificate()
const ACCOUNT = "account@mail.example.com"
const PASSWORD = "p@ss/word"
const TRUSTING = `tls.ca=${encodeURIComponent(cert)}`

/** Starts a provider, and answers with what it saw of one email, or the refusal. */
async function sendThrough(options, changed = {}) {
  const { scheme, user, password, host, query, MAIL_FROM } = {
    scheme: "smtp",
    user: ACCOUNT,
    password: PASSWORD,
    host: "localhost",
    query: TRUSTING,
    ...changed,
  }
  const seen = { signIns: [], senders: [] }
  const smtp = new SMTPServer({
    cert,
    key,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth(auth, { secure }, done) {
      seen.signIns.push({ secure })
      done(auth.password === PASSWORD ? null : new Error("No"), { user })
    },
    onMailFrom({ address }, _session, done) {
      seen.senders.push(address)
      const refusal = Object.assign(new Error("Not yours"), {
        responseCode: 553,
      })
      done(address === ACCOUNT ? undefined : refusal)
    },
    onData: (stream, _session, done) => stream.resume().on("end", done),
    ...options,
  }).on("error", () => {})
  const port = await freePort()
  await new Promise((resolve) => smtp.listen(port, "127.0.0.1", resolve))
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)))

  const credentials = [user, password].map(encodeURIComponent).join(":")
  configure("shop", {
    SMTP_URL: `${scheme}://${credentials}@${host}:${port}?${query}`,
    PUBLIC_URL: "https://orders.example.com",
    MAIL_FROM,
  })
  const refusal = await sendBySmtp({
    id: randomUUID(),
    shop: { name: "Shop", address: "shop@example.com" },
    to: { name: "Malee", address: "malee@example.com" },
    subject: "Order",
    text: "Thanks",
    html: "Thanks",
  }).catch(({ message }) => message)
  return { ...seen, refusal }
}

test.each([
  ["STARTTLS", {}, {}],
  ["implicit TLS", { secure: true }, { scheme: "smtps" }],
  [
    "a key's account, with MAIL_FROM",
    {},
    { user: "apikey", MAIL_FROM: ACCOUNT },
  ],
])(
  "mail goes by %s, from an address of the account's own",
  async (_way, options, changed) => {
    expect(await sendThrough(options, changed)).toEqual({
      signIns: [{ secure: true }],
      senders: [ACCOUNT],
    })
  },
)

test.each([
  ["an unknown certificate", {}, { query: "" }, "NODE_EXTRA_CA_CERTS"],
  [
    "the same under implicit TLS",
    { secure: true },
    { scheme: "smtps", query: "" },
    "NODE_EXTRA_CA_CERTS",
  ],
  ["another host's certificate", {}, { host: "127.0.0.1" }, "the host name"],
  ["implicit TLS on a STARTTLS port", {}, { scheme: "smtps" }, "with smtp://"],
  ["a wrong password", {}, { password: "wrong" }, "user and password"],
  [
    "a key's account, without MAIL_FROM",
    {},
    { user: "apikey" },
    "Set MAIL_FROM",
  ],
])("%s fails with its cure", async (_fault, options, changed, cure) => {
  expect((await sendThrough(options, changed)).refusal).toContain(cure)
})

test("a password goes to another computer unencrypted only if SMTP_URL allows it", async () => {
  const plain = { disabledCommands: ["STARTTLS"], allowInsecureAuth: true }
  // The same loopback server, by a name that is not taken for this computer's.
  const host = "[::ffff:127.0.0.1]"
  expect(await sendThrough(plain, { host })).toMatchObject({
    signIns: [],
    refusal: expect.stringContaining("a port with TLS"),
  })
  expect(await sendThrough(plain, { host, query: "requireTLS=false" })).toEqual(
    {
      signIns: [{ secure: false }],
      senders: [ACCOUNT],
    },
  )
})
