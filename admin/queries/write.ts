import type { LiveTopic } from "@chat-orders/common/schemas/live"
import {
  onlineManager,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query"
import { useEffect, useRef, useState } from "react"
import { hideToast, showProblem } from "@/lib/toast"
import { refreshTopics } from "@/providers/refresher"
import { recheckConnection } from "@/services/connection"
import { type CallFailure, offlineFailure, toFailure } from "@/services/failure"

/** The part of a react-hook-form form that takes the server's field problems. */
type FormErrors = {
  getValues(name: string): unknown
  setError(name: string, error: { message: string }): void
}

export type WriteOptions<Result, Input = unknown> = {
  /** Runs even if the screen has closed meanwhile. */
  onDone?: (result: Result, input: Input) => void
  /** Return true for a failure that the screen has dealt with. */
  onFailure?: (failure: CallFailure, input: Input) => boolean | void
  /** The server's `fields` land on this form's fields of the same name. */
  form?: FormErrors
  /** The screen shows failures in a `WriteNotice`, so no toast is needed. */
  inline?: boolean
}

export type Write<Input> = {
  run: (input: Input) => void
  pending: boolean
  /** The last failure that neither `onFailure` nor the form took. */
  failure: CallFailure | null
  /** Sends the last input again. */
  retry: () => void
  reset: () => void
}

type WriteDefinition<Input, Result> = {
  send: (input: Input) => Promise<Result>
  /** What to refetch afterwards. */
  changes: readonly LiveTopic[]
}

function placeOnForm(failure: CallFailure, form?: FormErrors): boolean {
  const problems = Object.entries(failure.body.fields ?? {})
  const placed = problems.filter(
    ([name]) => form?.getValues(name) !== undefined,
  )
  placed.forEach(([name, message]) => form?.setError(name, { message }))
  return placed.length > 0 && placed.length === problems.length
}

/**
 * The one way that the app changes anything. A write is sent now or refused
 * now: it is never queued, and never repeated unless the user asks.
 */
export function useWrite<Input, Result>(
  { send, changes }: WriteDefinition<Input, Result>,
  { onDone, onFailure, form, inline }: WriteOptions<Result, Input> = {},
): Write<Input> {
  const client = useQueryClient()
  const busy = useRef(false)
  const toasted = useRef(false)
  const [failure, setFailure] = useState<CallFailure | null>(null)

  const mutation = useMutation<Result, CallFailure, Input>({
    networkMode: "always",
    gcTime: 0,
    mutationFn: async (input) => {
      if (onlineManager.isOnline()) return send(input)
      recheckConnection()
      throw offlineFailure()
    },
    onSuccess: (result, input) => {
      onDone?.(result, input)
      void refreshTopics(client, changes)
    },
    onError: (error, input) => {
      const problem = toFailure(error)
      // A conflict means that the screen was behind; a lost answer, that it may be.
      if (problem.status === 409 || problem.retryable) {
        void refreshTopics(client, changes)
      }
      if (problem.status === 401 || onFailure?.(problem, input)) return
      if (placeOnForm(problem, form)) return
      setFailure(problem)
      if (inline) return
      toasted.current = true
      showProblem(
        problem.message,
        problem.retryable ? () => run(input) : undefined,
      )
    },
    onSettled: () => {
      busy.current = false
    },
  })

  function reset(): void {
    setFailure(null)
    if (toasted.current) hideToast()
    toasted.current = false
  }

  function run(input: Input): void {
    // A second tap can land before the button has re-rendered as busy.
    if (busy.current) return
    busy.current = true
    reset()
    mutation.mutate(input)
  }

  // A toast's Retry must not outlive the screen that it belongs to.
  useEffect(
    () => () => {
      if (toasted.current) hideToast()
    },
    [],
  )

  return {
    run,
    pending: mutation.isPending,
    failure,
    retry: () => run(mutation.variables as Input),
    reset,
  }
}
