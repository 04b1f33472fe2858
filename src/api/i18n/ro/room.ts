import type { room as english } from '../en/room';
import type { RomanianTranslation } from '../translation';

export const room: RomanianTranslation<typeof english> = {};
