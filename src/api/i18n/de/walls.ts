import type { walls as english } from '../en/walls';
import type { Translation } from '../translation';

export const walls: Translation<typeof english> = {};
