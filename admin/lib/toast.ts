import Toast, { type ToastShowParams } from "react-native-toast-message"

export type ToastDetails = { failed: boolean; onRetry?: () => void }

let latest: { params: ToastShowParams; until: number } | null = null

function present(message: string, details: ToastDetails, ms: number): void {
  latest = {
    params: { text1: message, props: details },
    until: Date.now() + ms,
  }
  resumeToast()
}

export function showToast(message: string): void {
  present(message, { failed: false }, 3000)
}

export function showProblem(message: string, onRetry?: () => void): void {
  present(message, { failed: true, onRetry }, onRetry ? 10_000 : 5000)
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
