import type { ReactNode } from "react"
import { type FallbackProps, getErrorMessage } from "react-error-boundary"
import { View } from "react-native"
import { t } from "@/lib/i18n"
import { EmptyState } from "./states"

export function CrashScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <View role="main" className="flex-1 bg-page">
      <EmptyState
        icon="alert-circle-outline"
        title={t("common.wentWrong")}
        caption={getErrorMessage(error)}
        action={{ label: t("common.retry"), onPress: resetErrorBoundary }}
      />
    </View>
  )
}
