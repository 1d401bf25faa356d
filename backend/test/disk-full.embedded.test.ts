import { spawnSync } from "node:child_process"
import { cpSync, mkdirSync, rmSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { ok } from "./support/client"
import {
  demoOwner,
  FIRST_FORMAT,
  restore,
  runServer,
  scratch,
} from "./support/program"

const MB = 2 ** 20

test("a full disk is refused clearly, and nothing is lost", async ({
  skip,
}) => {
  const env = await scratch()
  await restore(FIRST_FORMAT, env)
  const small = join(env.DATA_DIR, "small")
  mkdirSync(small)
  const mounted = spawnSync("mount", [
    "-t",
    "tmpfs",
    "-o",
    "size=100m",
    "tmpfs",
    small,
  ])
  skip(mounted.status !== 0, "Mounting a small disk needs root on Linux.")
  onTestFinished(() => void spawnSync("umount", ["--lazy", small]))
  cpSync(join(env.DATA_DIR, "demo"), join(small, "demo"), { recursive: true })

  const server = await runServer({ ...env, DATA_DIR: small })
  const { owner, product, request } = await demoOwner(server)
  const junk = join(small, "junk")
  expect(() => writeFileSync(junk, Buffer.alloc(100 * MB))).toThrow("ENOSPC")

  let placed = 0
  let reply
  while (
    (reply = await owner.post("/orders", request)).status === 201 &&
    placed < 1000
  )
    placed++
  expect([reply.status, reply.body.code]).toEqual([503, "disk_full"])

  rmSync(junk)
  await ok(owner.post("/orders", request))
  expect((await ok(owner.get(`/products/${product.id}`))).stock_reserved).toBe(
    placed + 1,
  )
})
