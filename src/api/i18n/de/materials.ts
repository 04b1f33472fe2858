import type { materials as english } from '../en/materials';
import type { Translation } from '../translation';

export const materials: Translation<typeof english> = {};
