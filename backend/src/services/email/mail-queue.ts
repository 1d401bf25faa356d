// Works through the email_logs table, apart from any request.
import { setTimeout as rest } from "node:timers/promises"
import type { LiveTopic } from "@chat-orders/common/schemas/live"
import type { Carrier } from "../../email/mail"
import { announce, changes } from "../../lib/changes"
import { log } from "../../lib/log"
import { type Stop, startJob } from "../../lib/schedule"
import { settings } from "../../lib/settings"
import {
  type ClaimedEmail,
  claimEmails,
  failQueuedEmails,
} from "./email-log.service"

/** Some mail services allow an account no more connections than this. */
const AT_ONCE = 3
const REST_MS = 100

async function sendRound(carrier?: Carrier): Promise<ClaimedEmail[]> {
  const claimed = await claimEmails(AT_ONCE)
  if (claimed.length === 0) return claimed
  // The templates and the mail client are loaded by the first email.
  const { attemptEmail } = await import("./attempt")
  await Promise.all(
    claimed.map((email) =>
      // Its lease runs out, and it is claimed again.
      attemptEmail(email, carrier).catch((err: unknown) =>
        log.error({ err }, "email attempt not recorded"),
      ),
    ),
  )
  return claimed
}

function startSending(carrier?: Carrier): Stop {
  let ordersChanged = false

  /** Orders come first: while they keep arriving, it rests after each round. */
  async function work(): Promise<void> {
    ordersChanged = false
    const tried = await sendRound(carrier)
    const moreWaiting = tried.length === AT_ONCE
    const busy = ordersChanged
    // This wakes the job too, so a round that tried anything has a next one.
    for (const { shop_id } of tried) announce(shop_id, "orders")
    if (busy || !moreWaiting) await rest(REST_MS)
  }

  // The clock finds retries, and what other servers queued or left behind.
  const job = startJob("send email", "* * * * * *", work)
  function handleChange(_shopId: string, topics: LiveTopic[]): void {
    if (!topics.includes("orders")) return
    ordersChanged = true
    job.wake()
  }
  changes.on("changed", handleChange)
  return () => {
    changes.off("changed", handleChange)
    return job.stop()
  }
}

/** Mail goes out by SMTP, unless another `carrier` stands in. */
export function startMailQueue(carrier?: Carrier): Stop {
  if (settings.sendsEmail) return startSending(carrier)
  const failing = failQueuedEmails().catch((err: unknown) =>
    log.error({ err }, "queued emails not marked failed"),
  )
  return () => failing
}
