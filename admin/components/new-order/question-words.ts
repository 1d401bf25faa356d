// The questions that a sentence and a few buttons settle.
import { limits } from "@chat-orders/common/rules/limits"
import { t } from "@/lib/i18n"
import { chooseName, overrule, typeDetails, yieldToChat } from "@/store/buyer"
import { labelOf, setQuantity, uncount } from "@/store/cart"
import type { DraftRule } from "@/store/draft"
import { addPaste } from "@/store/paste"
import { dismiss, type Question } from "@/store/questions"

export type Option = { label: string; rule: DraftRule }

type Worded = { title: string; options?: Option[]; dismissal: Option }

type Plain = Exclude<Question, { kind: "who_is_shop" | "choice" | "unread" }>

function shortWords({
  offer,
  wanted,
  qty,
}: Extract<Question, { kind: "short" }>): string {
  const label = labelOf(offer)
  if (qty > 0) return t("wizard.capped", { label, wanted, qty })
  return offer.available > 0
    ? t("wizard.leftOut", { label, wanted })
    : t("wizard.soldOut", { label })
}

export function worded(
  question: Plain,
  money: (minor: number) => string,
): Worded {
  const leave: DraftRule = (draft) => dismiss(draft, question.key)
  const dismissal = { label: t("wizard.seen"), rule: leave }
  switch (question.kind) {
    case "too_long":
      return {
        title: t("wizard.tooLong", { most: limits.chatTextLength }),
        options: [
          {
            label: t("wizard.readEnd"),
            rule: (draft) => addPaste(draft, question.end),
          },
        ],
        dismissal: {
          label: t("common.cancel"),
          rule: (draft) => ({ ...draft, long_paste_end: null }),
        },
      }
    case "short":
      return { title: shortWords(question), dismissal }
    case "kept":
    case "recap": {
      const { kind, offer, wanted, qty } = question
      const take: DraftRule = (draft) =>
        kind === "kept"
          ? uncount(draft, [offer.product_id])
          : setQuantity(leave(draft), offer, wanted)
      return {
        title: t(`wizard.${kind}`, { label: labelOf(offer), wanted, qty }),
        options: [{ label: t("wizard.makeIt", { wanted }), rule: take }],
        dismissal: {
          label: t("wizard.keepCount", { qty }),
          rule:
            kind === "kept" ? (draft) => setQuantity(draft, offer, qty) : leave,
        },
      }
    }
    case "total": {
      const stated = money(question.stated_minor)
      const read = money(question.subtotal_minor)
      return { title: t("wizard.otherTotal", { stated, read }), dismissal }
    }
    case "truncated":
      return { title: t("wizard.truncated"), dismissal }
    case "method_not_offered":
      return { title: t(`wizard.lacks_${question.method}`), dismissal }
    case "postcode_corrected": {
      const { postcode } = question
      return { title: t("wizard.postcodeCorrected", { postcode }), dismissal }
    }
    case "postcode_queried":
      return {
        title: t("wizard.postcodeQueried"),
        options: question.postcodes.map((postcode) => ({
          label: postcode,
          rule: (draft) => typeDetails(draft, { postcode }),
        })),
        dismissal: { label: t("wizard.keepIt"), rule: leave },
      }
    case "contested": {
      const { topic } = question
      return {
        title: t("wizard.contested", { what: t(`wizard.found_${topic}`) }),
        options: [
          {
            label: t("wizard.takeChats"),
            rule: (draft) => yieldToChat(draft, topic),
          },
        ],
        dismissal: {
          label: t("wizard.keepIt"),
          rule: (draft) => overrule(draft, [topic]),
        },
      }
    }
    case "match": {
      const { saved, given } = question
      return {
        title: t("wizard.savedUnder", { saved }),
        options: [
          {
            label: t("wizard.takeName", { name: saved }),
            rule: (draft) => chooseName(draft, "record"),
          },
        ],
        dismissal: {
          label: t("wizard.nameOnce", { name: given }),
          rule: (draft) => chooseName(draft, "order"),
        },
      }
    }
  }
}
