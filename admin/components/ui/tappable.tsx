import type { ReactNode } from "react"
import { Pressable, type PressableProps } from "react-native"

export type TappableProps = Omit<PressableProps, "children" | "aria-label"> & {
  /** What a screen reader says. */
  label: string
  children: ReactNode
}

/** The base of every control: labelled, at least 44 pt, and dimmed under a thumb. */
export function Tappable({
  label,
  role = "button",
  className = "",
  ...props
}: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...props}
    />
  )
}
