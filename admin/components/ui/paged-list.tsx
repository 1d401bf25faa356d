import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list"
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react"
import { View } from "react-native"
import type { Paged } from "@/queries/paged"
import { DISMISS_ON_DRAG } from "./keyboard"
import { ListCell } from "./list-cell"
import { Spinner, StaleNotice, Unloaded } from "./states"

type PagedListProps<Item, Row> = Pick<
  FlashListProps<Row>,
  "extraData" | "getItemType" | "renderScrollComponent"
> & {
  query: Paged<Item>
  /** The rows to show, where they are not just the query's items. */
  rows?: readonly Row[]
  renderRow: (row: Row) => ReactElement
  empty: ReactElement
  /** Scrolls away with the rows. */
  header?: ReactNode
  /** Room under the last row, for whatever floats over it. */
  bottomSpace?: number
  /** Scrolls back to the top when it changes, as a new search should. */
  startsOverWith?: string
}

function Gap(): ReactNode {
  return <View className="h-3" />
}

/**
 * Returns what to call at the end of the list. The next page is read once the
 * list is idle: reading it at once would cancel a live refresh, or be cancelled
 * by one and never asked for again.
 */
function useNextPage(query: Paged<unknown>): () => void {
  const { fetchNextPage, fetchStatus, hasNextPage, isError } = query
  const loaded = query.data?.length ?? 0
  const [endedAt, setEndedAt] = useState<number>()
  const due =
    endedAt === loaded && hasNextPage && fetchStatus === "idle" && !isError
  useEffect(() => {
    if (due) void fetchNextPage()
  }, [due, fetchNextPage])
  return () => setEndedAt(loaded)
}

/** An endless list with pull to refresh and every state. Rows are recycled. */
export function PagedList<
  Item extends { id: string | number },
  Row extends { id: string | number } = Item,
>({
  query,
  rows = query.data as Row[] | undefined,
  renderRow,
  empty,
  header,
  bottomSpace = 16,
  startsOverWith,
  ...props
}: PagedListProps<Item, Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null)
  const [pulled, setPulled] = useState(false)
  const handleEndReached = useNextPage(query)
  // Offline, the previous search's rows would pass for this one's for ever.
  const shown = query.isPlaceholderData && query.isPaused ? undefined : rows
  const settled = shown !== undefined && !query.isPlaceholderData

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [startsOverWith])

  async function handlePull(): Promise<void> {
    setPulled(true)
    await query.refetch()
    setPulled(false)
  }

  return (
    <FlashList
      ref={list}
      data={shown ?? []}
      keyExtractor={(row) => String(row.id)}
      renderItem={({ item }) => renderRow(item)}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          {settled && !query.isFetchNextPageError && (
            <StaleNotice query={query} className="mb-3" />
          )}
          {header}
        </>
      }
      ListEmptyComponent={
        settled && query.data ? empty : <Unloaded query={query} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Spinner className="py-4" />
        ) : query.isFetchNextPageError ? (
          <Unloaded query={query} />
        ) : null
      }
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: 4,
        paddingBottom: bottomSpace,
      }}
      // Otherwise a new row at the top would arrive above the visible part.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={pulled && !query.isPaused}
      onRefresh={handlePull}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      {...props}
    />
  )
}
