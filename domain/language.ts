export const LANGUAGES = ['en', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language. A missing translation fails the type check. */
export type LocalizedText = Readonly<Record<Language, string>>;
