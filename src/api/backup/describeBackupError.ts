import { MONTH_COUNT } from '../calculation/calendar';
import type { backup } from '../i18n/en/backup';
import type { Localizer } from '../i18n/types';
import type { Quantity } from '../units/types';
import {
  BackupError,
  type BackupProblem,
  type DeviceFailure,
  type RecordReference,
  type ValuePath,
} from './errors';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES, MAX_BACKUP_WALL_COUNT } from './format';

type Field = { label: keyof typeof backup.error.field; quantity?: Quantity };
type ValueProblem = Extract<BackupProblem, { path: ValuePath }>;

/** By path without array indices. A value that is not listed takes the label of its parent. */
const FIELDS: Partial<Record<string, Field>> = {
  name: { label: 'name' },
  kind: { label: 'kind' },
  createdAt: { label: 'date' },
  updatedAt: { label: 'date' },
  category: { label: 'category' },
  defaultThicknessMm: { label: 'thickness', quantity: 'thickness' },
  lambda: { label: 'lambda', quantity: 'lambda' },
  mu: { label: 'mu', quantity: 'mu' },
  sdM: { label: 'sd', quantity: 'sd' },
  statedSdM: { label: 'sd', quantity: 'sd' },
  density: { label: 'density', quantity: 'density' },
  location: { label: 'location' },
  'location.lat': { label: 'latitude', quantity: 'coordinate' },
  'location.lon': { label: 'longitude', quantity: 'coordinate' },
  'location.elevationM': { label: 'elevation', quantity: 'elevation' },
  'location.monthly': { label: 'climate' },
  'location.monthly.tempC': { label: 'outdoorTemperature', quantity: 'temperature' },
  'location.monthly.rh': { label: 'outdoorHumidity', quantity: 'percentage' },
  climateOverride: { label: 'climate' },
  'climateOverride.tempC': { label: 'outdoorTemperature', quantity: 'temperature' },
  'climateOverride.rh': { label: 'outdoorHumidity', quantity: 'percentage' },
  room: { label: 'room' },
  'room.tempC': { label: 'roomTemperature', quantity: 'temperature' },
  'room.measuredRh': { label: 'measuredHumidity', quantity: 'percentage' },
  uValueTarget: { label: 'uValueTarget', quantity: 'uValue' },
  layers: { label: 'layers' },
  'layers.materialId': { label: 'material' },
  'layers.thicknessMm': { label: 'thickness', quantity: 'thickness' },
  'layers.lambdaOverride': { label: 'lambda', quantity: 'lambda' },
  'layers.muOverride': { label: 'mu', quantity: 'mu' },
  'layers.sdOverride': { label: 'sd', quantity: 'sd' },
  'layers.framing': { label: 'framing' },
  'layers.framing.areaFraction': { label: 'framingFraction', quantity: 'percentage' },
  'layers.framing.lambda': { label: 'framing', quantity: 'lambda' },
  'layers.framing.dimensions.widthMm': { label: 'framingWidth', quantity: 'thickness' },
  'layers.framing.dimensions.spacingMm': { label: 'framingSpacing', quantity: 'thickness' },
};

function findField(path: ValuePath): Field | undefined {
  if (path.length === 0) {
    return undefined;
  }
  return FIELDS[path.filter(key => typeof key === 'string').join('.')] ?? findField(path.slice(0, -1));
}

function describeRecord({ kind, index, name }: RecordReference, { t, formatValue }: Localizer): string {
  if (name === null) {
    const key = kind === 'wall' ? 'numberedWall' : 'numberedMaterial';
    return t(`backup.error.subject.${key}`, { number: formatValue('count', index + 1) });
  }
  return t(`backup.error.subject.${kind === 'wall' ? 'namedWall' : 'namedMaterial'}`, { name });
}

/** "layer 2" or "March": the only arrays in a record are its layers and its climates. */
function describeArrayItem(path: ValuePath, localizer: Localizer): string | undefined {
  const index = path.find(key => typeof key === 'number');
  if (index === undefined) {
    return undefined;
  }
  if (path[0] === 'layers') {
    return localizer.t('backup.error.subject.layer', { number: localizer.formatValue('count', index + 1) });
  }
  return index < MONTH_COUNT ? localizer.formatMonth(index + 1) : undefined;
}

function describeValueProblem(problem: ValueProblem, localizer: Localizer): string {
  const { t } = localizer;
  const field = findField(problem.path);
  const subject = [
    describeRecord(problem.record, localizer),
    describeArrayItem(problem.path, localizer),
    field && t(`backup.error.field.${field.label}`),
  ];
  const explanation =
    problem.cause === 'outOfRange'
      ? t('backup.error.outOfRange', {
          limit: localizer.formatQuantity(field?.quantity ?? 'factor', problem.limit),
        })
      : t(`backup.error.${problem.cause}`);
  return `${subject.filter(part => part !== undefined).join(', ')}: ${explanation}`;
}

/** Why the import or export was refused, in the user's language and units. */
export function describeBackupError({ problem }: BackupError, localizer: Localizer): string {
  const { t, formatValue } = localizer;
  switch (problem.cause) {
    case 'duplicateId':
      return `${describeRecord(problem.record, localizer)}: ${t('backup.error.duplicateId')}`;
    case 'invalidValue':
    case 'missingMaterial':
    case 'outOfRange':
      return describeValueProblem(problem, localizer);
    default:
      return t(`backup.error.${problem.cause}`, {
        megabytes: formatValue('count', MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE),
        wallCount: formatValue('count', MAX_BACKUP_WALL_COUNT),
      });
  }
}

/** Describes anything thrown. An error that is no `BackupError` is attributed to `defaultCause`. */
export function describeBackupFailure(
  error: unknown,
  defaultCause: DeviceFailure,
  localizer: Localizer,
): string {
  const backupError = error instanceof BackupError ? error : new BackupError({ cause: defaultCause }, error);
  return describeBackupError(backupError, localizer);
}
