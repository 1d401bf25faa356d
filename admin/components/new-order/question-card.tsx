import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { labelOf, lineFor } from "@/store/cart"
import { useDraft } from "@/store/current-draft"
import type { Offer } from "@/store/draft"
import { stockWords } from "./product-row"

export type Reply = { label: string; onPress: () => void }

type QuestionCardProps = {
  title: string
  /** The chat's own words. */
  quote?: string
  replies?: Reply[]
  /** Leaves things as they are. */
  dismissal?: Reply
  children?: ReactNode
}

export function QuestionCard({
  title,
  quote,
  replies = [],
  dismissal,
  children,
}: QuestionCardProps): ReactNode {
  const about = quote || title
  const button = (reply: Reply, look: "outlined" | "plain"): ReactNode => (
    <Button
      key={reply.label}
      compact
      look={look}
      {...reply}
      spokenLabel={`${reply.label}: ${about}`}
      className={look === "plain" ? "-my-2.5 -mr-3" : "max-w-full"}
    />
  )
  return (
    <View
      testID="question"
      className="gap-2 rounded-lg border border-notice-rule bg-notice-tint p-3"
    >
      <View className="flex-row items-start gap-2">
        <Icon name="help-circle-outline" tone="notice" />
        <View className="flex-1">
          <Text variant="caption" weight="medium" tone="notice" heading={2}>
            {title}
          </Text>
          {Boolean(quote) && (
            <Text variant="row" numberOfLines={6}>
              {`“${quote}”`}
            </Text>
          )}
        </View>
        {dismissal && replies.length === 0 && button(dismissal, "plain")}
      </View>
      {children}
      {replies.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pl-7">
          {[...replies, ...(dismissal ? [dismissal] : [])].map((reply) =>
            button(reply, "outlined"),
          )}
        </View>
      )}
    </View>
  )
}

type OptionRowProps = {
  title: string
  caption: string
  value?: string
  leading?: ReactNode
  disabled?: boolean
  onPress: () => void
}

/** An answer that needs more room than a button has. */
export function OptionRow({
  title,
  caption,
  value,
  leading,
  disabled,
  onPress,
}: OptionRowProps): ReactNode {
  const tone = disabled ? "muted-strong" : "ink"
  return (
    <Tappable
      label={[title, caption, value].filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 rounded-lg border px-3 py-1.5 ${disabled ? "border-rule bg-inset" : "border-outline bg-card"}`}
    >
      {leading}
      <View className="flex-1">
        <Text variant="caption" weight="semibold" tone={tone}>
          {title}
        </Text>
        <Text variant="caption" tone="muted-strong" numberOfLines={2}>
          {caption}
        </Text>
      </View>
      {value !== undefined && (
        <Text variant="caption" weight="semibold" tone={tone}>
          {value}
        </Text>
      )}
    </Tappable>
  )
}

type CandidateProps = {
  offer: Offer
  qty: number
  onPick: (offer: Offer) => void
}

/** A pick adds `qty`, so a product that is in the cart says what that comes to. */
export function Candidate({ offer, qty, onPick }: CandidateProps): ReactNode {
  const { money } = useDisplay()
  const had = useDraft((draft) => lineFor(draft, offer.product_id)?.qty)
  const makes = had ? ` · ${t("wizard.makes", { qty: had + qty })}` : ""
  return (
    <OptionRow
      title={labelOf(offer)}
      caption={stockWords(offer) + makes}
      value={money(offer.unit_price_minor)}
      leading={<Thumbnail url={offer.image_url} size={40} />}
      disabled={offer.available === 0}
      onPress={() => onPick(offer)}
    />
  )
}
