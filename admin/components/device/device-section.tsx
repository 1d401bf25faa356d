import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { SectionCard, SettingsRow } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { Loaded } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { copyText } from "@/lib/clipboard"
import { t } from "@/lib/i18n"
import { useInstalling } from "@/lib/installing"
import { writePreference } from "@/lib/preferences"
import { useProfile } from "@/providers/member"
import { useAppLink } from "@/queries/members"
import { chime, isSoundOn } from "@/queries/slip-chime"
import { LanguageChoice } from "./language-choice"

function AppLinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { server } = useProfile()
  const link = useAppLink()
  return (
    <Sheet title={t("device.another")} onClose={onClose}>
      {!server.has_public_url && <Notice message={t("device.localOnly")} />}
      <Text tone="body">{t("device.anotherSteps")}</Text>
      <Loaded query={link}>
        {({ url, qr }) => (
          <>
            <View className="items-center">
              <Image
                accessibilityLabel="QR"
                source={{ uri: qr }}
                style={{ width: 240, height: 240 }}
              />
              <Text selectable variant="caption" className="max-w-full">
                {url.split("?")[0]}
              </Text>
            </View>
            <Button
              look="soft"
              icon="copy-outline"
              label={t("device.copyAddress")}
              onPress={() => copyText(url, t("device.addressCopied"))}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  )
}

/** The part of Settings that every member has. */
export function DeviceSection(): ReactNode {
  const install = useInstalling((state) => state.install)
  const [sound, setSound] = useState(isSoundOn)
  const [linking, setLinking] = useState(false)

  function handleSound(on: boolean): void {
    writePreference("sound", on ? "on" : "off")
    setSound(on)
    chime()
  }

  return (
    <>
      <SectionCard ruled title={t("device.title")}>
        <View>
          <SettingsRow icon="language-outline" title={t("device.language")} />
          <LanguageChoice className="-mt-4 pb-2 pl-[68px]" />
        </View>
        <SettingsRow
          icon="volume-medium-outline"
          title={t("device.sound")}
          caption={t("device.soundCaption")}
          toggle={{ on: sound, onChange: handleSound }}
        />
        {install && (
          <SettingsRow
            icon="download-outline"
            title={t("device.install")}
            caption={t("device.installCaption")}
            onPress={install}
          />
        )}
        <SettingsRow
          icon="qr-code-outline"
          title={t("device.another")}
          caption={t("device.anotherCaption")}
          onPress={() => setLinking(true)}
        />
      </SectionCard>
      {linking && <AppLinkSheet onClose={() => setLinking(false)} />}
    </>
  )
}
