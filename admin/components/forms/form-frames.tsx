import { useIsMutating } from "@tanstack/react-query"
import { type ReactNode, useEffect, useState } from "react"
import { Button } from "@/components/ui/button"
import { LeaveGuard } from "@/components/ui/leave-guard"
import { WriteNotice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { Sheet } from "@/components/ui/sheet"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"
import type { Write } from "@/queries/write"

type SubmitProps = {
  /** An `inline` write, whose failure shows above the button. */
  write: Pick<Write<never>, "failure" | "retry">
  onSubmit: () => void
  submitLabel?: string
}

export function SubmitFooter({
  write,
  onSubmit,
  submitLabel = t("common.save"),
}: SubmitProps): ReactNode {
  // Any write counts, so that a picture still uploading is not left out.
  const busy = useIsMutating() > 0
  return (
    <>
      <WriteNotice write={write} onRetry={onSubmit} />
      <Button label={submitLabel} busy={busy} onPress={onSubmit} />
    </>
  )
}

/** An `onDone` that says `message` and closes the sheet or screen. */
export function finishing(
  onClose: () => void,
  message: string = t("common.saved"),
): () => void {
  return () => {
    showToast(message)
    onClose()
  }
}

type FormProps = SubmitProps & {
  title: string
  dirty: boolean
  children: ReactNode
}

export function FormSheet({
  title,
  dirty,
  onClose,
  children,
  ...submit
}: FormProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet
      title={title}
      dirty={dirty}
      onClose={onClose}
      footer={<SubmitFooter {...submit} />}
    >
      {children}
    </Sheet>
  )
}

export function FormScreen({
  title,
  dirty,
  children,
  ...submit
}: FormProps): ReactNode {
  return (
    <Screen title={title} footer={<SubmitFooter {...submit} />}>
      {children}
      <LeaveGuard dirty={dirty} />
    </Screen>
  )
}

type Exit = { leaving: boolean; leave: (go: () => void) => void }

/**
 * Navigates after a write. It waits a render, so that the leave guard is down
 * by then, and does nothing if the user has left already.
 */
export function useExit(): Exit {
  const [exit, setExit] = useState<{ go: () => void }>()
  useEffect(() => {
    exit?.go()
  }, [exit])
  return { leaving: exit !== undefined, leave: (go) => setExit({ go }) }
}
