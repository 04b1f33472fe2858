import type { report as english } from '../en/report';
import type { RomanianTranslation } from '../translation';

export const report: RomanianTranslation<typeof english> = {};
