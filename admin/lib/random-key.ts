import { getRandomValues } from "expo-crypto"

/** Not `randomUUID`, which browsers withhold over plain http. */
export function randomKey(): string {
  const words = getRandomValues(new Uint32Array(4))
  return Array.from(words, (word) => word.toString(36)).join("-")
}
