export const LANGUAGES = ['en', 'de', 'ro'] as const;
export type Language = (typeof LANGUAGES)[number];
