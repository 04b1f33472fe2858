import type { room as english } from '../en/room';
import type { Translation } from '../translation';

export const room: Translation<typeof english> = {};
