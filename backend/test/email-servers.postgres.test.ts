import { beforeAll, expect, test } from "vitest"
import { freePort } from "../../scripts/free-port"
import { db } from "../src/lib/database/connection"
import { client, ok } from "./support/client"
import { mailServer } from "./support/mail-server"
import { runServer } from "./support/program"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

const smtp = await mailServer()
// This server sends no email. It arranges the shop and reads the log.
const arranger = serve()

let shop, shirt
beforeAll(async () => {
  shop = await openShop()
  shirt = await shop.product(1000)
})

/** A process of its own on the same database, named by its sender address. */
async function sender(name) {
  const env = {
    ...arranger.env,
    PORT: String(await freePort()),
    SMTP_URL: smtp.url,
    PUBLIC_URL: "https://orders.example.com",
    MAIL_FROM: `${name}@example.com`,
  }
  return runServer(env, "start")
}

function place({ origin }, n) {
  const customer = {
    name: "Buyer",
    phone: `0810000${100 + n}`,
    email: `buyer${n}@example.com`,
  }
  return ok(
    client(shop.owner.token, origin).post(
      "/orders",
      shop.request([[shirt, 1]], { customer }),
    ),
  )
}
const waiting = () => db.emailLog.count({ where: { state: { not: "sent" } } })

test("two servers share the queue, and send each email once", async () => {
  const servers = await Promise.all(["one", "two"].map(sender))
  const orders = await Promise.all(
    Array.from({ length: 60 }, (_, n) => place(servers[n % 2], n)),
  )
  await expect.poll(waiting).toBe(0)
  await Promise.all(servers.map((server) => server.stop()))

  expect(smtp.accepted.flatMap((mail) => mail.recipients).sort()).toEqual(
    orders.map((order) => order.customer.email).sort(),
  )
  const senders = smtp.accepted.map((mail) => mail.from.value[0].address)
  expect(new Set(senders).size).toBe(2)
})

test("an email whose server was killed while sending it goes out from another", async () => {
  const doomed = await sender("doomed")
  const underWay = new Promise((resolve) => {
    smtp.receiving = (mail) => new Promise(() => resolve(mail))
  })
  const order = await place(doomed, 99)
  const { messageId } = await underWay
  await doomed.stop("SIGKILL")

  smtp.receiving = async () => {}
  // As it is once the dead server's lease has run out.
  await db.emailLog.updateMany({
    where: { order_id: order.id },
    data: { next_attempt_at: new Date() },
  })
  await sender("heir")
  await expect.poll(waiting).toBe(0)
  expect(smtp.to(order.customer.email)).toMatchObject([{ messageId }])
})
