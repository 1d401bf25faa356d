import { type ReactNode, useEffect, useState } from "react"
import { useReserve, useWholeRecords } from "@/queries/reserve"
import { useSlipChime } from "@/queries/slip-chime"

/** The first screen has the device and the network to itself for this long. */
const HEAD_START_MS = 2000

function Unhurried(): null {
  useReserve()
  useSlipChime()
  return null
}

/** What goes on behind every signed-in screen. */
export function BackgroundWork(): ReactNode {
  const [due, setDue] = useState(false)
  useWholeRecords()
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), HEAD_START_MS)
    return () => clearTimeout(timer)
  }, [])
  return due && <Unhurried />
}
