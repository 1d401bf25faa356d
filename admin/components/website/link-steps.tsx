import { PLUGIN_PATH } from "@chat-orders/common/schemas/website"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button, IconButton } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { SectionCard } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { copyText } from "@/lib/clipboard"
import { t } from "@/lib/i18n"
import { openOutside } from "@/lib/open-outside"
import { serverAddress, serverUrl } from "@/services/server-address"

type StepProps = { number: number; text: string; children?: ReactNode }

function Step({ number, text, children }: StepProps): ReactNode {
  return (
    <View className="flex-row gap-3 py-1">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-action-tint">
        <Text variant="caption" weight="bold" tone="action">
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-2">
        <Text>{text}</Text>
        {children}
      </View>
    </View>
  )
}

export function LinkSteps({
  publicUrl,
}: {
  publicUrl: string | null
}): ReactNode {
  const address = publicUrl ?? serverAddress()
  const copied = t("settings.copiedForSite")
  return (
    <SectionCard title={t("settings.linkTitle")}>
      <Step number={1} text={t("settings.getPlugin")}>
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            look="soft"
            icon="download-outline"
            label={t("settings.download")}
            onPress={() => openOutside(serverUrl(PLUGIN_PATH))}
          />
          <Button
            compact
            look="plain"
            icon="link-outline"
            label={t("settings.copyPluginLink")}
            onPress={() => copyText(address + PLUGIN_PATH, copied)}
          />
        </View>
      </Step>
      <Step number={2} text={t("settings.installPlugin")} />
      <Step number={3} text={t("settings.enterAddress")}>
        <View className="flex-row items-center rounded-lg bg-inset pl-3">
          <Text selectable className="flex-1 py-2">
            {address}
          </Text>
          <IconButton
            icon="copy-outline"
            label={t("settings.copyServerAddress")}
            onPress={() => copyText(address, copied)}
          />
        </View>
      </Step>
      {!publicUrl && <Notice message={t("settings.noPublicUrl")} />}
    </SectionCard>
  )
}
