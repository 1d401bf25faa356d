import type { Stop } from "../lib/schedule"

export function startMailQueue(): Stop {
  return async () => {}
}
