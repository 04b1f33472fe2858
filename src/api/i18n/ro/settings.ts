import type { settings as english } from '../en/settings';
import type { RomanianTranslation } from '../translation';

export const settings: RomanianTranslation<typeof english> = {};
