import type { climate as english } from '../en/climate';
import type { Translation } from '../translation';

export const climate: Translation<typeof english> = {};
