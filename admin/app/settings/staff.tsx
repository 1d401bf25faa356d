import { limits } from "@chat-orders/common/rules/limits"
import {
  type Member,
  memberPasswordSchema,
  newMemberSchema,
} from "@chat-orders/common/schemas/account"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { finishing, FormSheet } from "@/components/forms/form-frames"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { ListScreen } from "@/components/settings/list-screen"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { SettingsRow } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import {
  useAddStaff,
  useStaff,
  useRemoveStaff,
  useSetStaffPassword,
} from "@/queries/members"

const passwordProps = {
  kind: "password",
  autoComplete: "new-password",
  hint: t("settings.passwordHint", { min: limits.passwordMinLength }),
} as const

function NewStaffSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useSchemaForm(newMemberSchema, {
    defaultValues: { name: "", email: "", password: "" },
  })
  const add = useAddStaff({ form, inline: true, onDone: finishing(onClose) })
  return (
    <FormSheet
      title={t("settings.addStaff")}
      dirty={form.formState.isDirty}
      write={add}
      onSubmit={form.handleSubmit((member) => add.run(member))}
      onClose={onClose}
    >
      <Text tone="body">{t("settings.tellStaff")}</Text>
      <Field control={form.control} name="name" label={t("settings.name")} />
      <Field
        control={form.control}
        name="email"
        kind="email"
        label={t("settings.email")}
      />
      <Field
        {...passwordProps}
        control={form.control}
        name="password"
        label={t("settings.password")}
      />
    </FormSheet>
  )
}

type StaffSheetProps = { member: Member; onClose: () => void }

function StaffPasswordSheet({ member, onClose }: StaffSheetProps): ReactNode {
  const form = useSchemaForm(memberPasswordSchema, {
    defaultValues: { password: "" },
  })
  const save = useSetStaffPassword(member.id, {
    form,
    inline: true,
    onDone: finishing(onClose, t("settings.passwordChanged")),
  })
  return (
    <FormSheet
      title={member.name}
      dirty={form.formState.isDirty}
      write={save}
      submitLabel={t("settings.setPassword")}
      onSubmit={form.handleSubmit(({ password }) => save.run(password))}
      onClose={onClose}
    >
      <Text tone="body">
        {t("settings.staffPasswordEffect", { email: member.email })}
      </Text>
      <Field
        {...passwordProps}
        control={form.control}
        name="password"
        label={t("settings.newPassword")}
      />
    </FormSheet>
  )
}

function StaffRemovalSheet({ member, onClose }: StaffSheetProps): ReactNode {
  const remove = useRemoveStaff({
    inline: true,
    onDone: finishing(onClose, t("settings.staffRemoved")),
  })
  return (
    <RemovalSheet
      title={t("settings.removeQuestion", { name: member.name })}
      message={t("settings.removeWarning")}
      confirmLabel={t("settings.remove")}
      write={remove}
      id={member.id}
      onClose={onClose}
    />
  )
}

function StaffRow({ member }: { member: Member }): ReactNode {
  const [sheet, setSheet] = useState<"password" | "removal">()
  const sheetProps = { member, onClose: () => setSheet(undefined) }
  return (
    <>
      <SettingsRow
        icon="person-outline"
        title={member.name}
        caption={member.email}
      />
      <View className="mb-3 ml-[68px] mr-4 flex-row flex-wrap gap-2">
        <Button
          compact
          look="soft"
          label={t("settings.setPassword")}
          spokenLabel={`${t("settings.setPassword")}, ${member.name}`}
          onPress={() => setSheet("password")}
        />
        <Button
          compact
          look="danger"
          label={t("settings.remove")}
          spokenLabel={`${t("settings.remove")}, ${member.name}`}
          onPress={() => setSheet("removal")}
        />
      </View>
      {sheet === "password" && <StaffPasswordSheet {...sheetProps} />}
      {sheet === "removal" && <StaffRemovalSheet {...sheetProps} />}
    </>
  )
}

export default function StaffScreen(): ReactNode {
  const [adding, setAdding] = useState(false)
  return (
    <ListScreen
      title={t("settings.staff")}
      icon="people-outline"
      purpose={t("settings.staffPurpose")}
      emptyTitle={t("settings.noStaff")}
      addLabel={t("settings.addStaff")}
      onAdd={() => setAdding(true)}
      query={useStaff()}
      renderRow={(member) => <StaffRow key={member.id} member={member} />}
    >
      {adding && <NewStaffSheet onClose={() => setAdding(false)} />}
    </ListScreen>
  )
}
