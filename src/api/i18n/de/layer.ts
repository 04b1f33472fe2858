import type { layer as english } from '../en/layer';
import type { Translation } from '../translation';

export const layer: Translation<typeof english> = {};
