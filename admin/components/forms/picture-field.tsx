import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { WriteNotice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { Thumbnail } from "@/components/ui/thumbnail"
import { pickPicture } from "@/lib/files"
import { t } from "@/lib/i18n"
import { useStorePicture } from "@/queries/shop"

type PictureFieldProps = {
  label: string
  url: string | null | undefined
  onChange: (url: string | null) => void
}

/** Uploads as soon as a picture is chosen; the form then saves its address. */
export function PictureField({
  label,
  url,
  onChange,
}: PictureFieldProps): ReactNode {
  const upload = useStorePicture({
    inline: true,
    onDone: (picture) => onChange(picture.url),
  })

  async function handleChoose(): Promise<void> {
    const file = await pickPicture({ keepTransparency: true })
    if (file) upload.run(file)
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4">
        <Thumbnail url={url} size={80} />
        <View className="flex-1 gap-1">
          <Text variant="caption" weight="medium" tone="body">
            {label}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            <Button
              compact
              look="soft"
              label={t("settings.choosePicture")}
              busy={upload.pending}
              onPress={handleChoose}
            />
            {Boolean(url) && (
              <Button
                compact
                look="plain"
                label={t("settings.removePicture")}
                onPress={() => onChange(null)}
              />
            )}
          </View>
        </View>
      </View>
      <WriteNotice write={upload} />
    </View>
  )
}
