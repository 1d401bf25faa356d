import { limits } from "@chat-orders/common/rules/limits"
import { passwordChangeSchema } from "@chat-orders/common/schemas/account"
import type { ReactNode } from "react"
import { finishing, FormSheet } from "@/components/forms/form-frames"
import { Field } from "@/components/ui/field"
import { Text } from "@/components/ui/text"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useChangeOwnPassword } from "@/queries/members"

export function OwnPasswordSheet({
  onClose,
}: {
  onClose: () => void
}): ReactNode {
  const form = useSchemaForm(passwordChangeSchema, {
    defaultValues: { current_password: "", new_password: "" },
  })
  const change = useChangeOwnPassword({
    form,
    inline: true,
    onDone: finishing(onClose, t("settings.passwordChanged")),
  })

  return (
    <FormSheet
      title={t("settings.changePassword")}
      dirty={form.formState.isDirty}
      write={change}
      onSubmit={form.handleSubmit((passwords) => change.run(passwords))}
      onClose={onClose}
    >
      <Text tone="body">{t("settings.ownPasswordEffect")}</Text>
      <Field
        control={form.control}
        name="current_password"
        kind="password"
        autoComplete="current-password"
        label={t("settings.currentPassword")}
      />
      <Field
        control={form.control}
        name="new_password"
        kind="password"
        autoComplete="new-password"
        label={t("settings.newPassword")}
        hint={t("settings.passwordHint", { min: limits.passwordMinLength })}
      />
    </FormSheet>
  )
}
