import { Image } from "expo-image"
import type { ReactNode } from "react"
import { PixelRatio, View } from "react-native"
import { usePrivatePicture } from "@/queries/pictures"
import { Icon } from "./icon"
import { Spinner } from "./states"

type PrivatePictureProps = {
  path: string
  label: string
  width: number
  height: number
  /** Resizes it to the box first, so that a preview holds little memory. */
  shrink?: boolean
}

/** A picture that needs the member's token. It is never cached on disk. */
export function PrivatePicture({
  path,
  label,
  width,
  height,
  shrink,
}: PrivatePictureProps): ReactNode {
  const edge = PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height))
  const picture = usePrivatePicture(path, shrink ? edge : undefined)
  if (picture.data) {
    return (
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri: picture.data }}
        contentFit="contain"
        cachePolicy="none"
        style={{ width, height }}
      />
    )
  }
  return (
    <View className="items-center justify-center" style={{ width, height }}>
      {picture.isFetching ? (
        <Spinner className="" />
      ) : (
        <Icon name="cloud-offline-outline" size={32} />
      )}
    </View>
  )
}
