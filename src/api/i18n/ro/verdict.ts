import type { verdict as english } from '../en/verdict';
import type { RomanianTranslation } from '../translation';

export const verdict: RomanianTranslation<typeof english> = {
  name: { Safe: 'Fără risc', Acceptable: 'Acceptabil', AtRisk: 'Cu risc' },
};
