import type { materials as english } from '../en/materials';
import type { RomanianTranslation } from '../translation';

export const materials: RomanianTranslation<typeof english> = {};
