import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { SearchBox } from "@/components/ui/search-box"
import { Sheet } from "@/components/ui/sheet"
import { Unloaded } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"
import { useShop } from "@/providers/member"
import { useTeachAlias } from "@/queries/chat"
import { useProducts } from "@/queries/products"
import { labelOf, offerOf } from "@/store/cart"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import type { Offer } from "@/store/draft"
import { readAgain } from "@/store/paste"
import {
  dismiss,
  type NewAlias,
  pickProduct,
  type Question,
} from "@/store/questions"
import { rememberShopName } from "@/store/shop-names"
import { Candidate, OptionRow, QuestionCard } from "./question-card"

const MATCHES_SHOWN = 8

type Asking<Kind> = { question: Extract<Question, { kind: Kind }> }

export function WhoIsShop({ question }: Asking<"who_is_shop">): ReactNode {
  const { change } = useDraftHandle()
  const shopId = useShop().id

  async function handlePick(name: string): Promise<void> {
    await rememberShopName(shopId, name)
    void change((draft) => readAgain(dismiss(draft, question.key)))
  }

  return (
    <QuestionCard title={t("wizard.whoIsShop")}>
      {question.speakers.map(({ name, sample }) => (
        <OptionRow
          key={name}
          title={name}
          caption={`“${sample}”`}
          onPress={() => handlePick(name)}
        />
      ))}
    </QuestionCard>
  )
}

export function WhichProduct({ question }: Asking<"choice">): ReactNode {
  const { change } = useDraftHandle()
  const { key, text, qty, options } = question
  return (
    <QuestionCard
      title={t(options[1] ? "wizard.whichOne" : "wizard.thisOne", { qty })}
      quote={text}
      dismissal={{
        label: t("wizard.skip"),
        onPress: () => change((draft) => dismiss(draft, key)),
      }}
    >
      {options.map((offer) => (
        <Candidate
          key={offer.product_id}
          offer={offer}
          qty={qty}
          onPick={() => change((draft) => pickProduct(draft, question, offer))}
        />
      ))}
    </QuestionCard>
  )
}

type FinderProps = {
  quote?: string
  qty: number
  onPick: (offer: Offer) => void
  onClose: () => void
}

function ProductFinder({
  quote,
  qty,
  onPick,
  onClose,
}: FinderProps): ReactNode {
  const [search, setSearch] = useState("")
  const agreed = useDraft((draft) => draft.agreed)
  const query = useProducts({ q: search, active: true })
  return (
    <Sheet title={t("wizard.findProduct")} onClose={onClose}>
      <Text variant="row" numberOfLines={3}>{`“${quote}”`}</Text>
      <SearchBox
        autoFocus
        label={t("wizard.searchProducts")}
        value={search}
        onChangeText={setSearch}
      />
      <View className="min-h-64 gap-2">
        {query.data
          ?.slice(0, MATCHES_SHOWN)
          .map((product) => (
            <Candidate
              key={product.id}
              offer={offerOf(product, agreed)}
              qty={qty}
              onPick={onPick}
            />
          )) ?? <Unloaded query={query} />}
        {query.data?.length === 0 && (
          <Text variant="caption">{t("wizard.noMatch")}</Text>
        )}
        {query.data?.[MATCHES_SHOWN] && (
          <Text variant="caption">{t("wizard.keepTyping")}</Text>
        )}
      </View>
    </Sheet>
  )
}

export function NotUnderstood({ question }: Asking<"unread">): ReactNode {
  const { change } = useDraftHandle()
  const [finding, setFinding] = useState(false)
  const { key, text, qty } = question
  return (
    <QuestionCard
      title={t("wizard.mark_unread")}
      quote={text}
      replies={[
        { label: t("wizard.findProduct"), onPress: () => setFinding(true) },
      ]}
      dismissal={{
        label: t("wizard.skip"),
        onPress: () => change((draft) => dismiss(draft, key)),
      }}
    >
      {finding && (
        <ProductFinder
          qty={qty}
          quote={text}
          onPick={(offer) =>
            change((draft) => pickProduct(draft, question, offer))
          }
          onClose={() => setFinding(false)}
        />
      )}
    </QuestionCard>
  )
}

export function AliasOffer({ lesson }: { lesson: NewAlias }): ReactNode {
  const { change } = useDraftHandle()
  const { key, alias, offer } = lesson
  const handleDone = (): unknown => change((draft) => dismiss(draft, key))
  const teach = useTeachAlias({
    onDone: () => {
      showToast(t("wizard.remembered"))
      handleDone()
    },
  })
  const onPress = (): void => teach.run({ product_id: offer.product_id, alias })
  return (
    <QuestionCard
      title={t("wizard.rememberAs", { label: labelOf(offer) })}
      quote={alias}
      replies={[{ label: t("wizard.remember"), onPress }]}
      dismissal={{ label: t("wizard.justOnce"), onPress: handleDone }}
    />
  )
}
