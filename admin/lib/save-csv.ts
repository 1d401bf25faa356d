import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { t } from "./i18n"
import { showProblem } from "./toast"

/** Offers the file to the phone's share sheet. */
export function saveCsv(bytes: ArrayBuffer, name: string): void {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(new Uint8Array(bytes))
  // Not awaited, since on iOS it may never settle when the user cancels.
  shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  }).catch(() => showProblem(t("common.noApp")))
}
