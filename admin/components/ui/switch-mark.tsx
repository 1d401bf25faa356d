import { palette } from "@chat-orders/common/look/palette"
import type { ReactNode } from "react"
import { Switch, View } from "react-native"

/** Only the picture of a switch: the control around it takes the press. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor={palette.card}
        trackColor={{ true: palette.action, false: palette.outline }}
      />
    </View>
  )
}
