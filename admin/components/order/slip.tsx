import { type ReactNode, useState } from "react"
import { Modal, ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { PrivatePicture } from "@/components/ui/private-picture"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"

const PREVIEW = { width: 128, height: 176 }
const BAR_HEIGHT = 56
const ZOOM = 2

type SlipViewerProps = { path: string; onClose: () => void }

function SlipViewer({ path, onClose }: SlipViewerProps): ReactNode {
  const { width, height } = useWindowDimensions()
  const { top, bottom } = useSafeAreaInsets()
  const [zoomed, setZoomed] = useState(false)
  const scale = zoomed ? ZOOM : 1

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("order.slip")}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-inset"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View
          className="flex-row items-center gap-1 pl-4 pr-2"
          style={{ height: BAR_HEIGHT }}
        >
          <Text variant="cardTitle" heading={2} className="flex-1">
            {t("order.slip")}
          </Text>
          <IconButton
            icon={zoomed ? "contract-outline" : "expand-outline"}
            label={t(zoomed ? "order.zoomOut" : "order.zoomIn")}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton
            icon="close"
            label={t("common.close")}
            onPress={onClose}
          />
        </View>
        <ScrollView tabIndex={0} maximumZoomScale={4}>
          <ScrollView horizontal tabIndex={0}>
            <PrivatePicture
              path={path}
              label={t("order.slip")}
              width={width * scale}
              height={(height - top - bottom - BAR_HEIGHT) * scale}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Modal>
  )
}

function Preview({ path }: { path: string }): ReactNode {
  return (
    <PrivatePicture shrink path={path} label={t("order.slip")} {...PREVIEW} />
  )
}

/** Fetches and shrinks a slip out of sight, so that its preview is ready. */
export function SlipAhead({ path }: { path: string }): ReactNode {
  return (
    <View aria-hidden className="hidden">
      <Preview path={path} />
    </View>
  )
}

/** A slip's preview, which opens it at full size. */
export function Slip({ path }: { path: string | null }): ReactNode {
  const [enlarged, setEnlarged] = useState(false)
  if (!path) {
    return (
      <View
        className="items-center justify-center gap-1 rounded-lg bg-inset"
        style={PREVIEW}
      >
        <Icon name="document-outline" size={28} />
        <Text variant="badge" tone="muted-strong">
          {t("order.noSlip")}
        </Text>
      </View>
    )
  }
  return (
    <>
      <Tappable
        label={t("order.enlargeSlip")}
        onPress={() => setEnlarged(true)}
        className="self-start overflow-hidden rounded-lg border border-rule bg-inset"
      >
        <Preview path={path} />
        <View className="absolute bottom-1 right-1 rounded-full bg-black/60 p-1.5">
          <Icon name="expand-outline" size={14} tone="card" />
        </View>
      </Tappable>
      {enlarged && (
        <SlipViewer path={path} onClose={() => setEnlarged(false)} />
      )}
    </>
  )
}
