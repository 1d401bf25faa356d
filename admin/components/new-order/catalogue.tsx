import type { Product } from "@chat-orders/common/schemas/product"
import { useIsFocused } from "@react-navigation/native"
import { useIsRestoring } from "@tanstack/react-query"
import { type ReactElement, type ReactNode, useMemo, useState } from "react"
import { PagedList } from "@/components/ui/paged-list"
import { ListScroll } from "@/components/ui/screen"
import { EmptyState } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useOpenTab } from "@/lib/navigation"
import { useMember } from "@/providers/member"
import {
  useProducts,
  useProductsByIds,
  useRecentProducts,
} from "@/queries/products"
import { isShort, offerFor, offerOf } from "@/store/cart"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import type { Draft, Offer } from "@/store/draft"
import { questionsOf } from "@/store/questions"
import { ChatNotice } from "./chat-notice"
import { DraftNotices } from "./draft-notices"
import { HoldsSheet } from "./holds-sheet"
import { ProductRow } from "./product-row"
import { Questions } from "./questions"

type Row = { id: string; offer: Offer } | { id: string; heading: string }
type Section = { heading: string; offers: Offer[] }

/** Each product once, in the first section that has it. A lone list needs no heading. */
function toRows(sections: Section[]): Row[] {
  const seen = new Set<string>()
  return sections.flatMap(({ heading, offers }, index) => {
    const rows = offers
      .filter(({ product_id }) => !seen.has(product_id))
      .map((offer) => ({ id: offer.product_id, offer }))
    const alone = seen.size === 0 && index === sections.length - 1
    rows.forEach(({ id }) => seen.add(id))
    return alone || rows.length === 0
      ? rows
      : [{ id: heading, heading }, ...rows]
  })
}

/** Short lines first, and last what an edit has taken out. */
function cartOf(draft: Draft): Offer[] {
  const { lines, agreed } = draft
  return [
    ...[...lines].sort((a, b) => Number(isShort(b)) - Number(isShort(a))),
    ...(agreed?.lines ?? []).flatMap(
      ({ product_id }) => offerFor(draft, product_id) ?? [],
    ),
  ]
}

/**
 * The cart as it was when the list opened or a question was answered. Stepping
 * leaves it alone, so that no row moves from under a thumb.
 */
function useCartSection(searching: boolean): Offer[] {
  const { read } = useDraftHandle()
  const questions = useDraft((draft) => questionsOf(draft).length)
  const answers = useDraft((draft) => Object.keys(draft.answers).length)
  const occasion = `${searching} ${questions} ${answers} ${useIsFocused()}`
  const take = (): Offer[] => cartOf(read())
  const [taken, setTaken] = useState(() => ({ occasion, offers: take() }))
  if (taken.occasion !== occasion) setTaken({ occasion, offers: take() })
  return taken.offers
}

/** Settled once, since other staff's orders would reshuffle it. */
function useRecentSection(): Product[] {
  const { data, isFetching, isStale } = useRecentProducts()
  const fresh = !useIsRestoring() && !isFetching && !isStale
  const [kept, setKept] = useState<Product[]>()
  if (!kept && data && fresh) setKept(data)
  const shown = kept ?? data
  const current = useProductsByIds(shown?.map(({ id }) => id) ?? []).data
  return useMemo(
    () =>
      (shown ?? [])
        .filter((product) => product.available > 0)
        .map((old) => current?.find(({ id }) => id === old.id) ?? old),
    [shown, current],
  )
}

const header = (
  <>
    <ChatNotice className="mb-3" />
    <DraftNotices className="mb-3" />
    <Questions step="products" className="mb-3" />
  </>
)

function NoProducts({ q }: { q: string }): ReactNode {
  const openTab = useOpenTab()
  const owner = useMember().role === "owner"
  if (q) return <EmptyState icon="search-outline" title={t("wizard.noMatch")} />
  const action = {
    label: t("wizard.openSettings"),
    onPress: () => openTab("Settings"),
  }
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t("wizard.noProducts")}
      caption={t(owner ? "wizard.addProducts" : "wizard.askOwner")}
      action={owner ? action : undefined}
    />
  )
}

/** The search whose answer is on show, which lags while the next one loads. */
function useAnswered(typed: string, loading: boolean): string {
  const [answered, setAnswered] = useState(typed)
  if (!loading && answered !== typed) setAnswered(typed)
  return answered
}

/** A search's matches, or else the cart, what was lately ordered, and the rest. */
export function Catalogue({ search }: { search: string }): ReactNode {
  const products = useProducts({ q: search, active: true })
  const q = useAnswered(search, products.isPlaceholderData)
  const agreed = useDraft((draft) => draft.agreed)
  const cart = useCartSection(q !== "")
  const current = useProductsByIds(cart.map((line) => line.product_id)).data
  const recent = useRecentSection()
  const listed = products.data
  const [holdsOf, setHoldsOf] = useState<Offer | null>(null)

  const rows = useMemo(() => {
    const offers = (from: Product[] = []): Offer[] =>
      from.map((product) => offerOf(product, agreed))
    const all = { heading: t("wizard.allProducts"), offers: offers(listed) }
    if (q) return listed && toRows([all])
    const renewed = offers(current)
    const inOrder = cart.map(
      (line) =>
        renewed.find((offer) => offer.product_id === line.product_id) ?? line,
    )
    if (!listed && inOrder.length === 0) return undefined
    return toRows([
      { heading: t("wizard.inOrder"), offers: inOrder },
      { heading: t("wizard.recent"), offers: offers(recent) },
      all,
    ])
  }, [q, agreed, cart, current, recent, listed])

  function renderRow(row: Row): ReactElement {
    if ("offer" in row) {
      return <ProductRow {...row.offer} onShowHolds={setHoldsOf} />
    }
    return (
      <Text variant="caption" weight="semibold" heading={2} className="-mb-1">
        {row.heading}
      </Text>
    )
  }

  return (
    <>
      <PagedList
        startsOverWith={q}
        query={products}
        rows={rows}
        renderRow={renderRow}
        renderScrollComponent={ListScroll}
        getItemType={(row) => ("offer" in row ? "product" : "heading")}
        header={!q && header}
        empty={<NoProducts q={q} />}
      />
      {holdsOf && (
        <HoldsSheet offer={holdsOf} onClose={() => setHoldsOf(null)} />
      )}
    </>
  )
}
