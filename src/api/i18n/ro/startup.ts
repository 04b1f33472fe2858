import type { startup as english } from '../en/startup';
import type { RomanianTranslation } from '../translation';

export const startup: RomanianTranslation<typeof english> = {};
