import type { catalog as english } from '../en/catalog';
import type { Translation } from '../translation';

export const catalog: Translation<typeof english> = {};
