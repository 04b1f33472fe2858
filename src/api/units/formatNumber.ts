import { removeRoundingNoise } from '../calculation/numbers';
import type { Language } from '../i18n/language';
import type { Unit } from './quantities';
import { isAmbiguousNumber } from './readNumber';

// Plain string operations give the same text on every engine; on Hermes, Intl calls into the platform.
const SEPARATORS: Record<Language, { decimal: string; group: string }> = {
  en: { decimal: '.', group: ',' },
  de: { decimal: ',', group: '.' },
  ro: { decimal: ',', group: '.' },
};

const MAX_DECIMALS = 10;
/** A value with at most this many decimals, such as 7/16 in, returns to its field unrounded. */
const EXACT_INPUT_DECIMALS = 4;
const SIXTEENTH_DECIMALS = 4;

export const NO_BREAK_SPACE = '\u00a0';

/** The number of decimals that `displayValue` is rounded to. */
function getDecimals(unit: Unit, displayValue: number): number {
  if (displayValue === 0 || unit.significantDigits === 0) {
    return unit.decimals;
  }
  if (unit.hasExactSixteenths && Number.isInteger(removeRoundingNoise(displayValue * 16))) {
    return SIXTEENTH_DECIMALS;
  }
  const magnitude = Math.floor(Math.log10(Math.abs(displayValue)));
  return Math.min(MAX_DECIMALS, Math.max(unit.decimals, unit.significantDigits - 1 - magnitude));
}

export function roundDisplayValue(unit: Unit, displayValue: number): number {
  return Number(displayValue.toFixed(getDecimals(unit, displayValue)));
}

type NumberParts = { isNegative: boolean; integer: string; fraction: string };

function splitNumber(value: number, minDecimals: number, maxDecimals: number): NumberParts {
  const digits = Math.abs(value).toFixed(maxDecimals);
  const [integer, fraction = ''] = digits.split('.');
  return {
    isNegative: value < 0 && Number(digits) !== 0,
    integer,
    fraction: fraction.replace(/0+$/, '').padEnd(minDecimals, '0'),
  };
}

function joinDigits(integer: string, fraction: string, language: Language): string {
  return fraction === '' ? integer : integer + SEPARATORS[language].decimal + fraction;
}

/** Grouped, with a typographic minus. `fixedDecimals` replaces the unit's own precision. */
export function formatDisplayNumber(
  unit: Unit,
  displayValue: number,
  language: Language,
  fixedDecimals?: number,
): string {
  const { isNegative, integer, fraction } = splitNumber(
    displayValue,
    fixedDecimals ?? (unit.isPadded ? unit.decimals : 0),
    fixedDecimals ?? getDecimals(unit, displayValue),
  );
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group);
  return (isNegative ? '−' : '') + joinDigits(groupedInteger, fraction, language);
}

/** Ungrouped. A number that could be read as a grouped one (1.125) gets a trailing zero. */
export function formatInputNumber(unit: Unit, displayValue: number, language: Language): string {
  const roundingError = Math.abs(Number(displayValue.toFixed(EXACT_INPUT_DECIMALS)) - displayValue);
  const isExact = roundingError <= Math.abs(displayValue) * 1e-12;
  const decimals = isExact ? EXACT_INPUT_DECIMALS : unit.inputDecimals ?? getDecimals(unit, displayValue);
  const { isNegative, integer, fraction } = splitNumber(displayValue, 0, decimals);
  const text = (isNegative ? '-' : '') + joinDigits(integer, fraction, language);
  return isAmbiguousNumber(text) ? `${text}0` : text;
}

export function appendUnit(number: string, unit: Unit): string {
  const isAttached = unit.symbol === '' || unit.symbol === '°';
  return isAttached ? number + unit.symbol : number + NO_BREAK_SPACE + unit.symbol;
}
