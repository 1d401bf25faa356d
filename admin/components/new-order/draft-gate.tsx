import { type ReactNode, useState } from "react"
import { Redirect } from "@/components/ui/redirect"
import { useMember } from "@/providers/member"
import { CurrentDraft } from "@/store/current-draft"
import { useDrafts, useDraftsLoaded } from "@/store/drafts"

type DraftGateProps = {
  id: string | undefined
  /** Shown where the route names no open draft of this member's. */
  otherwise?: ReactNode
  children: ReactNode
}

function OpenDraft({
  id = "",
  otherwise = <Redirect tab="Orders" />,
  children,
}: DraftGateProps): ReactNode {
  const member = useMember()
  // Decided once, so that a step stays drawn while it leaves after placing.
  const [open] = useState(() => {
    const draft = useDrafts.getState().drafts[id]
    return draft?.member_id === member.id && !draft.closed
  })
  return open ? <CurrentDraft value={id}>{children}</CurrentDraft> : otherwise
}

/** Gives a step the draft that its route names. */
export function DraftGate(props: DraftGateProps): ReactNode {
  return useDraftsLoaded() && <OpenDraft key={props.id} {...props} />
}
