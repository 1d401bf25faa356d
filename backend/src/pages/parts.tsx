import type { ComponentProps, ReactNode } from "react"

type CardProps = ComponentProps<"section"> & { heading?: string }

export function Card({
  heading,
  className = "",
  children,
  ...section
}: CardProps): ReactNode {
  return (
    <section className={`card ${className}`.trim()} {...section}>
      {heading && <h2>{heading}</h2>}
      {children}
    </section>
  )
}

type FieldProps = Omit<ComponentProps<"input">, "ref" | "children"> & {
  name: string
  label: string
  hint?: string
  error?: string
  /** Makes it a list to choose from. */
  options?: { value: string; label: string }[]
  /** Shown under the control. */
  children?: ReactNode
}

/** A labelled input or list, with its hint and its error beside it. */
export function Field({
  label,
  hint,
  error,
  options,
  children,
  ...input
}: FieldProps): ReactNode {
  const { name, id = name, defaultValue, required } = input
  const described = [error && `${id}-error`, hint && `${id}-hint`]
  const control = {
    id,
    "aria-invalid": error ? true : undefined,
    "aria-describedby": described.filter(Boolean).join(" ") || undefined,
  }
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {options ? (
        <select {...{ name, defaultValue, required }} {...control}>
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      ) : (
        <input {...input} {...control} />
      )}
      {children}
      {error && (
        <p id={`${id}-error`} className="error">
          {error}
        </p>
      )}
      {hint && (
        <p id={`${id}-hint`} className="caption">
          {hint}
        </p>
      )}
    </div>
  )
}

type Quiet = {
  /** Outlined, for an action that is not the main one. */ quiet?: boolean
}

function buttonClass(quiet?: boolean): string {
  return quiet ? "button quiet" : "button"
}

type ButtonProps = ComponentProps<"button"> & Quiet

export function Button({ quiet, ...button }: ButtonProps): ReactNode {
  return <button className={buttonClass(quiet)} {...button} />
}

type LinkButtonProps = ComponentProps<"a"> & Quiet

export function LinkButton({ quiet, ...link }: LinkButtonProps): ReactNode {
  return <a className={buttonClass(quiet)} {...link} />
}

type NoticeProps = { tone?: "danger" | "success"; children: ReactNode }

/** Amber by default. A danger is also read out when the page opens. */
export function Notice({ tone, children }: NoticeProps): ReactNode {
  return (
    <div
      className={tone ? `notice ${tone}` : "notice"}
      role={tone === "danger" ? "alert" : undefined}
    >
      {children}
    </div>
  )
}
