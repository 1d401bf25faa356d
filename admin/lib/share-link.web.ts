import { copyText } from "./clipboard"
import { t } from "./i18n"

/** Where a browser cannot share, the link is copied. */
export async function shareLink(url: string): Promise<void> {
  if (!navigator.share) return copyText(url, t("order.linkCopied"))
  // It rejects when the user closes the share sheet.
  await navigator.share({ url }).catch(() => undefined)
}
