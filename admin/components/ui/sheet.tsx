import { type ReactNode, useEffect, useState } from "react"
import {
  Animated,
  Easing,
  Modal,
  Platform,
  ScrollView,
  View,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { t } from "@/lib/i18n"
import { Button, IconButton } from "./button"
import { AboveKeyboard } from "./keyboard"
import { Text } from "./text"
import { ToastHost } from "./toast-host"

const RISE = 48

function Rising({ children }: { children: ReactNode }): ReactNode {
  const [translateY] = useState(() => new Animated.Value(RISE))
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    }).start()
  }, [translateY])
  return (
    <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  )
}

type SheetProps = {
  title: string
  onClose: () => void
  /** Asks before closing, since something typed would be lost. */
  dirty?: boolean
  /** Stays in view under the scrolling content. */
  footer?: ReactNode
  children?: ReactNode
}

/** Open for as long as it is rendered. iOS shows only one at a time. */
export function Sheet({
  title,
  onClose,
  dirty,
  footer,
  children,
}: SheetProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  const [asking, setAsking] = useState(false)
  const handleClose = (): void => (dirty ? setAsking(true) : onClose())

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleClose}
    >
      <AboveKeyboard>
        <View
          className="flex-1 justify-end bg-black/50 sm:justify-center"
          style={{ paddingTop: top + 24 }}
        >
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={handleClose}
          />
          <View className="w-full max-w-lg shrink self-center">
            <Rising>
              <View
                className="shrink rounded-t-xl bg-card sm:rounded-xl"
                style={{ paddingBottom: bottom + 16 }}
              >
                <View className="flex-row items-center gap-2 py-3 pl-4 pr-2">
                  <Text variant="sheetTitle" heading={2} className="flex-1">
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    label={t("common.close")}
                    onPress={handleClose}
                  />
                </View>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  className="grow-0"
                >
                  <View className="gap-4 px-4">{children}</View>
                </ScrollView>
                {asking ? (
                  <View className="gap-3 px-4 pt-4">
                    <Text role="alert" variant="row">
                      {t("common.discardQuestion")}
                    </Text>
                    <View className="flex-row gap-3">
                      <Button
                        look="outlined"
                        className="flex-1"
                        label={t("common.keepEditing")}
                        onPress={() => setAsking(false)}
                      />
                      <Button
                        look="danger"
                        className="flex-1"
                        label={t("common.discard")}
                        onPress={onClose}
                      />
                    </View>
                  </View>
                ) : (
                  footer && <View className="gap-3 px-4 pt-4">{footer}</View>
                )}
              </View>
            </Rising>
          </View>
        </View>
      </AboveKeyboard>
      <ToastHost />
    </Modal>
  )
}
