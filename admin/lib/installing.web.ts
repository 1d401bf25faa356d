import { focusManager, onlineManager } from "@tanstack/react-query"
import { Workbox } from "workbox-window"
import { create } from "zustand"
import type { Installing } from "./installing"

const SCOPE = process.env.EXPO_BASE_URL

export const useInstalling = create<Installing>(() => ({}))

function offerInstall(event: Event): void {
  const install = (): void => {
    // An offer can be shown once.
    useInstalling.setState({ install: undefined })
    void (event as Event & { prompt: () => Promise<void> }).prompt()
  }
  useInstalling.setState({ install })
}

/** Keeps the app's own files on the device, and looks out for a newer release. */
export function keepInstalled(): void {
  // Browsers withhold service workers over plain http.
  if (__DEV__ || !navigator.serviceWorker) return
  window.addEventListener("beforeinstallprompt", offerInstall)
  const worker = new Workbox(`${SCOPE}/service-worker.js`, { scope: SCOPE })
  let controlled = Boolean(navigator.serviceWorker.controller)
  worker.addEventListener("controlling", () => {
    // Never unasked, since a form may be half filled in.
    if (controlled) useInstalling.setState({ update: () => location.reload() })
    controlled = true
  })
  const lookForRelease = (back: boolean): void => {
    if (back) worker.update().catch(() => undefined)
  }
  worker.register().then(
    () => {
      focusManager.subscribe(lookForRelease)
      onlineManager.subscribe(lookForRelease)
    },
    // As in a private window. The app then loads from the server each time.
    () => undefined,
  )
}
