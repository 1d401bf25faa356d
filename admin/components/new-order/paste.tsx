import { chatRequestSchema } from "@chat-orders/common/schemas/chat"
import { getStringAsync } from "expo-clipboard"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { Field } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { showProblem, showToast } from "@/lib/toast"
import { useReadMessage } from "@/queries/chat"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import {
  applyReading,
  saysNothing,
  undoPaste,
  yieldToChat,
} from "@/store/paste"

type MessageSheetProps = {
  text: string
  busy: boolean
  onRead: (text: string) => void
  onClose: () => void
}

function MessageSheet({
  text,
  busy,
  onRead,
  onClose,
}: MessageSheetProps): ReactNode {
  const form = useSchemaForm(chatRequestSchema, { defaultValues: { text } })
  return (
    <Sheet
      title={t("wizard.paste")}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t("wizard.readMessage")}
          busy={busy}
          onPress={form.handleSubmit((message) => onRead(message.text.trim()))}
        />
      }
    >
      <Field
        autoFocus
        control={form.control}
        name="text"
        kind="note"
        label={t("wizard.message")}
        hint={t(text ? "wizard.messageTooLong" : "wizard.messageHint")}
      />
    </Sheet>
  )
}

/** One tap reads the clipboard. Where that is empty, refused or too long, a sheet asks. */
export function PasteButton(): ReactNode {
  const { read, change } = useDraftHandle()
  const [sheetText, setSheetText] = useState<string | null>(null)
  const reader = useReadMessage({
    onDone: (reading, text) => {
      if (saysNothing(read(), reading))
        return showProblem(t("wizard.nothingFound"))
      setSheetText(null)
      void change((draft) => applyReading(draft, text, reading))
    },
  })

  function handleRead(text: string): void {
    if (!read().messages.includes(text)) return reader.run(text)
    setSheetText(null)
    showToast(t("wizard.pastedBefore"))
  }

  async function handleClipboard(): Promise<void> {
    const text = (await getStringAsync().catch(() => "")).trim()
    if (text && chatRequestSchema.safeParse({ text }).success) handleRead(text)
    else setSheetText(text)
  }

  return (
    <>
      <Button
        look="soft"
        icon="clipboard-outline"
        label={t("wizard.paste")}
        busy={reader.pending}
        onPress={handleClipboard}
        className="shrink"
      />
      {sheetText !== null && (
        <MessageSheet
          text={sheetText}
          busy={reader.pending}
          onRead={handleRead}
          onClose={() => setSheetText(null)}
        />
      )}
    </>
  )
}

/** Typing is never overwritten, so without this two addresses could mix unseen. */
export function OtherAddressNotice(): ReactNode {
  const { change } = useDraftHandle()
  const overruled = useDraft((draft) => draft.last_paste?.overruled)
  if (!overruled) return null
  return (
    <Notice
      message={t("wizard.otherAddress")}
      action={{
        label: t("wizard.takeAddress"),
        onPress: () => change(yieldToChat),
      }}
    />
  )
}

/** Says what the last paste found, and takes it back in one tap. */
export function PasteNotice({ className }: { className?: string }): ReactNode {
  const { change } = useDraftHandle()
  const paste = useDraft((draft) => draft.last_paste)
  if (!paste) return null
  const found = [
    paste.item_count > 0 && t("common.items", { count: paste.item_count }),
    ...paste.found.map((part) => t(`wizard.found_${part}`)),
  ].filter(Boolean)
  return (
    <Notice
      kind="info"
      icon="chatbubble-ellipses-outline"
      message={
        found.length > 0
          ? t("wizard.fromChat", { found: found.join(", ") })
          : t("wizard.messageRead")
      }
      action={{ label: t("wizard.undo"), onPress: () => change(undoPaste) }}
      className={className}
    />
  )
}
