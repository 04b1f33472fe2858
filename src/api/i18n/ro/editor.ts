import type { editor as english } from '../en/editor';
import type { RomanianTranslation } from '../translation';

export const editor: RomanianTranslation<typeof english> = {};
