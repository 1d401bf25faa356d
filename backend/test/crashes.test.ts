import { setTimeout as sleep } from "node:timers/promises"
import sharp from "sharp"
import { expect, test } from "vitest"
import { expectBooksBalance } from "./support/books"
import { form } from "./support/client"
import { demoOwner, inspect, runServer, scratch } from "./support/program"

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 2)

test(
  "a killed server loses nothing it acknowledged, and a stopped one finishes its requests",
  async () => {
    const env = await scratch()
    const slip = await sharp({
      create: { width: 60, height: 90, channels: 3, background: "teal" },
    })
      .png()
      .toBuffer()
    let server = await runServer(env)
    const { owner, request } = await demoOwner(server)
    const [orders, notices, statuses] = [[], [], new Set()]

    /** Works until the server is gone. */
    async function clerk() {
      for (;;) {
        const placed = await owner.post("/orders", request)
        statuses.add(placed.status)
        orders.push(placed.body.id)
        const path = `/orders/${placed.body.id}/transfer-notice`
        const reported = await owner.post(
          path,
          form({ amount: "1", paid_at: "2025-01-06T10:00", slip }),
        )
        statuses.add(reported.status)
        notices.push(reported.body.transfer_notices[0].id)
      }
    }
    async function underLoad(round, end) {
      const before = notices.length
      const clerks = Promise.allSettled(Array.from({ length: 8 }, clerk))
      await expect.poll(() => notices.length).toBeGreaterThan(before + 8)
      await sleep((round * 37) % 300)
      const code = await server.stop(end)
      await clerks
      return code
    }

    for (let round = 0; round < ROUNDS; round++) {
      await underLoad(round, "SIGKILL")
      server = await runServer(env)
    }
    const [acknowledged, stoppedAt] = [orders.length, new Date()]
    expect(await underLoad(0, "SIGTERM")).toBe(0)

    expect([...statuses]).toEqual([201])
    expect(server.output()).not.toMatch(
      /"level":[456]|Private Person|877777777/,
    )
    await inspect(env, async (pool) => {
      const count = async (rows, value) =>
        Number(
          (await pool.query(`SELECT count(*) FROM ${rows}`, [value])).rows[0]
            .count,
        )
      expect(await count("orders WHERE id = ANY($1)", orders)).toBe(
        orders.length,
      )
      expect(await count("slips WHERE notice_id = ANY($1)", notices)).toBe(
        notices.length,
      )
      // After an orderly stop, no order was written without its reply.
      expect(await count("orders WHERE created_at >= $1", stoppedAt)).toBe(
        orders.length - acknowledged,
      )
      await expectBooksBalance(pool)
    })
  },
  60_000 + ROUNDS * 30_000,
)
