import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useIsFocused, useNavigation } from "@react-navigation/native"
import { createContext, type ReactNode, use, useState } from "react"
import { Platform, type ScrollViewProps, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { t } from "@/lib/i18n"
import { useProfile } from "@/providers/member"
import { useOnline } from "@/providers/online"
import { IconButton } from "./button"
import { Icon } from "./icon"
import { FormScroll, RidesKeyboard } from "./keyboard"
import { Text } from "./text"

const COLUMN = "w-full max-w-column self-center"

/** The header never scrolls away, so large text must leave room under it. */
const HEADER_GROWTH = 1.3

const FooterHeight = createContext(0)

/** For a list with fields in its rows, which a phone's keyboard would cover. */
export function ListScroll(props: ScrollViewProps): ReactNode {
  return <FormScroll footerHeight={use(FooterHeight)} {...props} />
}

function OfflineBanner(): ReactNode {
  if (useOnline()) return null
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-body py-1"
    >
      <Icon name="cloud-offline-outline" size={16} tone="card" />
      <Text variant="caption" weight="medium" tone="card">
        {t("common.offline")}
      </Text>
    </View>
  )
}

type ScreenProps = {
  title: string
  /** A tab with none names the shop and the member. */
  subtitle?: string
  /** Replaces what the back arrow does. A tab has no arrow. */
  onBack?: () => void
  /** At the right of the title. */
  actions?: ReactNode
  /** Fixed under the title, inside the white header. */
  underTitle?: ReactNode
  /** Fixed at the bottom, and above the keyboard when that is open. */
  footer?: ReactNode
  /**
   * `padded` scrolls, with gutters and gaps of 16. `bands` scrolls edge to edge.
   * `fixed` does not scroll, for content that is a list.
   */
  layout?: "padded" | "bands" | "fixed"
  children: ReactNode
}

/** The frame of every signed-in screen. */
export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  underTitle,
  footer,
  layout = "padded",
  children,
}: ScreenProps): ReactNode {
  const navigation = useNavigation()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const isTab = use(BottomTabBarHeightContext) !== undefined
  const [footerHeight, setFooterHeight] = useState(0)
  // On the web a covered tab stays in the page, where the Tab key would reach it.
  const covered = !useIsFocused() && isTab && Platform.OS === "web"
  const homeBar = isTab ? 0 : bottom
  const { shop, member } = useProfile()

  return (
    <View
      role="main"
      className={`flex-1 bg-page ${covered ? "web:invisible" : ""}`}
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <View
        className="border-b border-rule bg-card"
        style={{ paddingTop: top }}
      >
        <View className={COLUMN}>
          <View
            className={`min-h-[60px] flex-row items-center gap-1 py-2 pr-3 ${isTab ? "pl-4" : "pl-1"}`}
          >
            {!isTab && (
              <IconButton
                icon="arrow-back"
                label={t("common.back")}
                onPress={onBack ?? navigation.goBack}
              />
            )}
            <View className="flex-1">
              <Text
                variant={isTab ? "title" : "sheetTitle"}
                heading={1}
                numberOfLines={2}
                maxFontSizeMultiplier={HEADER_GROWTH}
              >
                {title}
              </Text>
              {Boolean(subtitle || isTab) && (
                <Text
                  variant="caption"
                  numberOfLines={2}
                  maxFontSizeMultiplier={HEADER_GROWTH}
                >
                  {subtitle || `${shop.name} · ${member.name}`}
                </Text>
              )}
            </View>
            {actions}
          </View>
          {underTitle}
        </View>
      </View>
      <OfflineBanner />
      {layout === "fixed" ? (
        <View
          className={`flex-1 ${COLUMN}`}
          style={{ paddingBottom: footer ? 0 : homeBar }}
        >
          <FooterHeight value={footerHeight}>{children}</FooterHeight>
        </View>
      ) : (
        <FormScroll
          footerHeight={footer ? footerHeight : 0}
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: footer ? 0 : homeBar,
          }}
        >
          <View
            className={`grow gap-4 ${COLUMN} ${layout === "padded" ? "p-4" : "pb-4 md:pt-4"}`}
          >
            {children}
          </View>
        </FormScroll>
      )}
      {footer && (
        <RidesKeyboard>
          <View
            className="border-t border-rule bg-card"
            style={{ paddingBottom: homeBar }}
          >
            <View
              className={`gap-3 px-4 py-3 ${COLUMN}`}
              onLayout={(event) =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
            >
              {footer}
            </View>
          </View>
        </RidesKeyboard>
      )}
    </View>
  )
}
