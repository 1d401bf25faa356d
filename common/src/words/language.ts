export const languages = ["en", "th"] as const

export type Language = (typeof languages)[number]

/** One sentence in every language, so that none can be left out. */
export type Wording = Record<Language, string>
