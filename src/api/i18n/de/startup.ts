import type { startup as english } from '../en/startup';
import type { Translation } from '../translation';

export const startup: Translation<typeof english> = {};
