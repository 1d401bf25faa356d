import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { shrinkPicture } from "@/lib/files"
import { fetchPrivatePicture } from "@/services/pictures"
import { transient } from "./paged"

/** The URI of a private picture, its longer side shrunk to `edge` if given. */
export function usePrivatePicture(
  path: string,
  edge?: number,
): UseQueryResult<string> {
  return useQuery({
    queryKey: ["pictures", path, edge],
    queryFn: async () => {
      const uri = await fetchPrivatePicture(path)
      return edge ? shrinkPicture(uri, edge) : uri
    },
    staleTime: Infinity,
    ...transient,
  })
}
