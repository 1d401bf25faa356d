import {
  type IssuedKey,
  newStorefrontKeySchema,
  type StorefrontKey,
} from "@chat-orders/common/schemas/storefront"
import { type ReactNode, useState } from "react"
import { finishing, SubmitFooter } from "@/components/forms/form-frames"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { ListScreen } from "@/components/settings/list-screen"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { SettingsRow } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { copyText } from "@/lib/clipboard"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import {
  useIssueKey,
  useRevokeKey,
  useStorefrontKeys,
} from "@/queries/storefront-keys"

function nameOf(key: StorefrontKey): string {
  return key.label ?? t("settings.unnamedKey")
}

function KeyToCopy({ secret }: { secret: string }): ReactNode {
  return (
    <>
      <Notice message={t("settings.keyShownOnce")} />
      <Text selectable className="rounded-lg bg-inset p-3">
        {secret}
      </Text>
      <Button
        icon="copy-outline"
        label={t("settings.copyKey")}
        onPress={() => copyText(secret, t("settings.keyCopied"))}
      />
    </>
  )
}

/** One sheet for both steps: iOS may drop a sheet that opens as another closes. */
function NewKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const [issued, setIssued] = useState<IssuedKey>()
  const form = useSchemaForm(newStorefrontKeySchema, {
    defaultValues: { label: "" },
  })
  const issue = useIssueKey({ form, inline: true, onDone: setIssued })

  const footer = issued ? (
    <Button look="outlined" label={t("settings.done")} onPress={onClose} />
  ) : (
    <SubmitFooter
      write={issue}
      submitLabel={t("settings.createKey")}
      onSubmit={form.handleSubmit((key) => issue.run(key))}
    />
  )
  return (
    <Sheet
      title={issued ? nameOf(issued) : t("settings.newKey")}
      dirty={form.formState.isDirty && !issued}
      footer={footer}
      onClose={onClose}
    >
      {issued ? (
        <KeyToCopy secret={issued.key} />
      ) : (
        <Field
          control={form.control}
          name="label"
          label={t("settings.name")}
          hint={t("settings.keyNameHint")}
        />
      )}
    </Sheet>
  )
}

export default function StorefrontKeysScreen(): ReactNode {
  const { moment } = useDisplay()
  const [open, setOpen] = useState<StorefrontKey | "new">()
  const handleClose = (): void => setOpen(undefined)
  const revoke = useRevokeKey({
    inline: true,
    onDone: finishing(handleClose, t("settings.keyRevoked")),
  })

  return (
    <ListScreen
      title={t("settings.keys")}
      icon="key-outline"
      purpose={t("settings.keysPurpose")}
      emptyTitle={t("settings.noKeys")}
      addLabel={t("settings.newKey")}
      onAdd={() => setOpen("new")}
      query={useStorefrontKeys()}
      renderRow={(key) => (
        <SettingsRow
          key={key.id}
          icon="key-outline"
          title={nameOf(key)}
          caption={`…${key.hint} · ${moment(key.created_at)}`}
          trailing={
            <Button
              compact
              look="danger"
              label={t("settings.revoke")}
              spokenLabel={`${t("settings.revoke")}, ${nameOf(key)}`}
              onPress={() => setOpen(key)}
              className="mr-1"
            />
          }
        />
      )}
    >
      {open === "new" ? (
        <NewKeySheet onClose={handleClose} />
      ) : (
        open && (
          <RemovalSheet
            title={t("settings.revokeQuestion", { name: nameOf(open) })}
            message={t("settings.revokeWarning")}
            confirmLabel={t("settings.revoke")}
            write={revoke}
            id={open.id}
            onClose={handleClose}
          />
        )
      )}
    </ListScreen>
  )
}
