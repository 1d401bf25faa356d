import { addressLines } from "@chat-orders/common/rules/address"
import { lineTotal, type Totals } from "@chat-orders/common/rules/totals"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Icon, type IconName } from "@/components/ui/icon"
import { SectionCard } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { TotalsTable } from "@/components/ui/totals-table"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { isShort } from "@/store/cart"
import { useDraft } from "@/store/current-draft"
import { detailsOf } from "@/store/details"
import type { Step } from "@/store/draft"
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

export function ItemsCard({ totals }: { totals: Totals }): ReactNode {
  const { money } = useDisplay()
  const lines = useDraft((draft) => draft.lines)
  return (
    <StepCard step="products">
      {lines.map((line) => (
        <View key={line.product_id} className="flex-row items-center gap-3">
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
          </View>
        </View>
      ))}
      <View className="border-t border-inset pt-3">
        <TotalsTable totals={totals} />
      </View>
    </StepCard>
  )
}

type FactProps = { icon: IconName; lines: (string | null | undefined)[] }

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
  const details = useDraft(detailsOf)
  const country = useDraft((draft) => draft.country)
  const source = useDraft((draft) => draft.source)
  const { name, phone, email, recipient_name, recipient_phone } = details
  const [street, ...place] = addressLines(details, country)
  const channel = source && t(`common.${source}`)
  return (
    <StepCard step="customer">
      <Fact
        icon="person-outline"
        lines={[name, [phone, channel].filter(Boolean).join(" · "), email]}
      />
      <Fact icon="location-outline" lines={[street, place.join(" ")]} />
      {Boolean(recipient_name + recipient_phone) && (
        <Fact icon="gift-outline" lines={[recipient_name, recipient_phone]} />
      )}
    </StepCard>
  )
}

export function MethodsCard(): ReactNode {
  const delivery = useDraft((draft) => draft.delivery?.label)
  const payment = useDraft((draft) => draft.payment?.label)
  return (
    <StepCard step="methods">
      <Fact icon="cube-outline" lines={[delivery]} />
      <Fact icon="card-outline" lines={[payment]} />
    </StepCard>
  )
}
