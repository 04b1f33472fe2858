import type { result as english } from '../en/result';
import type { RomanianTranslation } from '../translation';

export const result: RomanianTranslation<typeof english> = {};
