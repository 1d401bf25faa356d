import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { Button } from "@/components/ui/button"
import type { IconName } from "@/components/ui/icon"
import { Screen } from "@/components/ui/screen"
import { SectionCard } from "@/components/ui/section"
import { EmptyState, Loaded } from "@/components/ui/states"
import { Text } from "@/components/ui/text"

type ListScreenProps<Item> = {
  title: string
  icon: IconName
  /** What the list is for: under the rows, or in the empty state. */
  purpose: string
  emptyTitle: string
  addLabel: string
  onAdd: () => void
  query: UseQueryResult<Item[]>
  /** The row needs a `key`. */
  renderRow: (item: Item) => ReactNode
  children?: ReactNode
}

/** A short list in Settings, with a button that adds to it. */
export function ListScreen<Item>({
  title,
  icon,
  purpose,
  emptyTitle,
  addLabel,
  onAdd,
  query,
  renderRow,
  children,
}: ListScreenProps<Item>): ReactNode {
  return (
    <Screen
      title={title}
      footer={<Button icon="add" label={addLabel} onPress={onAdd} />}
    >
      <Loaded query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={icon} title={emptyTitle} caption={purpose} />
          ) : (
            <>
              <SectionCard ruled>{items.map(renderRow)}</SectionCard>
              <Text variant="caption">{purpose}</Text>
            </>
          )
        }
      </Loaded>
      {children}
    </Screen>
  )
}
