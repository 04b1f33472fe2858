import type { drawing as english } from '../en/drawing';
import type { Translation } from '../translation';

export const drawing: Translation<typeof english> = {};
