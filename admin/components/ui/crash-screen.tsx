import type { ErrorBoundaryProps } from "expo-router"
import type { ReactNode } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n"
import { EmptyState } from "./states"

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View role="main" className="flex-1 bg-page">
      <EmptyState
        icon="alert-circle-outline"
        title={t("common.wentWrong")}
        caption={error.message}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </View>
  )
}
