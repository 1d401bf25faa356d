// A phone's app is installed and updated by its system. The web twin does it itself.
import { create } from "zustand"

export type Installing = {
  /** Present while the browser offers to install the app. */
  install?: () => void
  /** Present once a newer release is on the device. It starts that one. */
  update?: () => void
}

export const useInstalling = create<Installing>(() => ({}))

export function keepInstalled(): void {}
