import { useIsFocused, useNavigation } from "@react-navigation/native"
import { type ComponentProps, type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { IconButton } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { t } from "@/lib/i18n"
import { useOpenTab } from "@/lib/navigation"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { type Step, steps } from "@/store/draft"
import { updateDraft } from "@/store/drafts"
import { DraftWatch } from "./draft-watch"
import { useStepNavigation } from "./navigation"

/** Only the step on show watches the server, and it is where the draft resumes. */
function WhileOnShow({ step }: { step: Step }): ReactNode {
  const { id } = useDraftHandle()
  const focused = useIsFocused()
  useEffect(() => {
    if (focused) void updateDraft(id, (draft) => ({ ...draft, step }))
  }, [focused, id, step])
  return focused && <DraftWatch />
}

function Progress({ reached }: { reached: number }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1.5 px-4 pb-3">
      {steps.map((step, index) => (
        <View
          key={step}
          className={`h-1 flex-1 rounded-full ${index <= reached ? "bg-action" : "bg-rule"}`}
        />
      ))}
    </View>
  )
}

type StepScreenProps = Pick<
  ComponentProps<typeof Screen>,
  "footer" | "layout" | "children"
> & { step: Step }

/** The frame that the four steps share. */
export function StepScreen({ step, ...props }: StepScreenProps): ReactNode {
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const { returnTo } = useStepNavigation()
  const number = useDraft((draft) => draft.agreed?.number)
  const chatter = useDraft((draft) => draft.heard?.display_name)
  const index = steps.indexOf(step)
  const previous = steps[index - 1]
  const job = number
    ? t("wizard.editing", { number: String(number) })
    : (chatter ?? t("wizard.title"))
  const place = t("wizard.stepOf", { step: index + 1, of: steps.length })

  return (
    <>
      <WhileOnShow step={step} />
      <Screen
        title={t(`wizard.${step}`)}
        subtitle={`${job} · ${place}`}
        onBack={previous ? () => returnTo(previous) : navigation.goBack}
        actions={
          previous && (
            <IconButton
              icon="close"
              label={t("wizard.finishLater")}
              onPress={() => openTab("Orders")}
            />
          )
        }
        underTitle={<Progress reached={index} />}
        {...props}
      />
    </>
  )
}
