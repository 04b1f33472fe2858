import type { walls as english } from '../en/walls';
import type { RomanianTranslation } from '../translation';

export const walls: RomanianTranslation<typeof english> = {};
