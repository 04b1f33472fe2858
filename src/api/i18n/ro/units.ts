import type { units as english } from '../en/units';
import type { RomanianTranslation } from '../translation';

export const units: RomanianTranslation<typeof english> = {};
