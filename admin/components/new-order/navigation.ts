import type { StaticScreenProps } from "@react-navigation/native"
import { Keyboard } from "react-native"
import { useStack } from "@/lib/navigation"
import { useDraftHandle } from "@/store/current-draft"
import type { Step } from "@/store/draft"
import { stepAfter } from "@/store/progress"

export const stepScreens = {
  products: "NewOrder",
  customer: "NewOrderCustomer",
  methods: "NewOrderMethods",
  review: "NewOrderReview",
} as const satisfies Record<Step, string>

/** An address typed into a browser may name no draft. */
export type StepProps = StaticScreenProps<{ draft: string } | undefined>

type OpenRoute = { name: string; params?: Record<string, unknown> }

type StepNavigation = {
  advanceFrom: (step: Step) => void
  returnTo: (step: Step) => void
  /** Swaps this draft's steps for a new edit of that order. */
  editAfresh: (orderId: string) => void
  /** No step stays under Order detail, so that Back leads to Orders. */
  leaveForOrder: (id: string) => void
  isOnShow: () => boolean
}

/** A resumed draft opens part-way, so an earlier step may not be in the stack. */
export function useStepNavigation(): StepNavigation {
  const { id: draft, read } = useDraftHandle()
  const navigation = useStack()
  const stack = (): readonly OpenRoute[] => navigation.getState().routes
  const openSteps = (): OpenRoute[] =>
    stack().filter(({ params }) => params?.draft === draft)

  function popToFirstStep(): void {
    const above = openSteps().length - 1
    if (above > 0) navigation.pop(above)
  }

  return {
    advanceFrom: (step) => {
      Keyboard.dismiss()
      // Unlike push, it opens one screen for a double tap.
      navigation.navigate(stepScreens[stepAfter(read(), step)], { draft })
    },
    returnTo: (step) => {
      const screen = stepScreens[step]
      if (openSteps().some(({ name }) => name === screen)) {
        return navigation.popTo(screen, { draft })
      }
      popToFirstStep()
      navigation.replace(screen, { draft })
    },
    editAfresh: (edit) => {
      popToFirstStep()
      navigation.replace("NewOrder", { edit })
    },
    leaveForOrder: (id) => {
      if (stack().some(({ params }) => params?.id === id)) {
        return navigation.popTo("Order", { id })
      }
      popToFirstStep()
      navigation.replace("Order", { id })
    },
    isOnShow: () => navigation.isFocused(),
  }
}
