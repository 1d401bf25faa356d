import { countItems, orderTotals } from "@chat-orders/common/rules/totals"
import { totalsWords } from "@chat-orders/common/words/order"
import {
  type StaticScreenProps,
  useFocusEffect,
} from "@react-navigation/native"
import { type ReactNode, useCallback, useState } from "react"
import { View } from "react-native"
import { Catalogue } from "@/components/new-order/catalogue"
import { DraftGate } from "@/components/new-order/draft-gate"
import { DraftStart } from "@/components/new-order/draft-start"
import { useStepNavigation } from "@/components/new-order/navigation"
import { PasteButton } from "@/components/new-order/paste-button"
import { StepScreen } from "@/components/new-order/step-screen"
import { Button } from "@/components/ui/button"
import { SearchBox } from "@/components/ui/search-box"
import { Text } from "@/components/ui/text"
import { language, t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { isShort } from "@/store/cart"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { isDone } from "@/store/progress"
import { questionsOf } from "@/store/questions"

function ProductSearch(): ReactNode {
  const [search, setSearch] = useState("")
  return (
    <>
      <SearchBox
        label={t("wizard.searchProducts")}
        value={search}
        onChangeText={setSearch}
        className="mx-4 mb-2 mt-3"
      />
      {/* No pause is waited for: each key abandons the read of the last. */}
      <Catalogue search={search.trim()} />
    </>
  )
}

function CartBar(): ReactNode {
  const { advanceFrom } = useStepNavigation()
  const { money } = useDisplay()
  const lines = useDraft((draft) => draft.lines)
  const ready = useDraft((draft) => isDone(draft, "products"))
  const short = lines.some(isShort)

  return (
    <>
      <View
        accessible
        aria-live="polite"
        testID="cart-bar"
        className="flex-row flex-wrap items-center justify-end gap-x-2"
      >
        <Text
          variant="row"
          tone={short ? "danger" : "body"}
          className="shrink grow"
        >
          {short
            ? t("wizard.notEnough")
            : t("common.items", { count: countItems(lines) })}
        </Text>
        <Text variant="caption">{totalsWords.subtotal_minor[language]}</Text>
        <Text variant="total">{money(orderTotals(lines).subtotal_minor)}</Text>
      </View>
      <View className="flex-row gap-3">
        <PasteButton />
        <Button
          label={t("wizard.next")}
          disabled={!ready}
          onPress={() => advanceFrom("products")}
          className="grow"
        />
      </View>
    </>
  )
}

function Products(): ReactNode {
  const { read } = useDraftHandle()
  const reading = useDraft(
    ({ turn, heard, long_paste_end }) =>
      `${turn} ${heard?.turn} ${!long_paste_end}`,
  )
  const [recalls, setRecalls] = useState(0)
  useFocusEffect(
    useCallback(() => {
      const draft = read()
      if (draft.lines.some(isShort) || questionsOf(draft).length > 0) {
        setRecalls((n) => n + 1)
      }
    }, [read]),
  )

  return (
    <StepScreen step="products" layout="fixed" footer={<CartBar />}>
      {/* Pasted goods and lines to mend are at the top, so the list starts over. */}
      <ProductSearch key={`${reading} ${recalls}`} />
    </StepScreen>
  )
}

/** With no draft it starts one: empty, or of the order to `edit`. */
type ProductsStepProps = StaticScreenProps<
  { draft?: string; edit?: string } | undefined
>

export default function ProductsStep({ route }: ProductsStepProps): ReactNode {
  const { draft, edit } = route.params ?? {}
  return (
    <DraftGate id={draft} otherwise={<DraftStart edit={edit} />}>
      <Products />
    </DraftGate>
  )
}
