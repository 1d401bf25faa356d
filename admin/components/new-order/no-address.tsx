// The two ways for an order to do without an address.
import type { ReactNode } from "react"
import { Chip, ChoiceGroup } from "@/components/ui/choices"
import { Notice } from "@/components/ui/notice"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { t } from "@/lib/i18n"
import { useOrderOverview } from "@/queries/orders"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { pick, usualMethod } from "@/store/methods"
import { useMethodOptions } from "./draft-watch"

export function DetailsLater({
  onChoose,
}: {
  onChoose: () => void
}): ReactNode {
  const { change } = useDraftHandle()
  const chosen = useDraft((draft) => draft.details_later)
  const given = useDraft(({ agreed, heard }) =>
    Boolean(
      (agreed?.address ?? heard?.address.postcode) &&
      (agreed?.customer.phone ?? heard?.contact.phone),
    ),
  )
  if (chosen) {
    return (
      <Notice
        kind="info"
        icon="link-outline"
        message={t("wizard.laterChosen")}
        action={{
          label: t("wizard.enterNow"),
          onPress: () =>
            change((draft) => ({ ...draft, details_later: false })),
        }}
      />
    )
  }
  if (given) return null
  return (
    <SectionCard ruled>
      <SettingsRow
        icon="link-outline"
        title={t("wizard.detailsLater")}
        caption={t("wizard.laterHint")}
        onPress={onChoose}
      />
    </SectionCard>
  )
}

/** The method is step 3's, but whether it needs an address matters on step 2. */
export function PickupChoice(): ReactNode {
  const { change } = useDraftHandle()
  const options = useMethodOptions()?.delivery ?? []
  const membersLast = useOrderOverview().data?.last_choices
  const picksUp = useDraft((draft) => Boolean(draft.delivery?.in_person))
  const pickup = options.find(({ in_person }) => in_person) ?? null
  const sent = options.filter(({ in_person }) => !in_person)
  if (!pickup || sent.length === 0) return null

  function handleSwitch(): void {
    void change((draft) =>
      pick(
        draft,
        "delivery",
        picksUp ? usualMethod(draft, "delivery", sent, membersLast) : pickup,
      ),
    )
  }

  return (
    <ChoiceGroup
      label={t("wizard.handover")}
      className="-my-1 flex-row flex-wrap gap-x-2"
    >
      {[false, true].map((inPerson) => (
        <Chip
          key={String(inPerson)}
          label={t(inPerson ? "wizard.picksUp" : "wizard.sendIt")}
          chosen={inPerson === picksUp}
          onPress={() => inPerson !== picksUp && handleSwitch()}
        />
      ))}
    </ChoiceGroup>
  )
}
