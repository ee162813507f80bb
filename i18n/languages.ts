export const LANGUAGES = ['zh', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LOCALES: Record<Language, string> = { zh: 'zh-CN', en: 'en' };

/** The first of the phone's languages that the app speaks, else English. */
export function preferredLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap(tag =>
    LANGUAGES.filter(language => tag.split('-')[0] === language),
  );
  return spoken[0] ?? 'en';
}
