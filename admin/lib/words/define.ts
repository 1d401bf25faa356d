import type { Wording } from "@chat-orders/common/words/language"

/**
 * An area's sentences, each in every language. The exact text is kept in the
 * type, so that `t` checks keys and `{{placeholders}}`.
 */
export function defineWords<const Words extends Record<string, Wording>>(
  words: Words,
): Words {
  return words
}
