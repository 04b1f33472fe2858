import type { common as english } from '../en/common';
import type { RomanianTranslation } from '../translation';

export const common: RomanianTranslation<typeof english> = {};
