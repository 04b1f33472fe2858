import type { compare as english } from '../en/compare';
import type { RomanianTranslation } from '../translation';

export const compare: RomanianTranslation<typeof english> = {};
