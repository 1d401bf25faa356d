import { type ReactNode, useEffect } from "react"
import { DraftGate } from "@/components/new-order/draft-gate"
import { useMethodsWatch } from "@/components/new-order/draft-watch"
import { type StepProps, stepScreens } from "@/components/new-order/navigation"
import { Screen } from "@/components/ui/screen"
import { Spinner } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import { usePastesRead } from "@/queries/chat"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { awaitsReading } from "@/store/draft"
import { firstAskingStep } from "@/store/progress"

function Reading(): ReactNode {
  const navigation = useStack()
  const { id, read } = useDraftHandle()
  const { isPaused, isError } = usePastesRead(id)
  const unread = useDraft(awaitsReading)
  const preselected = useMethodsWatch()
  // Step 1 keeps a paste that cannot be read now, and says why.
  const ready = unread ? isPaused || isError : preselected

  useEffect(() => {
    if (!ready) return
    navigation.replace(stepScreens[firstAskingStep(read())], { draft: id })
  }, [ready, navigation, id, read])

  return (
    <Screen title={t("wizard.title")} subtitle={t("wizard.reading")}>
      <Spinner />
    </Screen>
  )
}

/** Shows while a paste from Orders is read, and gives way to its first question or Review. */
export default function ReadingScreen({ route }: StepProps): ReactNode {
  return (
    <DraftGate id={route.params?.draft}>
      <Reading />
    </DraftGate>
  )
}
