import { countItems } from "@chat-orders/common/rules/totals"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"
import { stateOf, titleOf } from "@/components/drafts/draft-shelf"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useMember } from "@/providers/member"
import { useDrafts } from "@/store/drafts"
import {
  draftsOpenToChat,
  type SharedChat,
  useSharedChat,
} from "./use-shared-chat"

const PREVIEW_LENGTH = 500

type ChatChoiceProps = { chat: SharedChat; actions: ReactNode }

export function ChatChoice({ chat, actions }: ChatChoiceProps): ReactNode {
  const { id } = useMember()
  const drafts = useDrafts(useShallow((state) => draftsOpenToChat(state, id)))
  const open = useSharedChat()
  return (
    <Screen
      title={t("device.sharedChat")}
      subtitle={t("device.whichOrder")}
      actions={actions}
      footer={
        <Button
          icon="add"
          label={t("device.startOrder")}
          onPress={() => open(chat)}
        />
      }
    >
      <View className="rounded-xl rounded-tl-sm bg-rule px-4 py-3">
        <Text tone="body" numberOfLines={6}>
          {chat.text.trim().slice(0, PREVIEW_LENGTH)}
        </Text>
      </View>
      {drafts.length > 0 && (
        <SectionCard ruled title={t("device.addToDraft")}>
          {drafts.map((draft) => (
            <SettingsRow
              key={draft.id}
              icon="document-text-outline"
              title={titleOf(draft)}
              caption={`${t("common.items", { count: countItems(draft.lines) })} · ${stateOf(draft)}`}
              onPress={() => open(chat, draft)}
            />
          ))}
        </SectionCard>
      )}
    </Screen>
  )
}
