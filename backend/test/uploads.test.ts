import { randomBytes } from "node:crypto"
import { subscribe } from "node:diagnostics_channel"
import { mkdirSync, readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import sharp from "sharp"
import { expect, onTestFinished, test, vi } from "vitest"
import { cleanImage } from "../src/lib/images"
import { customerOf, drawSlip, invoiced } from "./support/invoice"
import { serve } from "./support/server"

let latestChild
subscribe("child_process", ({ process }) => (latestChild = process))

const server = serve()

test("a TrueMoney slip that was compressed again is known on a second order", async () => {
  const { shop, order, place } = await invoiced()
  const orders = [order, await place()]
  for (const [at, each] of orders.entries()) {
    const file = `fixtures/slips/slip-truemoney.${at + 1}.jpg`
    const slip = readFileSync(join(import.meta.dirname, file))
    expect((await customerOf(each).report({ slip })).status).toBe(303)
  }
  expect((await shop.order(orders[1])).transfer_notices).toMatchObject([
    { reused_on: 1 },
  ])
})

test("a photograph sent as a PNG is kept as a far smaller JPEG", async () => {
  const { shop, customer, latest } = await invoiced()
  const raw = { width: 700, height: 700, channels: 3 }
  const slip = await sharp(randomBytes(700 * 700 * 3), { raw })
    .png()
    .toBuffer()
  await customer.report({ slip })
  const kept = await shop.owner.get(
    (await latest()).transfer_notices[0].slip_url,
  )
  expect(kept.headers.get("content-type")).toBe("image/jpeg")
  expect(await sharp(kept.body).metadata()).toMatchObject({
    format: "jpeg",
    width: 700,
  })
  expect(kept.body.length).toBeLessThan(slip.length / 3)
})

test("no upload stays on the disk, whether it was taken or refused", async () => {
  const { customer } = await invoiced()
  const folder = join(server.env.DATA_DIR, "temporary")
  for (const name of ["TMPDIR", "TEMP"]) vi.stubEnv(name, folder)
  onTestFinished(() => void vi.unstubAllEnvs())
  const slip = await drawSlip("slip")
  expect((await customer.report({ slip })).status).toBe(500)

  mkdirSync(folder)
  for (const [fields, status] of [
    [{ slip: Buffer.alloc(6 * 2 ** 20) }, 413],
    [{ slip: Buffer.from("%PDF-1.7") }, 400],
    [{ slip, amount: "0" }, 400],
    [{ slip, another: slip }, 400],
    [{ slip }, 303],
  ]) {
    expect((await customer.report(fields)).status).toBe(status)
  }
  await expect.poll(() => readdirSync(folder)).toEqual([])
})

test("a picture whose decoder is killed fails alone", async () => {
  const slip = await drawSlip("slip")
  const clean = () => cleanImage(slip, { field: "file", longestSide: 100 })
  await clean()
  latestChild.kill("SIGKILL")
  expect(await Promise.allSettled([clean(), clean()])).toMatchObject([
    { reason: { message: "The image worker ended." } },
    { value: { content_type: "image/png" } },
  ])
})
