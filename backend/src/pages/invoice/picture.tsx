import type { ReactNode } from "react"
import { safePicture } from "../safe-picture"

type PictureProps = { className: string; url: string | null }

/** The styles draw the same placeholder for a missing one and a broken one. */
export function Picture({ className, url }: PictureProps): ReactNode {
  const src = safePicture(url)
  if (!src) return <span className={className} />
  return (
    <img
      className={className}
      src={src}
      alt=""
      loading="lazy"
      referrerPolicy="no-referrer"
    />
  )
}
