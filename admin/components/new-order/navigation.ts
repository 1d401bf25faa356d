import { type Href, router, useNavigation } from "expo-router"
import { Keyboard } from "react-native"
import { useDraftHandle } from "@/store/current-draft"
import type { Step } from "@/store/draft"

export function stepHref(step: Step, draft: string): Href {
  const pathname = step === "products" ? "/new-order" : `/new-order/${step}`
  return { pathname, params: { draft } }
}

export function leaveForOrders(): void {
  router.dismissTo("/")
}

export function leaveForSettings(): void {
  router.dismissTo("/settings")
}

type OpenRoute = { name: string; params?: { draft?: string; id?: string } }

type StepNavigation = {
  advanceTo: (step: Step) => void
  returnTo: (step: Step) => void
  /** Puts one screen in the place of all this draft's steps. */
  replaceSteps: (href: Href) => void
  /** No step stays under Order detail, so that Back leads to Orders. */
  leaveForOrder: (id: string) => void
  isOnShow: () => boolean
}

/** A resumed draft opens part-way, so an earlier step may not be in the stack. */
export function useStepNavigation(): StepNavigation {
  const { id: draft } = useDraftHandle()
  const navigation = useNavigation()
  const stack = (): readonly OpenRoute[] => navigation.getState()?.routes ?? []
  const openSteps = (): OpenRoute[] =>
    stack().filter(({ params }) => params?.draft === draft)

  function replaceSteps(href: Href): void {
    const above = openSteps().length - 1
    if (above > 0) router.dismiss(above)
    router.replace(href)
  }

  function reach(href: Href, isOpen: boolean): void {
    if (isOpen) router.dismissTo(href)
    else replaceSteps(href)
  }

  return {
    advanceTo: (step) => {
      Keyboard.dismiss()
      // Unlike push, it opens one screen for a double tap.
      router.navigate(stepHref(step, draft))
    },
    returnTo: (step) => {
      const route = `new-order/${step === "products" ? "index" : step}`
      const isOpen = openSteps().some(({ name }) => name === route)
      reach(stepHref(step, draft), isOpen)
    },
    replaceSteps,
    leaveForOrder: (id) =>
      reach(
        `/orders/${id}`,
        stack().some(({ params }) => params?.id === id),
      ),
    isOnShow: () => navigation.isFocused(),
  }
}
