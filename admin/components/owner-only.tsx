import type { ReactElement, ReactNode } from "react"
import { Redirect } from "@/components/ui/redirect"
import { useMember } from "@/providers/member"

type OwnerGateProps = { children: ReactNode }

function OwnerGate({ children }: OwnerGateProps): ReactNode {
  return useMember().role === "owner" ? children : <Redirect tab="Settings" />
}

/** A screen layout. Staff who follow a link land on the tab that says why not. */
export function ownerOnly({ children }: OwnerGateProps): ReactElement {
  return <OwnerGate>{children}</OwnerGate>
}
