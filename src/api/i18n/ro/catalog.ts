import type { catalog as english } from '../en/catalog';
import type { RomanianTranslation } from '../translation';

export const catalog: RomanianTranslation<typeof english> = {};
