import { getHeatLoss, type Result } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { Wall } from '../wall/types';
import { getTargetUValue, U_VALUE_REFERENCES } from '../wall/uValueTargets';
import {
  describeRequiredFactor,
  formatPeakWaterValue,
  formatTemperatureFactors,
  getTotalThicknessMm,
  getWaterDecimals,
  isOverWaterLimit,
  joinWithoutBreak,
  roundAsDisplayed,
  SEPARATOR,
} from './formatFigures';
import type { KeyFigure } from './types';

function createUValueFigure({ uValue }: Result, localizer: Localizer): KeyFigure {
  return {
    id: 'uValue',
    label: localizer.t('report.figure.uValue'),
    value: localizer.formatValue('uValue', uValue),
    unit: localizer.getUnit('uValue'),
    detail: localizer.formatResistance(1 / uValue),
  };
}

function createMouldFigure(result: Result, localizer: Localizer): KeyFigure {
  const { t } = localizer;
  const { mouldOk, hasSummerMould } = result;
  const details = [
    joinWithoutBreak('fRsi', formatTemperatureFactors(result, localizer).actual),
    describeRequiredFactor(result, localizer),
    hasSummerMould && t('report.figure.innerMould'),
  ];
  return {
    id: 'mould',
    label: t('report.figure.mould'),
    value: t(mouldOk ? 'report.figure.passes' : 'report.figure.fails'),
    unit: '',
    detail: details.filter(Boolean).join(SEPARATOR),
    // A sound surface is no success while mould can grow behind it.
    isPassing: mouldOk && hasSummerMould ? undefined : mouldOk,
  };
}

function describeWaterDetail(result: Result, localizer: Localizer): string {
  const { t, formatQuantity } = localizer;
  if (result.condensationInterfaces.length === 0) {
    return t('report.figure.noCondensation');
  }
  const water = formatQuantity('water', result.limitGm2, getWaterDecimals(result, localizer));
  const limit = t('report.figure.waterLimit', { water });
  return result.driesOut ? limit : limit + SEPARATOR + t('report.figure.accumulates');
}

function createWaterFigure(result: Result, localizer: Localizer): KeyFigure {
  return {
    id: 'water',
    label: localizer.t('report.figure.water'),
    value: formatPeakWaterValue(result, localizer),
    unit: localizer.getUnit('water'),
    detail: describeWaterDetail(result, localizer),
    isPassing: result.driesOut && !isOverWaterLimit(result),
  };
}

/** "kWh/m² a year" */
export function getHeatLossUnit({ t, getUnit }: Localizer): string {
  return t('report.figure.perYear', { unit: getUnit('heatLoss') });
}

function createHeatLossFigure(result: Result, localizer: Localizer): KeyFigure {
  return {
    id: 'heatLoss',
    label: localizer.t('report.figure.heatLoss'),
    value: localizer.formatValue('heatLoss', getHeatLoss(result)),
    unit: getHeatLossUnit(localizer),
    detail: localizer.t('report.figure.heatLossDetail'),
  };
}

function createThicknessFigure({ layers }: Wall, localizer: Localizer): KeyFigure {
  return {
    id: 'thickness',
    label: localizer.t('report.figure.thickness'),
    value: localizer.formatValue('thickness', getTotalThicknessMm(layers)),
    unit: localizer.getUnit('thickness'),
    detail: localizer.t('report.figure.layerCount', { count: layers.length }),
  };
}

/** The difference of the printed figures, or the exact difference where they read as equal. */
function getUValueExcess(uValue: number, targetUValue: number, localizer: Localizer): number {
  const printedExcess =
    roundAsDisplayed('uValue', uValue, localizer) - roundAsDisplayed('uValue', targetUValue, localizer);
  return printedExcess > 0 ? printedExcess : uValue - targetUValue;
}

function createTargetFigure(
  wall: Wall,
  targetUValue: number,
  result: Result,
  localizer: Localizer,
): KeyFigure {
  const { t } = localizer;
  const referenceId = wall.uValueTarget?.kind === 'reference' ? wall.uValueTarget.referenceId : undefined;
  const reference = U_VALUE_REFERENCES.find(({ id }) => id === referenceId);
  const source = reference
    ? t('report.figure.referenceTarget', { name: t(`catalog.uValueReference.${reference.id}`) })
    : t('report.figure.ownTarget');
  const distance =
    result.uValue <= targetUValue
      ? t('report.figure.targetReached')
      : t('report.figure.targetMissed', {
          difference: localizer.formatQuantity(
            'uValue',
            getUValueExcess(result.uValue, targetUValue, localizer),
          ),
        });
  return {
    id: 'uValueTarget',
    label: t('report.figure.target'),
    value: localizer.formatValue('uValue', targetUValue),
    unit: localizer.getUnit('uValue'),
    detail: distance + SEPARATOR + source,
    caveat:
      reference && `${t(`catalog.uValueReferenceNote.${reference.id}`)} ${t('result.target.disclaimer')}`,
  };
}

/** U-value, surface mould, water, heat loss, thickness, and the U-value target if the wall has one. */
export function createKeyFigures(wall: Wall, result: Result, localizer: Localizer): KeyFigure[] {
  const targetUValue = getTargetUValue(wall);
  return [
    createUValueFigure(result, localizer),
    createMouldFigure(result, localizer),
    createWaterFigure(result, localizer),
    createHeatLossFigure(result, localizer),
    createThicknessFigure(wall, localizer),
    ...(targetUValue === null ? [] : [createTargetFigure(wall, targetUValue, result, localizer)]),
  ];
}
