import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { shrinkPicture } from "@/lib/files"
import { t } from "@/lib/i18n"
import { sharePicture } from "@/lib/share-picture"
import { showProblem } from "@/lib/toast"
import { fetchPicture } from "@/services/pictures"
import { transient } from "./paged"
import { useWrite, type Write } from "./write"

/** The URI of a private picture, its longer side shrunk to `edge` if given. */
export function usePrivatePicture(
  path: string,
  edge?: number,
): UseQueryResult<string> {
  return useQuery({
    queryKey: ["pictures", path, edge],
    queryFn: async () => {
      const uri = await fetchPicture(path)
      return edge ? shrinkPicture(uri, edge) : uri
    },
    staleTime: Infinity,
    ...transient,
  })
}

/** Always fetched afresh, since a payment QR changes with the order's total. */
export function useSharePicture(name: string): Write<string> {
  return useWrite(
    { send: fetchPicture, changes: [] },
    {
      // Outside the write: a share sheet may never answer, and Save buttons wait for writes.
      onDone: (uri) =>
        sharePicture(uri, name).catch(() => showProblem(t("common.wentWrong"))),
    },
  )
}
