import type { ReactNode } from "react"
import type { PartProps } from "./view"

type CopyButtonProps = Pick<PartProps, "say"> & { label: string; text: string }

/** The script reveals it. Without one, a tap selects the whole value. */
export function CopyButton({ say, label, text }: CopyButtonProps): ReactNode {
  return (
    <button type="button" className="chip" data-copy={text} hidden>
      <span data-done={say("copied")} aria-live="polite">
        {say("copy")}
      </span>
      <span className="unseen"> {label}</span>
    </button>
  )
}

type Fact = {
  label: string
  /** A fact without one is left out. */
  value?: string | null
  /** What its Copy button copies. */
  copy?: string | null
}

type FactsProps = Pick<PartProps, "say"> & { facts: Fact[] }

export function Facts({ say, facts }: FactsProps): ReactNode {
  return (
    <dl className="facts">
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, copy }, index) => (
          <div key={index} className={copy ? "copyable" : undefined}>
            <dt>{label}</dt>
            <dd>{value}</dd>
            {copy && (
              <dd>
                <CopyButton say={say} label={label} text={copy} />
              </dd>
            )}
          </div>
        ))}
    </dl>
  )
}
