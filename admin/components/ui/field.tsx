import { type ReactNode, useState } from "react"
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form"
import { type TextInputProps, View } from "react-native"
import { t } from "@/lib/i18n"
import { BareInput, type BareInputProps } from "./bare-input"
import { IconButton } from "./button"
import { Text } from "./text"

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const

/** The keypad and typing aids that each kind of value needs. */
const KINDS = {
  text: {},
  code: VERBATIM,
  email: { ...VERBATIM, inputMode: "email" },
  url: { ...VERBATIM, inputMode: "url" },
  password: VERBATIM,
  phone: { inputMode: "tel" },
  digits: { inputMode: "numeric" },
  amount: { inputMode: "decimal" },
  note: { multiline: true, textAlignVertical: "top" },
} satisfies Record<string, TextInputProps>

type LabelledProps = {
  label: string
  error?: string
  hint?: string
  optional?: boolean
  className?: string
  children: ReactNode
}

/** A label above a control, and its error or hint beneath. */
export function Labelled({
  label,
  error,
  hint,
  optional,
  className = "",
  children,
}: LabelledProps): ReactNode {
  return (
    <View className={`gap-1 ${className}`}>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" weight="medium" tone="body" className="shrink">
          {label}
        </Text>
        {optional && <Text variant="caption">{t("common.optional")}</Text>}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  )
}

type InputProps = BareInputProps &
  Omit<LabelledProps, "children"> & {
    kind?: keyof typeof KINDS
    /** Tints the field, to show that the app filled it in. */
    marked?: boolean
  }

/** A labelled input with its error beneath. `className` places the whole. */
export function Input({
  kind = "text",
  error,
  hint,
  optional,
  marked,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false)
  const [revealed, setRevealed] = useState(false)
  const idle = focused ? "border-action" : "border-outline"
  const locked = props.editable === false
  const ground = locked ? "bg-inset" : marked ? "bg-action-tint" : "bg-card"

  return (
    <Labelled label={props.label} {...{ error, hint, optional, className }}>
      <View
        className={`flex-row items-center rounded-lg border ${ground} ${error ? "border-danger" : idle}`}
      >
        <BareInput
          {...KINDS[kind]}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={kind === "password" && !revealed}
          className={`flex-1 px-3 py-2.5 ${kind === "note" ? "h-24" : ""}`}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {kind === "password" && (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={t(revealed ? "common.hidePassword" : "common.showPassword")}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Labelled>
  )
}

type FieldProps<Typed extends FieldValues, Parsed> = Omit<
  InputProps,
  "value" | "error" | "ref"
> & {
  control: Control<Typed, unknown, Parsed>
  name: FieldPath<Typed>
}

/** An `Input` bound to a form. */
export function Field<Typed extends FieldValues, Parsed>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: FieldProps<Typed, Parsed>): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name })
  return (
    <Input
      ref={ref}
      value={field.value ?? ""}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text)
        onChangeText?.(text)
      }}
      onBlur={(event) => {
        field.onBlur()
        onBlur?.(event)
      }}
      {...props}
    />
  )
}
