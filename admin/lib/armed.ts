import { useEffect, useState } from "react"

/** Longer than a double tap or double click at the systems' usual settings. */
export const DOUBLE_TAP_MS = 600

/**
 * False for a moment after `subject` appears or changes. A control that is off
 * until then cannot take the second half of a double tap on what it replaced.
 */
export function useArmed(subject: unknown = true): boolean {
  const [armedFor, setArmedFor] = useState<unknown>()
  useEffect(() => {
    const timer = setTimeout(() => setArmedFor(subject), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [subject])
  return armedFor === subject
}
