import type { climate as english } from '../en/climate';
import type { RomanianTranslation } from '../translation';

export const climate: RomanianTranslation<typeof english> = {};
