import type {
  Dismissal,
  ItemProblem,
  ShortSale,
  Website,
} from "@chat-orders/common/schemas/website"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import { useDismiss } from "@/queries/website"
import { fullName } from "./full-name"
import { MatchSheet } from "./match-sheet"

const FIRST_SHOWN = 4

type DismissProps = { name: string; dismissal: Partial<Dismissal> }

function Dismiss({ name, dismissal }: DismissProps): ReactNode {
  const dismiss = useDismiss()
  return (
    <Button
      compact
      look="plain"
      label={t("settings.dismiss")}
      spokenLabel={`${t("settings.dismiss")}, ${name}`}
      busy={dismiss.pending}
      onPress={() => dismiss.run(dismissal)}
    />
  )
}

function ShortSaleRow({ sale }: { sale: ShortSale }): ReactNode {
  const title = t("settings.siteOrder", { number: sale.number })
  const lines = sale.lines.map((line) =>
    t("settings.shortBy", { name: fullName(line), qty: line.qty }),
  )
  return (
    <SettingsRow
      danger
      title={title}
      caption={lines.join("\n")}
      trailing={<Dismiss name={title} dismissal={{ orders: [sale.id] }} />}
    />
  )
}

export function ShortSales({ sales }: { sales: ShortSale[] }): ReactNode {
  if (sales.length === 0) return null
  return (
    <SectionCard ruled title={t("settings.shortSales")}>
      {sales.map((sale) => (
        <ShortSaleRow key={sale.id} sale={sale} />
      ))}
      <Text variant="caption" className="px-4 py-3">
        {t("settings.shortSalesAdvice")}
      </Text>
    </SectionCard>
  )
}

function ItemRow({ item }: { item: ItemProblem }): ReactNode {
  const navigation = useStack()
  const { product_id: id } = item
  const name = fullName(item) || `#${item.id}`
  return (
    <SettingsRow
      title={name}
      caption={item.reason}
      onPress={id ? () => navigation.navigate("Product", { id }) : undefined}
      trailing={
        item.problem === "count_differs" && (
          <Dismiss name={name} dismissal={{ items: [item.id] }} />
        )
      }
    />
  )
}

export function ItemsToCheck({ website }: { website: Website }): ReactNode {
  const [matching, setMatching] = useState(false)
  const [shown, setShown] = useState(FIRST_SHOWN)
  const { problems, problem_count } = website
  const unclear = problems.filter(({ problem }) => problem === "unclear")
  const others = problems.filter(({ problem }) => problem !== "unclear")
  if (problem_count === 0) return null

  return (
    <>
      <SectionCard
        ruled
        title={`${t("settings.itemsToCheck")} (${problem_count})`}
      >
        {unclear.length > 0 && (
          <SettingsRow
            icon="help-circle-outline"
            title={`${t("settings.unmatched")} (${unclear.length})`}
            caption={t("settings.unmatchedEffect")}
            onPress={() => setMatching(true)}
          />
        )}
        {others.slice(0, shown).map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        {others.length > shown ? (
          <Button
            look="plain"
            label={t("settings.showMoreItems")}
            onPress={() => setShown(Infinity)}
          />
        ) : (
          problem_count > problems.length && (
            <Text variant="caption" className="px-4 py-3">
              {t("settings.moreItemsLater")}
            </Text>
          )
        )}
      </SectionCard>
      {matching && (
        <MatchSheet items={unclear} onClose={() => setMatching(false)} />
      )}
    </>
  )
}
