import { removeRoundingNoise } from '../calculation/numbers';
import type { Language } from '../i18n/language';
import type { Range } from '../wall/limits';
import { appendUnit, formatDisplayNumber, formatInputNumber, roundDisplayValue } from './formatNumber';
import { type Unit, UNITS } from './quantities';
import type { Quantity, UnitSystem } from './types';

/** `Math.ceil` for the lower limit and `Math.floor` for the upper one. */
type RoundInwards = (value: number) => number;

/** A smaller limit stays ungrouped, because a typed "16,400" is ambiguous. */
const MIN_GROUPED_LIMIT = 1_000_000;
/** From this magnitude, a converted limit is rounded to hundreds. */
const MIN_COARSE_LIMIT = 200;
/** A thinner limit is given in mil. */
const MIN_FRACTION_INCHES = 1 / 32;
const INCH_DENOMINATORS = [2, 4, 8];

/** A reciprocal unit swaps the ends. */
export function convertRange(range: Range, unit: Unit): Range {
  const ends = [unit.fromSi(range.min), unit.fromSi(range.max)];
  return { min: Math.min(...ends), max: Math.max(...ends) };
}

function formatLimit(limit: number, unit: Unit, language: Language): string {
  return limit < MIN_GROUPED_LIMIT
    ? formatInputNumber(unit, limit, language).replace('-', '−')
    : formatDisplayNumber(unit, limit, language);
}

/** Hundreds, whole numbers or, below 1, one significant digit. */
function getRoundingStep(magnitude: number): number {
  if (magnitude >= MIN_COARSE_LIMIT) {
    return 100;
  }
  return magnitude >= 1 || magnitude === 0 ? 1 : 10 ** Math.floor(Math.log10(magnitude));
}

/** "1/16" or "3/8". */
function formatSixteenths(sixteenthCount: number): string {
  const denominator = INCH_DENOMINATORS.find(divisor => (sixteenthCount * divisor) % 16 === 0) ?? 16;
  return `${(sixteenthCount * denominator) / 16}/${denominator}`;
}

function formatUsLimit(limit: number, unit: Unit, roundInwards: RoundInwards, language: Language): string {
  if (unit === UNITS.thickness.us && limit < MIN_FRACTION_INCHES) {
    const mil = UNITS.sheetThickness.us;
    return appendUnit(String(roundInwards(mil.fromSi(unit.toSi(limit)))), mil);
  }
  if (unit === UNITS.thickness.us && limit < 15 / 16) {
    return formatSixteenths(roundInwards(limit * 16));
  }
  // A field also accepts a limit as it is displayed, such as 138 perm-in for 137.6.
  const displayedLimit = roundDisplayValue(unit, limit);
  const step = getRoundingStep(Math.abs(displayedLimit));
  return formatLimit(roundInwards(removeRoundingNoise(displayedLimit / step)) * step, unit, language);
}

/**
 * The ends of the SI `range` for a message, with the unit after `max`. The field accepts both as they are
 * written. In US units they are rounded inwards: 1 to 1000 mm gives "1/16" and "39 in".
 */
export function formatRange(
  quantity: Quantity,
  range: Range,
  unitSystem: UnitSystem,
  language: Language,
): { min: string; max: string } {
  const unit = UNITS[quantity][unitSystem];
  const { min, max } = convertRange(range, unit);
  const formatEnd = (limit: number, roundInwards: RoundInwards): string =>
    unitSystem === 'us'
      ? formatUsLimit(limit, unit, roundInwards, language)
      : formatLimit(limit, unit, language);
  return { min: formatEnd(min, Math.ceil), max: appendUnit(formatEnd(max, Math.floor), unit) };
}
