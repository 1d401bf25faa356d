import Toast, { type ToastShowParams } from "react-native-toast-message"
import { t } from "./i18n"

export type ToastAction = { label: string; onPress: () => void }
export type ToastDetails = { failed: boolean; action?: ToastAction }

/** Long enough to read the message and reach its action. */
const WITH_ACTION_MS = 10_000

let latest: { params: ToastShowParams; until: number } | null = null

function present(message: string, details: ToastDetails, ms: number): void {
  latest = {
    params: { text1: message, props: details },
    until: Date.now() + (details.action ? WITH_ACTION_MS : ms),
  }
  resumeToast()
}

export function showToast(message: string, action?: ToastAction): void {
  present(message, { failed: false, action }, 3000)
}

export function showProblem(message: string, onRetry?: () => void): void {
  const action = onRetry && { label: t("common.retry"), onPress: onRetry }
  present(message, { failed: true, action }, 5000)
}

export function hideToast(): void {
  latest = null
  Toast.hide()
}

/** Shows what is left of the latest toast, after the sheet that held it closed. */
export function resumeToast(): void {
  if (!latest || latest.until <= Date.now()) return
  Toast.show({ ...latest.params, visibilityTime: latest.until - Date.now() })
}
