import { addressLines } from "@chat-orders/common/rules/address"
import { lineTotal, type Totals } from "@chat-orders/common/rules/totals"
import { balanceRows, itemLabel } from "@chat-orders/common/words/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Icon, type IconName } from "@/components/ui/icon"
import { SectionCard } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { RuledRows, TotalsTable } from "@/components/ui/totals-table"
import { language, t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { isShort, lineFor } from "@/store/cart"
import { useDraft } from "@/store/current-draft"
import { detailsOf, needsAddress, personOf } from "@/store/details"
import type { Step } from "@/store/draft"
import { type MethodKind, methodKinds } from "@/store/methods"
import { useMethodOptions } from "./draft-watch"
import { LineOrigin } from "./line-origin"
import { useStepNavigation } from "./navigation"

function StepCard({
  step,
  children,
}: {
  step: Step
  children: ReactNode
}): ReactNode {
  const { returnTo } = useStepNavigation()
  const title = t(`wizard.${step}`)
  return (
    <SectionCard
      title={title}
      action={
        <Button
          compact
          look="plain"
          label={t("wizard.change")}
          spokenLabel={`${t("wizard.change")}: ${title}`}
          onPress={() => returnTo(step)}
          className="-mr-3"
        />
      }
    >
      {children}
    </SectionCard>
  )
}

/** What an edit leaves to pay, or to give back, of an order that is part paid. */
function Balance({ totals }: { totals: Totals }): ReactNode {
  const { money } = useDisplay()
  const lines = useDraft((draft) => draft.lines)
  const paid_minor = useDraft((draft) => draft.agreed?.paid_minor ?? 0)
  if (paid_minor === 0) return null
  const rows = balanceRows(
    {
      ...totals,
      status: "awaiting_payment",
      lines: lines.map((line) => ({ ...line, returned_qty: 0 })),
      paid_minor,
      written_off_minor: 0,
    },
    language,
  )
  return (
    <View className="gap-1 pt-1">
      <RuledRows rows={rows} />
      {paid_minor >= totals.total_minor && (
        <Text variant="caption" tone="success">
          {t("wizard.becomesPaid", { paid: money(paid_minor) })}
        </Text>
      )}
    </View>
  )
}

function RemovedLines(): ReactNode {
  const removed = useDraft(
    (draft) =>
      draft.agreed?.lines.filter((line) => !lineFor(draft, line.product_id)) ??
      [],
  )
  return removed.map(({ product_id, name, variant, qty }) => (
    <Text key={product_id} variant="caption" weight="medium" tone="notice">
      {t("wizard.removedLine", { label: itemLabel(name, variant), qty })}
    </Text>
  ))
}

export function ItemsCard({ totals }: { totals: Totals }): ReactNode {
  const { money } = useDisplay()
  const lines = useDraft((draft) => draft.lines)
  return (
    <StepCard step="products">
      {lines.map((line) => (
        <View key={line.product_id} className="flex-row items-start gap-3">
          <Thumbnail url={line.image_url} size={48} />
          <View className="flex-1">
            <Text variant="row">{line.name}</Text>
            {line.variant !== null && (
              <Text variant="caption">{line.variant}</Text>
            )}
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="caption" tone={isShort(line) ? "danger" : "muted"}>
                {line.qty} × {money(line.unit_price_minor)}
              </Text>
              <Text variant="row">{money(lineTotal(line))}</Text>
            </View>
            <LineOrigin productId={line.product_id} />
          </View>
        </View>
      ))}
      <RemovedLines />
      <View className="border-t border-inset pt-3">
        <TotalsTable totals={totals} />
        <Balance totals={totals} />
      </View>
    </StepCard>
  )
}

type FactProps = {
  icon: IconName
  lines: (string | false | null | undefined)[]
}

function Fact({ icon, lines }: FactProps): ReactNode {
  const [first = t("wizard.notChosen"), ...rest] = lines.filter(Boolean)
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon name={icon} />
      </View>
      <View className="flex-1">
        <Text>{first}</Text>
        {rest.map((line, index) => (
          <Text key={index} variant="caption">
            {line}
          </Text>
        ))}
      </View>
    </View>
  )
}

export function CustomerCard(): ReactNode {
  const draft = useDraft((whole) => whole)
  const { country, source, details_later, agreed } = draft
  const details = detailsOf(draft)
  const { name, phone, email, recipient_name, recipient_phone } = details
  const [street, ...place] = addressLines(details, country)
  const about = [
    phone,
    source && t(`common.${source}`),
    !agreed && personOf(draft) && t("wizard.returning"),
  ]
  const sent = needsAddress(draft)
  return (
    <StepCard step="customer">
      <Fact
        icon="person-outline"
        lines={[name, about.filter(Boolean).join(" · "), email]}
      />
      {details_later && (
        <Fact
          icon="link-outline"
          lines={[t("wizard.detailsLater"), t("wizard.laterHint")]}
        />
      )}
      {sent && (
        <Fact icon="location-outline" lines={[street, place.join(" ")]} />
      )}
      {sent && Boolean(recipient_name + recipient_phone) && (
        <Fact
          icon="gift-outline"
          lines={[
            t("wizard.recipientIs", { name: recipient_name || name }),
            recipient_phone,
          ]}
        />
      )}
    </StepCard>
  )
}

const METHOD_ICONS = {
  delivery: { usual: "cube-outline", inPerson: "storefront-outline" },
  payment: { usual: "card-outline", inPerson: "cash-outline" },
} as const

function MethodFact({ kind }: { kind: MethodKind }): ReactNode {
  const method = useDraft((draft) => draft[kind])
  const askedId = useDraft((draft) => draft.heard?.[`${kind}_method_id`])
  const asked = useMethodOptions()?.[kind].find(({ id }) => id === askedId)
  const remark =
    asked &&
    (asked.id === method?.id
      ? t("wizard.asAsked")
      : t("wizard.chatAsks", { label: asked.label }))
  return (
    <Fact
      icon={METHOD_ICONS[kind][method?.in_person ? "inPerson" : "usual"]}
      lines={[method?.label ?? t("wizard.notChosen"), remark]}
    />
  )
}

export function MethodsCard(): ReactNode {
  return (
    <StepCard step="methods">
      {methodKinds.map((kind) => (
        <MethodFact key={kind} kind={kind} />
      ))}
    </StepCard>
  )
}
