import type { TFunction } from 'i18next';
import { removeRoundingNoise } from '../calculation/numbers';
import type { Language } from '../i18n/language';
import { clampToRange, LIMITS, type Range } from '../wall/limits';
import { appendUnit, formatInputNumber, roundDisplayValue } from './formatNumber';
import { convertRange, formatRange } from './formatRange';
import { readCoordinate } from './parseCoordinates';
import { EXTRA_THICKNESS_UNITS, UNITS, type Unit } from './quantities';
import { normaliseTypedText, readFraction, readNumber } from './readNumber';
import type { ParseResult, Quantity, UnitSystem } from './types';

export type NumberLocale = { language: Language; unitSystem: UnitSystem; t: TFunction };

type Problem = 'empty' | 'notANumber' | 'unknownUnit' | 'outOfRange' | 'notALatitude' | 'notALongitude';
/** The values that the text can stand for, in the unit that it was typed in. */
type TypedValue = { readings: number[]; unit: Unit };

/** The number, then whatever follows its last digit or separator. */
const NUMBER_AND_UNIT = /^([+-]?[\d.,/' -]*\d[.,]?) ?(\D.*)?$/;
const R_PREFIX = /^r ?([-=]?) ?(?=[\d.,])/i;
const RELATIVE_TOLERANCE = 1e-9;

function normaliseUnitName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ ()·*.-]/g, '');
}

function findUnit(quantity: Quantity, name: string, unitSystem: UnitSystem): Unit | undefined {
  const units = UNITS[quantity];
  const extraUnits = quantity === 'thickness' ? EXTRA_THICKNESS_UNITS : [];
  const normalisedName = normaliseUnitName(name);
  return [units[unitSystem], units.metric, units.us, ...extraUnits].find(unit =>
    [unit.symbol, ...unit.aliases].some(spelling => normaliseUnitName(spelling) === normalisedName),
  );
}

function readTypedCoordinate(text: string, range: Range): TypedValue | Problem {
  const coordinate = readCoordinate(text);
  if (!coordinate) {
    return 'notANumber';
  }
  const fieldAxis = range.max > LIMITS.lat.max ? 'lon' : 'lat';
  if (coordinate.axis && coordinate.axis !== fieldAxis) {
    return fieldAxis === 'lat' ? 'notALatitude' : 'notALongitude';
  }
  return { readings: [coordinate.degrees], unit: UNITS.coordinate.metric };
}

function readTypedValue(quantity: Quantity, text: string, unitSystem: UnitSystem): TypedValue | Problem {
  const acceptsRPrefix = quantity === 'resistance' || (quantity === 'lambda' && unitSystem === 'us');
  const rPrefix = acceptsRPrefix ? R_PREFIX.exec(text) : null;
  const match = NUMBER_AND_UNIT.exec(text.slice(rPrefix?.[0].length));
  if (!match) {
    return 'notANumber';
  }
  const [, numberText, unitName] = match;
  const fraction = quantity === 'thickness' ? readFraction(numberText) : null;
  const readings = fraction === null ? readNumber(numberText) : [fraction];
  if (readings.length === 0) {
    return 'notANumber';
  }
  // A fraction and the hyphen of "R-21" are US notation, whatever the setting.
  const isUsNotation = fraction !== null || rPrefix?.[1] === '-';
  const impliedUnit = UNITS[quantity][isUsNotation ? 'us' : unitSystem];
  const unit = unitName ? findUnit(quantity, unitName, unitSystem) : impliedUnit;
  return unit ? { readings, unit } : 'unknownUnit';
}

/** Also true for an end of the range as it is displayed, which rounding can put just outside. */
function isInRange(displayValue: number, range: Range, unit: Unit): boolean {
  const { min, max } = convertRange(range, unit);
  const tolerance = Math.abs(displayValue) * RELATIVE_TOLERANCE;
  return (
    displayValue + tolerance >= Math.min(min, roundDisplayValue(unit, min)) &&
    displayValue - tolerance <= Math.max(max, roundDisplayValue(unit, max))
  );
}

function convertToSi(displayValue: number, range: Range, unit: Unit): number {
  return clampToRange(removeRoundingNoise(unit.toSi(displayValue)), range);
}

function describeAmbiguity({ readings, unit }: TypedValue, { language, t }: NumberLocale): string {
  const [decimal, grouped] = readings.map(reading => formatInputNumber(unit, reading, language));
  return t('units.error.ambiguous', {
    decimal,
    grouped,
    decimalQuantity: appendUnit(decimal, unit),
    groupedQuantity: appendUnit(grouped, unit),
  });
}

export function parseQuantity(
  quantity: Quantity,
  typedText: string,
  range: Range,
  locale: NumberLocale,
): ParseResult {
  function createFailure(problem: Problem): ParseResult {
    const limits = formatRange(quantity, range, locale.unitSystem, locale.language);
    return { isValid: false, message: locale.t(`units.error.${problem}`, limits) };
  }

  const text = normaliseTypedText(typedText);
  if (text === '') {
    return createFailure('empty');
  }
  const typed =
    quantity === 'coordinate'
      ? readTypedCoordinate(text, range)
      : readTypedValue(quantity, text, locale.unitSystem);
  if (typeof typed === 'string') {
    return createFailure(typed);
  }
  const validReadings = typed.readings.filter(reading => isInRange(reading, range, typed.unit));
  if (validReadings.length === 0) {
    return createFailure('outOfRange');
  }
  if (validReadings.length > 1) {
    return { isValid: false, message: describeAmbiguity(typed, locale) };
  }
  return { isValid: true, value: convertToSi(validReadings[0], range, typed.unit) };
}
