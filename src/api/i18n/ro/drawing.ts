import type { drawing as english } from '../en/drawing';
import type { RomanianTranslation } from '../translation';

export const drawing: RomanianTranslation<typeof english> = {};
