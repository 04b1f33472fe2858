import { AIR_CONDITIONED_RH, COOLING_LIMIT_C, type NoteCode, RUN_OFF_GM2 } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { Section } from './types';

const OMISSIONS = [
  'rain',
  'airLeakage',
  'builtInMoisture',
  'sun',
  'thermalBridges',
  'ground',
  'unheatedRooms',
] as const;

type Term = 'sd' | 'mu' | 'lambda' | 'uValue' | 'fRsi';

export function describeNote(code: NoteCode, { t, formatQuantity }: Localizer): string {
  switch (code) {
    case 'waterRunOff':
      return t('verdict.note.waterRunOff', { water: formatQuantity('water', RUN_OFF_GM2) });
    case 'airConditioned':
      return t('verdict.note.airConditioned', {
        outdoorTemperature: formatQuantity('temperature', COOLING_LIMIT_C),
        humidity: formatQuantity('percentage', AIR_CONDITIONED_RH),
      });
    default:
      return t(`verdict.note.${code}`);
  }
}

/** "What this check leaves out" and its list. */
export function describeOmissions({ t }: Localizer): Section<string> {
  return { title: t('verdict.omission.title'), items: OMISSIONS.map(id => t(`verdict.omission.${id}`)) };
}

/** The one-line explanation of a term, for the quantity that the unit system shows in its place. */
export function describeTerm(term: Term, { t, unitSystem }: Localizer): string {
  return unitSystem === 'us' && term !== 'fRsi' ? t(`verdict.usTerm.${term}`) : t(`verdict.term.${term}`);
}
