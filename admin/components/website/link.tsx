import { PLUGIN_PATH, type Website } from "@chat-orders/common/schemas/website"
import { type ReactNode, useState } from "react"
import { finishing } from "@/components/forms/form-frames"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { Notice } from "@/components/ui/notice"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import { openOutside } from "@/lib/open-outside"
import { useDisplay } from "@/providers/member"
import { useUnlink, useWebsite } from "@/queries/website"
import { serverUrl } from "@/services/server-address"

const DAY_MS = 24 * 3600 * 1000

function isSilent({ last_called_at }: Website): boolean {
  return Date.now() - Date.parse(last_called_at) > DAY_MS
}

function mostPressing(website: Website): string | undefined {
  if (website.short_sales.length > 0) {
    return `${t("settings.shortSales")} (${website.short_sales.length})`
  }
  if (isSilent(website)) return t("settings.siteSilent")
  if (website.problem_count === 0) return undefined
  return `${t("settings.itemsToCheck")} (${website.problem_count})`
}

/** The way in from Settings, which says when the link needs the owner. */
export function WebsiteRow(): ReactNode {
  const navigation = useStack()
  const website = useWebsite().data?.website
  const pressing = website && mostPressing(website)
  return (
    <SettingsRow
      icon={pressing ? "alert-circle-outline" : "globe-outline"}
      title={t("settings.website")}
      caption={pressing ?? website?.address ?? t("settings.keysCaption")}
      onPress={() => navigation.navigate("StorefrontKeys")}
    />
  )
}

export function LinkCard({ website }: { website: Website }): ReactNode {
  const { moment } = useDisplay()
  const facts = [
    t("settings.linkedProducts", { count: website.linked_count }),
    t("settings.lastCalled", { moment: moment(website.last_called_at) }),
  ]
  return (
    <>
      <SectionCard ruled>
        <SettingsRow
          icon="globe-outline"
          title={website.address}
          caption={facts.join("\n")}
        />
      </SectionCard>
      {isSilent(website) && <Notice message={t("settings.siteSilentAdvice")} />}
    </>
  )
}

export function RareActions({ website }: { website: Website }): ReactNode {
  const [unlinking, setUnlinking] = useState(false)
  const handleClose = (): void => setUnlinking(false)
  const unlink = useUnlink({
    inline: true,
    onDone: finishing(handleClose, t("settings.unlinked")),
  })
  return (
    <>
      <SectionCard ruled>
        <SettingsRow
          icon="download-outline"
          title={t("settings.plugin")}
          onPress={() => openOutside(serverUrl(PLUGIN_PATH))}
        />
        <SettingsRow
          danger
          icon="unlink-outline"
          title={t("settings.unlink")}
          onPress={() => setUnlinking(true)}
        />
      </SectionCard>
      {unlinking && (
        <RemovalSheet
          title={t("settings.unlinkQuestion", { name: website.address })}
          message={t("settings.unlinkWarning")}
          confirmLabel={t("settings.unlink")}
          write={unlink}
          id={website.address}
          onClose={handleClose}
        />
      )}
    </>
  )
}
