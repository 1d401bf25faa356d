import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { ChatChoice } from "@/components/shared/chat-choice"
import { SlipChoice } from "@/components/shared/slip-choice"
import { IconButton } from "@/components/ui/button"
import { Redirect } from "@/components/ui/redirect"
import { t } from "@/lib/i18n"
import { dropShared, useInbox } from "@/providers/inbox"

function SharedView({ id }: { id: string }): ReactNode {
  const navigation = useNavigation()
  // Read once, so that it stays drawn while the screen leaves.
  const [item] = useState(() =>
    useInbox.getState().items.find((each) => each.id === id),
  )
  if (!item) return <Redirect tab="Orders" />

  function handleDiscard(): void {
    navigation.goBack()
    dropShared(id)
  }

  const discard = (
    <IconButton
      icon="trash-outline"
      label={t("common.discard")}
      onPress={handleDiscard}
    />
  )
  return "text" in item ? (
    <ChatChoice chat={item} actions={discard} />
  ) : (
    <SlipChoice slip={item} actions={discard} />
  )
}

/** Asks which order something that was shared is for. Back leaves it waiting. */
export default function SharedScreen({
  route,
}: StaticScreenProps<{ item: string }>): ReactNode {
  return <SharedView key={route.params.item} id={route.params.item} />
}
