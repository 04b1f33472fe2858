import type { layer as english } from '../en/layer';
import type { RomanianTranslation } from '../translation';

export const layer: RomanianTranslation<typeof english> = {};
