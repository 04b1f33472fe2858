import type { backup as english } from '../en/backup';
import type { RomanianTranslation } from '../translation';

export const backup: RomanianTranslation<typeof english> = {};
