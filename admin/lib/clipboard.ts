import { setStringAsync } from "expo-clipboard"
import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { t } from "./i18n"
import { showProblem, showToast } from "./toast"

/** Copies, then says so with the toast `done` and a tap of the motor. */
export async function copyText(text: string, done: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false)
  if (!copied) return showProblem(t("common.copyFailed"))
  showToast(done)
  await notificationAsync(NotificationFeedbackType.Success)
}
