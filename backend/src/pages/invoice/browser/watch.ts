import { below, on, one, reopen, reveal, standing } from "./dom"

const EVERY_MS = 10_000

const edited = new Set<string>()

async function check(returning: boolean): Promise<void> {
  const { version, over } = standing()
  if (document.hidden || (over && !returning)) return
  const answer = await fetch(below("/status"))
  if (!answer.ok && answer.status !== 404) return
  const latest = (await answer.json()) as { version?: string; now?: string }
  if (one("[data-busy]:disabled")) return
  if (latest.version !== version) {
    // Never under someone's hands.
    return edited.size > 0 ? reveal("#changed") : reopen()
  }
  // Back from the bank's app: the transfer was just now, not when the page opened.
  const time = one<HTMLInputElement>("#paid_at")
  if (returning && time && latest.now && !edited.has(time.id)) {
    time.value = latest.now
  }
}

export function startWatching(): void {
  // With no signal, the next check will do.
  const tryCheck = (returning: boolean): unknown =>
    check(returning).catch(() => {})
  on("input", "input", (field) => edited.add(field.id))
  setInterval(() => tryCheck(false), EVERY_MS)
  document.addEventListener("visibilitychange", () => tryCheck(true))
}
