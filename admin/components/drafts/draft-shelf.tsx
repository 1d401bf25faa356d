import { countItems, orderTotals } from "@chat-orders/common/rules/totals"
import { useIsFocused, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"
import { stepScreens } from "@/components/new-order/navigation"
import { Button, IconButton } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { t } from "@/lib/i18n"
import { useDisplay, useMember } from "@/providers/member"
import { usePastesRead } from "@/queries/chat"
import { labelOf } from "@/store/cart"
import { detailsOf } from "@/store/details"
import { awaitsReading, type Draft } from "@/store/draft"
import {
  closeDraft,
  keptDrafts,
  useDrafts,
  useDraftsLoaded,
} from "@/store/drafts"
import { resumeStep } from "@/store/progress"

const SHOWN_AT_FIRST = 3
const TITLE_LENGTH = 60

export function titleOf(draft: Draft): string {
  const { name, phone } = detailsOf(draft)
  const [line] = draft.lines
  const labels = [
    draft.heard?.display_name,
    name.trim(),
    line && labelOf(line),
    phone.trim(),
    draft.pastes[0]?.slice(0, TITLE_LENGTH),
  ]
  return labels.find(Boolean) ?? t("wizard.title")
}

export function stateOf(draft: Draft): string {
  const { unanswered, agreed, step } = draft
  if (unanswered) return t("wizard.notConfirmed")
  if (awaitsReading(draft)) return t("wizard.notReadYet")
  return agreed
    ? t("wizard.editing", { number: String(agreed.number) })
    : t(`wizard.${step}`)
}

type DraftRowProps = { draft: Draft; onDiscard: () => void }

function DraftRow({ draft, onDiscard }: DraftRowProps): ReactNode {
  const navigation = useNavigation()
  const { money } = useDisplay()
  usePastesRead(draft.id)
  const title = titleOf(draft)
  const caption = [
    t("common.items", { count: countItems(draft.lines) }),
    money(orderTotals(draft.lines).subtotal_minor),
    stateOf(draft),
  ].join(" · ")
  return (
    <View className="flex-row items-center rounded-lg border border-dashed border-outline bg-card pr-1">
      <Tappable
        label={`${t("wizard.resume", { title })}, ${caption}`}
        onPress={() =>
          navigation.navigate(stepScreens[resumeStep(draft)], {
            draft: draft.id,
          })
        }
        className="flex-1 flex-row items-center gap-3 py-2 pl-3"
      >
        <Thumbnail url={draft.lines[0]?.image_url} size={40} />
        <View className="flex-1">
          <Text variant="row" numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="caption"
            tone={draft.unanswered ? "notice" : "muted"}
            numberOfLines={2}
          >
            {caption}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t("wizard.discardOf", { title })}
        onPress={onDiscard}
      />
    </View>
  )
}

/** This member's drafts. They hold still while a step covers Orders and edits one. */
function useShelvedDrafts(): Draft[] {
  const { id } = useMember()
  const focused = useIsFocused()
  const loaded = useDraftsLoaded()
  const [held, setHeld] = useState<Draft[]>([])
  const drafts = useDrafts(
    useShallow((state) => (focused && loaded ? keptDrafts(state, id) : held)),
  )
  if (drafts !== held) setHeld(drafts)
  return drafts
}

/** Unfinished orders, one for each chat, to resume or discard from Orders. */
export function DraftShelf(): ReactNode {
  const drafts = useShelvedDrafts()
  const [showsAll, setShowsAll] = useState(false)
  const [doomed, setDoomed] = useState<Draft | null>(null)
  if (drafts.length === 0) return null
  const shown = showsAll ? drafts : drafts.slice(0, SHOWN_AT_FIRST)

  function handleDiscard(draft: Draft): void {
    setDoomed(null)
    closeDraft(draft.id)
  }

  return (
    <View className="mb-3 gap-2">
      <Text variant="caption" weight="semibold" heading={2}>
        {t("wizard.drafts", { total: drafts.length })}
      </Text>
      {shown.map((draft) => (
        <DraftRow
          key={draft.id}
          draft={draft}
          onDiscard={() => setDoomed(draft)}
        />
      ))}
      {shown.length < drafts.length && (
        <Button
          compact
          look="plain"
          label={t("wizard.allDrafts")}
          onPress={() => setShowsAll(true)}
        />
      )}
      {doomed && (
        <ConfirmSheet
          danger
          title={t("wizard.discardQuestion")}
          message={t(
            doomed.unanswered
              ? "wizard.discardUnanswered"
              : "wizard.discardLoses",
            { title: titleOf(doomed) },
          )}
          confirmLabel={t("common.discard")}
          onConfirm={() => handleDiscard(doomed)}
          onClose={() => setDoomed(null)}
        />
      )}
    </View>
  )
}
