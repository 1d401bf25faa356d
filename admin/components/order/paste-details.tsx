import type { ChatReading } from "@chat-orders/common/schemas/chat"
import { getStringAsync } from "expo-clipboard"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { Input } from "@/components/ui/field"
import { t } from "@/lib/i18n"
import { useReadMessage } from "@/queries/chat"

type PasteDetailsProps = { onRead: (reading: ChatReading) => void }

/** One tap reads the clipboard. Where that is empty or withheld, a field asks. */
export function PasteDetails({ onRead }: PasteDetailsProps): ReactNode {
  const [message, setMessage] = useState<string>()
  const reading = useReadMessage({
    onDone: (read) => {
      setMessage(undefined)
      onRead(read)
    },
  })
  const asking = message !== undefined

  async function handlePress(): Promise<void> {
    const text = message ?? (await getStringAsync().catch(() => ""))
    if (text.trim()) reading.run(text)
    else setMessage("")
  }

  return (
    <>
      {asking && (
        <Input
          autoFocus
          kind="note"
          label={t("wizard.message")}
          value={message}
          onChangeText={setMessage}
        />
      )}
      <Button
        look="soft"
        icon="clipboard-outline"
        label={t(asking ? "wizard.readMessage" : "wizard.paste")}
        busy={reading.pending}
        onPress={handlePress}
      />
    </>
  )
}
