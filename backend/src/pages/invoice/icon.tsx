import type { ReactNode } from "react"

export const STROKES = {
  tick: "M5 12.5l4.5 4.5L19 7.5",
  cross: "M6.5 6.5l11 11m0-11l-11 11",
  clock: "M12 3a9 9 0 100 18 9 9 0 000-18zm0 4.5V12l3 2",
  parcel: "M12 3l8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5 8-4.5M12 12v9",
  back: "M9 5l-4 4 4 4M5 9h9a5 5 0 010 10h-3",
  save: "M12 4v11m-4.5-4.5L12 15l4.5-4.5M5 20h14",
  search: "M11 4a7 7 0 100 14 7 7 0 000-14zm5 12l4.5 4.5",
}

export type IconName = keyof typeof STROKES

export function Icon({ name }: { name: IconName }): ReactNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={STROKES[name]} />
    </svg>
  )
}
