import {
  AIR_CONDITIONED_RH,
  CAUTION_NOTES,
  COOLING_LIMIT_C,
  type NoteCode,
  RUN_OFF_GM2,
} from '../calculation';
import { findMaxIndex } from '../calculation/arrays';
import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import type { Assessment } from '../wall/assessment';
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

export function describeNote(code: NoteCode, { t, formatQuantity }: Localizer): string {
  switch (code) {
    case 'capillaryActive':
      return t('verdict.note.capillaryActive', { subject: t('verdict.note.unnamedLayer') });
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

/** Names the thickest capillary-active layer. */
function describeCapillaryNote(
  { input, result }: Assessment,
  catalog: MaterialCatalog,
  localizer: Localizer,
): string {
  const { t } = localizer;
  const layers = input.layers.slice(0, result.countedLayerCount).filter(layer => layer.capillaryActive);
  const { materialId } = layers[findMaxIndex(layers.map(layer => layer.thicknessMm))];
  const subject = t('verdict.note.namedLayer', { name: formatInlineName(materialId, catalog, localizer) });
  return t('verdict.note.capillaryActive', { subject });
}

/** The notes that stand beside the verdict. */
export function describeCautions(
  assessment: Assessment,
  catalog: MaterialCatalog,
  localizer: Localizer,
): string[] {
  return assessment.result.notes
    .filter(code => CAUTION_NOTES.includes(code))
    .map(code =>
      code === 'capillaryActive'
        ? describeCapillaryNote(assessment, catalog, localizer)
        : describeNote(code, localizer),
    );
}

/** "What this check leaves out" and its list. */
export function describeOmissions({ t }: Localizer): Section<string> {
  return { title: t('verdict.omission.title'), items: OMISSIONS.map(id => t(`verdict.omission.${id}`)) };
}

/** The one-line explanation of a term, for the quantity that the unit system shows in its place. */
export function describeTerm(term: Term, { t, unitSystem }: Localizer): string {
  return unitSystem === 'us' && term !== 'fRsi' ? t(`verdict.usTerm.${term}`) : t(`verdict.term.${term}`);
}
