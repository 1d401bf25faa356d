import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { serverUrl } from "@/services/server-address"
import { Icon } from "./icon"

type ThumbnailProps = { url: string | null | undefined; size?: number }

/** A product's or shop's picture. It is decoration: the name stands beside it. */
export function Thumbnail({ url, size = 64 }: ThumbnailProps): ReactNode {
  const [brokenUrl, setBrokenUrl] = useState<string>()
  const square = { width: size, height: size }
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg bg-inset"
      style={square}
    >
      {url && url !== brokenUrl ? (
        <Image
          source={serverUrl(url)}
          recyclingKey={url}
          style={square}
          onError={() => setBrokenUrl(url)}
        />
      ) : (
        <Icon name="image-outline" size={size * 0.4} tone="outline" />
      )}
    </View>
  )
}
