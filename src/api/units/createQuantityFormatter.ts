import { appendUnit, formatDisplayNumber, formatInputNumber, NO_BREAK_SPACE } from './formatNumber';
import { parseQuantity, type NumberLocale } from './parseQuantity';
import { UNITS } from './quantities';
import type { Quantity, QuantityFormatter } from './types';

/** Less water than this is a trace, and is not given as a figure. */
export const TRACE_WATER_GM2 = 1;

export function isWaterTrace(waterGm2: number): boolean {
  return waterGm2 > 0 && waterGm2 < TRACE_WATER_GM2;
}

export function createQuantityFormatter(locale: NumberLocale): QuantityFormatter {
  const { language, unitSystem, t } = locale;

  function formatValue(quantity: Quantity, value: number, fixedDecimals?: number): string {
    const unit = UNITS[quantity][unitSystem];
    return formatDisplayNumber(unit, unit.fromSi(value), language, fixedDecimals);
  }

  function formatQuantity(quantity: Quantity, value: number, fixedDecimals?: number): string {
    if (quantity === 'water' && isWaterTrace(value)) {
      return t('units.lessThan', { amount: formatQuantity('water', TRACE_WATER_GM2) });
    }
    return appendUnit(formatValue(quantity, value, fixedDecimals), UNITS[quantity][unitSystem]);
  }

  function formatInput(quantity: Quantity, value: number): string {
    const unit = UNITS[quantity][unitSystem];
    return formatInputNumber(unit, unit.fromSi(value), language);
  }

  function formatResistance(resistance: number): string {
    return unitSystem === 'us'
      ? `R-${formatValue('resistance', resistance)}`
      : `R${NO_BREAK_SPACE}${formatQuantity('resistance', resistance)}`;
  }

  return {
    formatValue,
    formatQuantity,
    formatInput,
    formatResistance,
    getUnit: quantity => UNITS[quantity][unitSystem].symbol,
    parseQuantity: (quantity, text, range) => parseQuantity(quantity, text, range, locale),
    toDisplayValue: (quantity, value) => UNITS[quantity][unitSystem].fromSi(value),
    fromDisplayValue: (quantity, displayValue) => UNITS[quantity][unitSystem].toSi(displayValue),
  };
}
