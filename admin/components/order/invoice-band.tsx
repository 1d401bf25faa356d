import { amountAsked } from "@chat-orders/common/rules/order-status"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Notice } from "@/components/ui/notice"
import { Tappable } from "@/components/ui/tappable"
import { Text } from "@/components/ui/text"
import { chatReply } from "@/lib/chat-reply"
import { copyText } from "@/lib/clipboard"
import { t } from "@/lib/i18n"
import { openOutside } from "@/lib/open-outside"
import { shareLink } from "@/lib/share-link"
import { useProfile } from "@/providers/member"
import { useSharePicture } from "@/queries/pictures"
import { ActionButton, type ActionProps } from "./actions"
import { Band, TILE } from "./band"
import { EmailRow } from "./email-row"
import { mainAction } from "./main-action"

export function InvoiceBand({ order, onAction }: ActionProps): ReactNode {
  const { shop, server } = useProfile()
  const shareQr = useSharePicture(`promptpay-${order.number}.png`)
  const { invoice_url, promptpay_qr_url } = order

  return (
    <Band title={t("order.invoiceLink")}>
      <Tappable
        label={`${t("order.openInvoice")}, ${invoice_url}`}
        onPress={() => openOutside(invoice_url)}
        className="flex-row items-center gap-2 rounded-lg bg-inset px-3"
      >
        <Text
          variant="caption"
          tone="action"
          numberOfLines={1}
          className="flex-1"
        >
          {invoice_url}
        </Text>
        <Icon name="open-outline" size={18} tone="action" />
      </Tappable>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          look={mainAction(order) === "copyLink" ? "filled" : "soft"}
          icon="link-outline"
          label={t("order.copyLink")}
          onPress={() => copyText(invoice_url, t("order.linkCopied"))}
          className={TILE}
        />
        {order.status !== "cancelled" && (
          <Button
            compact
            look="soft"
            icon="chatbubble-outline"
            label={t("order.copyMessage")}
            onPress={() =>
              copyText(chatReply(order, shop), t("order.messageCopied"))
            }
            className={TILE}
          />
        )}
        <Button
          compact
          look="outlined"
          icon="share-outline"
          label={t("order.share")}
          onPress={() => shareLink(invoice_url)}
          className={TILE}
        />
        {promptpay_qr_url && (
          <Button
            compact
            look="outlined"
            icon="qr-code-outline"
            label={t("order.shareQr")}
            busy={shareQr.pending}
            onPress={() => shareQr.run(promptpay_qr_url)}
            className={TILE}
          />
        )}
      </View>
      {amountAsked(order) > 0 && order.payment_kind === "bank_transfer" && (
        <ActionButton
          compact
          look="outlined"
          name="enterSlip"
          className="-mt-1"
          {...{ order, onAction }}
        />
      )}
      {!server.has_public_url && <Notice message={t("order.localLink")} />}
      <EmailRow order={order} />
    </Band>
  )
}
