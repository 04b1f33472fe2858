import {
  AIR_CONDITIONED_RH,
  CAUTION_NOTES,
  COOLING_LIMIT_C,
  type NoteCode,
  RUN_OFF_GM2,
} from '../calculation';
import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import { type Assessment, getCapillaryLayer } from '../wall/assessment';
import { formatInlineName } from './describePosition';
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

export function describeNote(
  code: Exclude<NoteCode, 'capillaryActive'>,
  { t, formatQuantity }: Localizer,
): string {
  switch (code) {
    case 'waterRunOff':
      return t('verdict.note.waterRunOff', { water: formatQuantity('water', RUN_OFF_GM2) });
    case 'airConditioned':
      return t('verdict.note.airConditioned', {
        outdoorTemperature: formatQuantity('temperature', COOLING_LIMIT_C, 0),
        humidity: formatQuantity('percentage', AIR_CONDITIONED_RH),
      });
    default:
      return t(`verdict.note.${code}`);
  }
}

/** The `cautions` stand beside the verdict, and the other `notes` further down. */
export function describeNotes(
  assessment: Assessment,
  catalog: MaterialCatalog,
  localizer: Localizer,
): { cautions: string[]; notes: string[] } {
  function describeCode(code: NoteCode): string {
    if (code !== 'capillaryActive') {
      return describeNote(code, localizer);
    }
    const name = formatInlineName(getCapillaryLayer(assessment).materialId, catalog, localizer);
    return localizer.t('verdict.note.capillaryActive', { name });
  }

  const codes = assessment.result.notes;
  return {
    cautions: codes.filter(code => CAUTION_NOTES.includes(code)).map(describeCode),
    notes: codes.filter(code => !CAUTION_NOTES.includes(code)).map(describeCode),
  };
}

/** "What this check leaves out" and its list. */
export function describeOmissions({ t }: Localizer): Section<string> {
  return { title: t('verdict.omission.title'), items: OMISSIONS.map(id => t(`verdict.omission.${id}`)) };
}

/** The one-line explanation of a term, for the quantity that the unit system shows in its place. */
export function describeTerm(term: Term, { t, unitSystem }: Localizer): string {
  return unitSystem === 'us' && term !== 'fRsi' ? t(`verdict.usTerm.${term}`) : t(`verdict.term.${term}`);
}
