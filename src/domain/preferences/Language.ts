export const LANGUAGES = ['en', 'fr', 'de', 'es', 'pt', 'ro', 'ru', 'uk', 'bg'] as const;

export type Language = (typeof LANGUAGES)[number];
