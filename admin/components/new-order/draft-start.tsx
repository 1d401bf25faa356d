import { canMove } from "@chat-orders/common/rules/order-moves"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useEffect, useState } from "react"
import { Screen } from "@/components/ui/screen"
import { EmptyState, Unloaded } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import { randomKey } from "@/lib/random-key"
import { useProfile } from "@/providers/member"
import { useEditableOrder } from "@/queries/editable-order"
import { reopenOrder } from "@/store/checkout"
import { blankDraft, type Draft } from "@/store/draft"
import { keptDrafts, putDraft, useDrafts } from "@/store/drafts"

/** Writes the draft's id into the route, so that a reload comes back to it. */
function Enter({ draft }: { draft: Draft }): null {
  const navigation = useNavigation()
  const [entered] = useState(draft)
  useEffect(() => {
    void putDraft(entered)
    navigation.setParams({ draft: entered.id })
  }, [entered, navigation])
  return null
}

function Reopen({ id, blank }: { id: string; blank: Draft }): ReactNode {
  const navigation = useStack()
  const { currency } = useProfile().shop
  const query = useEditableOrder(id)
  const order = query.data?.order
  if (query.data && order && canMove(order, "edited")) {
    return <Enter draft={reopenOrder(blank, query.data, currency)} />
  }
  return (
    <Screen title={t("wizard.editTitle")}>
      {order ? (
        <EmptyState
          icon="lock-closed-outline"
          title={t("wizard.notEditable", { number: String(order.number) })}
          action={{
            label: t("wizard.openOrder"),
            onPress: () => navigation.popTo("Order", { id }),
          }}
        />
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  )
}

/** Starts an empty draft, or with `edit` one that holds that order. */
export function DraftStart({ edit }: { edit?: string }): ReactNode {
  const { member, shop } = useProfile()
  const [blank] = useState(() =>
    blankDraft(randomKey(), member.id, shop.country),
  )
  if (!edit) return <Enter draft={blank} />
  const begun = keptDrafts(useDrafts.getState(), member.id).find(
    ({ agreed }) => agreed?.order_id === edit,
  )
  return begun ? <Enter draft={begun} /> : <Reopen id={edit} blank={blank} />
}
