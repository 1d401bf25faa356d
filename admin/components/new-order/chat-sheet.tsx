import type { Passage } from "@chat-orders/common/schemas/chat"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useShop } from "@/providers/member"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { type Heard, without } from "@/store/draft"
import { readAgain, undoPaste } from "@/store/paste"
import { forgetShopName, useShopNames } from "@/store/shop-names"

/** Underlined too, so that colour is not all that tells them apart. */
const MARKS = {
  used: { className: "bg-action-soft", tone: "ink", weight: "medium" },
  unread: {
    className: "bg-notice-rule underline",
    tone: "ink",
    weight: "medium",
  },
} as const
type Mark = keyof typeof MARKS
const marks = Object.keys(MARKS) as Mark[]

type PasteProps = { text: string; index: number; heard: Heard | null }

function MarkedPaste({ text, index, heard }: PasteProps): ReactNode {
  const passages = marks
    .flatMap((mark) =>
      (heard?.[mark] ?? []).map((passage: Passage) => ({ ...passage, mark })),
    )
    .filter(({ paste }) => paste === index)
    .sort((a, b) => a.start - b.start)
  return (
    <View className="rounded-lg border border-rule bg-page p-3">
      <Text selectable variant="caption" tone="muted-strong">
        {passages.flatMap(({ start, end, mark }, at) => [
          text.slice(passages[at - 1]?.end ?? 0, start),
          <Text key={start} testID={mark} variant="caption" {...MARKS[mark]}>
            {text.slice(start, end)}
          </Text>,
        ])}
        {text.slice(passages.at(-1)?.end ?? 0)}
      </Text>
    </View>
  )
}

/** So that a wrong answer to "which is the shop?" can be taken back. */
function ShopNames(): ReactNode {
  const { change } = useDraftHandle()
  const shopId = useShop().id
  const pastes = useDraft((draft) => draft.pastes)
  const names = useShopNames((all) => all[shopId])

  async function handleForget(name: string): Promise<void> {
    await forgetShopName(shopId, name)
    void change((draft) =>
      readAgain({ ...draft, answers: without(draft.answers, ["who_is_shop"]) }),
    )
  }

  return names
    ?.filter((name) => pastes.some((text) => text.includes(name)))
    .map((name) => (
      <Notice
        key={name}
        kind="info"
        icon="storefront-outline"
        message={t("wizard.shopIs", { name })}
        action={{
          label: t("wizard.forget"),
          onPress: () => handleForget(name),
        }}
      />
    ))
}

/** All that was pasted, with what the order rests on and what was not understood. */
export function ChatSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { change } = useDraftHandle()
  const pastes = useDraft((draft) => draft.pastes)
  const heard = useDraft((draft) => draft.heard)

  function handleUndo(): void {
    onClose()
    void change(undoPaste)
  }

  return (
    <Sheet
      title={t("wizard.pastedChat")}
      onClose={onClose}
      footer={
        <Button
          look="outlined"
          icon="arrow-undo-outline"
          label={t("wizard.undoPaste")}
          onPress={handleUndo}
        />
      }
    >
      <View className="flex-row gap-2">
        {marks.map((mark) => (
          <Text
            key={mark}
            variant="badge"
            {...MARKS[mark]}
            className={`rounded px-2 py-0.5 ${MARKS[mark].className}`}
          >
            {t(`wizard.mark_${mark}`)}
          </Text>
        ))}
      </View>
      <ShopNames />
      {pastes.map((text, index) => (
        <MarkedPaste key={index} {...{ text, index, heard }} />
      ))}
    </Sheet>
  )
}
