import type { Preference } from "./preferences"

export function readPreference(name: Preference): string | null {
  return localStorage.getItem(`preferred-${name}`)
}

export function writePreference(name: Preference, value: string): void {
  localStorage.setItem(`preferred-${name}`, value)
}
