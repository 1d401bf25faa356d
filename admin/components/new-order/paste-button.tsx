import { getStringAsync } from "expo-clipboard"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { Input } from "@/components/ui/field"
import { Icon } from "@/components/ui/icon"
import { Sheet } from "@/components/ui/sheet"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { usePastesRead } from "@/queries/chat"
import { useDraftHandle } from "@/store/current-draft"
import { useTakeChat } from "./use-take-chat"

type MessageSheetProps = { onRead: (text: string) => void; onClose: () => void }

function MessageSheet({ onRead, onClose }: MessageSheetProps): ReactNode {
  const [text, setText] = useState("")
  const filled = text.trim() !== ""

  function handleRead(): void {
    onClose()
    onRead(text)
  }

  return (
    <Sheet
      title={t("wizard.paste")}
      dirty={filled}
      onClose={onClose}
      footer={
        <Button
          label={t("wizard.readMessage")}
          disabled={!filled}
          onPress={handleRead}
        />
      }
    >
      <Input
        autoFocus
        kind="note"
        label={t("wizard.message")}
        hint={t("wizard.messageHint")}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  )
}

/** One tap reads the clipboard. Where that is empty or withheld, a sheet asks. */
function usePasting(into?: string): { paste: () => void; sheet: ReactNode } {
  const takeChat = useTakeChat()
  const [asking, setAsking] = useState(false)
  return {
    paste: async () => {
      const text = await getStringAsync().catch(() => "")
      if (text.trim()) takeChat(text, into)
      else setAsking(true)
    },
    sheet: asking && (
      <MessageSheet
        onRead={(text) => takeChat(text, into)}
        onClose={() => setAsking(false)}
      />
    ),
  }
}

/** Adds to the draft on show. */
export function PasteButton(): ReactNode {
  const { id } = useDraftHandle()
  const { paste, sheet } = usePasting(id)
  const { isFetching } = usePastesRead(id)
  return (
    <>
      <Button
        look="soft"
        icon="clipboard-outline"
        label={t("wizard.paste")}
        busy={isFetching}
        onPress={paste}
        className="shrink"
      />
      {sheet}
    </>
  )
}

/** Starts an order. It floats over Orders, where `className` puts it. */
export function PasteOrderButton({
  className = "",
}: {
  className?: string
}): ReactNode {
  const { paste, sheet } = usePasting()
  return (
    <>
      <Tappable
        label={t("wizard.paste")}
        onPress={paste}
        className={`h-14 flex-row items-center gap-2 rounded-full bg-action-soft px-5 shadow-md ${className}`}
      >
        <Icon name="clipboard-outline" size={22} tone="action" />
        <Text
          variant="row"
          weight="semibold"
          tone="action"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {t("wizard.paste")}
        </Text>
      </Tappable>
      {sheet}
    </>
  )
}
