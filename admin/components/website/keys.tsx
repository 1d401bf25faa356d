import {
  type IssuedKey,
  newStorefrontKeySchema,
  type StorefrontKey,
} from "@chat-orders/common/schemas/storefront"
import { type ReactNode, useState } from "react"
import { finishing, SubmitFooter } from "@/components/forms/form-frames"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { Loaded } from "@/components/ui/states"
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
export function NewKeySheet({ onClose }: { onClose: () => void }): ReactNode {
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

export function KeysCard({ action }: { action?: ReactNode }): ReactNode {
  const { moment } = useDisplay()
  const [revoking, setRevoking] = useState<StorefrontKey>()
  const handleClose = (): void => setRevoking(undefined)
  const revoke = useRevokeKey({
    inline: true,
    onDone: finishing(handleClose, t("settings.keyRevoked")),
  })

  const renderKey = (key: StorefrontKey): ReactNode => (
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
          onPress={() => setRevoking(key)}
          className="mr-1"
        />
      }
    />
  )
  return (
    <>
      <Loaded query={useStorefrontKeys()}>
        {(keys) => (
          <SectionCard ruled title={t("settings.keys")} action={action}>
            {keys.length > 0 ? (
              keys.map(renderKey)
            ) : (
              <SettingsRow
                title={t("settings.noKeys")}
                caption={t("settings.keysPurpose")}
              />
            )}
          </SectionCard>
        )}
      </Loaded>
      {revoking && (
        <RemovalSheet
          title={t("settings.revokeQuestion", { name: nameOf(revoking) })}
          message={t("settings.revokeWarning")}
          confirmLabel={t("settings.revoke")}
          write={revoke}
          id={revoking.id}
          onClose={handleClose}
        />
      )}
    </>
  )
}
